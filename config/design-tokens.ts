/** The result card has the same colors in both themes. */
const RESULT_CARD_COLORS = {
  resultGradientStart: "#0E6279",
  resultGradientEnd: "#0A2F3C",
  resultText: "#FFFFFF",
  resultTextSecondary: "#B9DCE6",
  resultWarning: "#FFD79A",
  resultChip: "#FFFFFF24",
};

export const LIGHT_COLORS = {
  background: "#F3F7FA",
  surface: "#FFFFFF",
  surfaceVariant: "#E7EEF4",
  outline: "#D7E2EC",
  text: "#0B1726",
  textSecondary: "#53657D",
  primary: "#0A7190",
  onPrimary: "#FFFFFF",
  inversePrimary: "#52D0F4",
  primaryContainer: "#DDF1F7",
  accentText: "#9A5D08",
  accentFill: "#E3A53F",
  success: "#0A7555",
  error: "#B93643",
  switchTrack: "#8494A9",
  selection: "#0A719099",
  shadow: "#0B17261F",
  ...RESULT_CARD_COLORS,
};

export type ThemeColors = Readonly<typeof LIGHT_COLORS>;
export type ColorName = keyof ThemeColors;

export const DARK_COLORS: ThemeColors = {
  background: "#070B12",
  surface: "#121B2B",
  surfaceVariant: "#1C2940",
  outline: "#243149",
  text: "#EEF3FC",
  textSecondary: "#9AA9C2",
  primary: "#52D0F4",
  onPrimary: "#06121C",
  inversePrimary: "#0A7190",
  primaryContainer: "#11303F",
  accentText: "#F5B95F",
  accentFill: "#F5B95F",
  success: "#4FE0A8",
  error: "#FF7F88",
  switchTrack: "#566783",
  selection: "#52D0F480",
  shadow: "#00000080",
  ...RESULT_CARD_COLORS,
};

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const RADII = { card: 14, result: 20, sheet: 24, full: 999 } as const;

export const MIN_TOUCH_SIZE = 44;
export const MAX_FONT_SCALE = 2;
export const MAX_CONTENT_WIDTH = 640;
/** From this window width, a screen with a side pane shows two columns. */
export const WIDE_LAYOUT_MIN_WIDTH = 760;
export const MAX_WIDE_CONTENT_WIDTH = 1120;

export const MOTION = { fastMs: 120, standardMs: 220, pressedScale: 0.97 } as const;

/** One family per weight: Android does not select a bundled font's file from `fontWeight`. */
export const FONT_FAMILIES = {
  regular: "Inter_400Regular",
  medium: "Inter_500Medium",
  semibold: "Inter_600SemiBold",
  bold: "Inter_700Bold",
  mono: "IBMPlexMono_400Regular",
  monoMedium: "IBMPlexMono_500Medium",
} as const;

/** Advance width of every IBM Plex Mono glyph, as a fraction of the font size. */
export const MONO_GLYPH_WIDTH = 0.6;

/** A figure shrinks to this size before it wraps or scrolls. */
export const MIN_FIGURE_FONT_SIZE = 11;

export const TEXT_STYLES = {
  title: { fontFamily: FONT_FAMILIES.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.5 },
  header: { fontFamily: FONT_FAMILIES.semibold, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: FONT_FAMILIES.regular, fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontFamily: FONT_FAMILIES.semibold, fontSize: 15, lineHeight: 21 },
  secondary: { fontFamily: FONT_FAMILIES.regular, fontSize: 13, lineHeight: 18 },
  label: { fontFamily: FONT_FAMILIES.semibold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: FONT_FAMILIES.regular, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: FONT_FAMILIES.semibold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.6,
    textTransform: "uppercase",
  },
  keypadFigure: { fontFamily: FONT_FAMILIES.monoMedium, fontSize: 52, lineHeight: 64 },
  mainFigure: { fontFamily: FONT_FAMILIES.monoMedium, fontSize: 32, lineHeight: 40 },
  secondaryFigure: { fontFamily: FONT_FAMILIES.mono, fontSize: 24, lineHeight: 30 },
  fieldFigure: { fontFamily: FONT_FAMILIES.monoMedium, fontSize: 17, lineHeight: 22 },
  smallFigure: { fontFamily: FONT_FAMILIES.monoMedium, fontSize: 15, lineHeight: 20 },
  tableFigure: { fontFamily: FONT_FAMILIES.mono, fontSize: 12, lineHeight: 16 },
} as const;

export type TextVariant = keyof typeof TEXT_STYLES;
