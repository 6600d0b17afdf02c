/**
 * Pagination happens before any layout engine runs, so text is measured with upper bounds of the
 * advance widths of Helvetica, Roboto and Arial, in em.
 */
const WIDTH_CLASSES: readonly (readonly [pattern: RegExp, width: number])[] = [
  [/[ .,:;'|!ijl]/, 0.3],
  [/[MWmw@%]/, 1.02],
  [/[A-Z&]/, 0.78],
  [/[0-9]/, 0.57],
];
const OTHER_ASCII_WIDTH = 0.6;
const NON_ASCII_WIDTH = 1.05;

const ASCII_WIDTHS = Array.from({ length: 128 }, (_, code) => {
  const widthClass = WIDTH_CLASSES.find(([pattern]) => pattern.test(String.fromCharCode(code)));
  return widthClass ? widthClass[1] : OTHER_ASCII_WIDTH;
});

export const BOLD_WIDTH_RATIO = 1.08;

/** Returns an upper bound of the width of `text` in em. */
export function estimateTextWidth(text: string): number {
  let width = 0;
  for (let index = 0; index < text.length; index += 1) {
    const code = text.charCodeAt(index);
    width += code < 128 ? ASCII_WIDTHS[code] : NON_ASCII_WIDTH;
  }
  return width;
}

/** Returns an upper bound of the lines that `text` takes when it wraps at `lineWidth` em. */
export function estimateLineCount(text: string, lineWidth: number): number {
  const spaceWidth = estimateTextWidth(" ");
  let lineCount = 1;
  let usedWidth = 0;
  for (const word of text.split(" ")) {
    const wordWidth = estimateTextWidth(word);
    if (usedWidth > 0 && usedWidth + wordWidth > lineWidth) {
      lineCount += 1;
      usedWidth = 0;
    }
    usedWidth += wordWidth;
    // A word longer than a line breaks between characters, up to one character short of the edge.
    while (usedWidth > lineWidth) {
      lineCount += 1;
      usedWidth -= Math.max(lineWidth - NON_ASCII_WIDTH, NON_ASCII_WIDTH);
    }
    usedWidth += spaceWidth;
  }
  return lineCount;
}
