import { DARK_COLORS, LIGHT_COLORS } from "./design-tokens";

/** WCAG 2 relative luminance of "#RRGGBB". */
function calculateLuminance(color) {
  const [red, green, blue] = [1, 3, 5]
    .map((index) => parseInt(color.slice(index, index + 2), 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(firstColor, secondColor) {
  const [darker, lighter] = [firstColor, secondColor].map(calculateLuminance).sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

function combineNames(textNames, backgroundNames) {
  return textNames.flatMap((text) => backgroundNames.map((background) => [text, background]));
}

const COLOR_PAIRS = [
  ...combineNames(
    ["text", "textSecondary", "primary", "accentText", "success", "error"],
    ["background", "surface", "surfaceVariant", "primaryContainer"],
  ),
  ...combineNames(
    ["resultText", "resultTextSecondary", "resultWarning"],
    ["resultGradientStart", "resultGradientEnd"],
  ),
  ...combineNames(["onPrimary"], ["primary", "error"]),
  ...combineNames(["background", "inversePrimary"], ["text"]),
];

test.each([
  ["light", LIGHT_COLORS],
  ["dark", DARK_COLORS],
])("every %s text color has a contrast of 4.5 on its backgrounds", (_theme, colors) => {
  const weakPairs = COLOR_PAIRS.filter(
    ([text, background]) => calculateContrast(colors[text], colors[background]) < 4.5,
  );

  expect(weakPairs).toEqual([]);
});
