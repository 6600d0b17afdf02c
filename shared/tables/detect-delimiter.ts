import type { Separator } from "@/config/settings-types";

import { isNumberCell } from "./cell-kind";
import type { MarkRole, TableChoices } from "./table";
import { quoteText, TableError } from "./table-error";

interface DetectedDelimiter {
  /** Null for a single column. */
  readonly delimiter: string | null;
  readonly assumptions: TableChoices;
}

/** These never occur inside a number. */
const UNAMBIGUOUS_DELIMITERS = ["\t", ";", "|"];
const SAMPLE_LINE_COUNT = 60;

const QUOTED_CELL = /"[^"\n]*"/g;
const DIGIT = /\d/;
const WORD = /[a-df-z]/i;
const COMMA_GROUPED_NUMBER = /^[^\d,.]*[1-9]\d{0,2}(?:(?:,\d\d)*,\d{3})*(?:\.\d+)?[^\d,]*$|^[^,]*$/;
/** "1,05" and "1.400,82" are unlikely pairs of values. */
const DECIMAL_COMMA_HINT = /,0\d|\./;

function countMarks(line: string, mark: string): number {
  return line.split(mark).length - 1;
}

/** Counts the lines that `delimiter` splits into several cells with a number among them. */
function countSplitLines(lines: readonly string[], delimiter: string): number {
  return lines.filter(
    (line) => line.includes(delimiter) && line.split(delimiter).some(isNumberCell),
  ).length;
}

function isSpacedNumbers(line: string): boolean {
  const cells = line.split(/ +/);
  return cells.length > 1 && cells.every((cell) => isNumberCell(cell) && !cell.endsWith(","));
}

/** Spreadsheets pad decimals to one length or drop trailing zeros. "1,20" over "3,159" is neither. */
function hasIrregularDecimals(lines: readonly string[]): boolean {
  const fractions = lines.map((line) => line.slice(line.indexOf(",") + 1));
  return (
    fractions.some((fraction) => fraction.endsWith("0")) &&
    fractions.some((fraction) => fraction.length !== fractions[0].length)
  );
}

/** `lines` are the lines of data, each of which is also a valid single number. */
function inferCommaRole(
  lines: readonly string[],
  lineAbove: string | undefined,
  separator: Separator,
): MarkRole | null {
  const commaCounts = new Set(lines.map((line) => countMarks(line, ",")));
  const isRectangular = commaCounts.size === 1;
  if (lineAbove?.includes(",")) {
    return isRectangular && commaCounts.has(countMarks(lineAbove, ",")) ? "delimiter" : null;
  }
  if (separator === "comma") {
    const mayBePairs = isRectangular && hasIrregularDecimals(lines);
    return Math.max(...commaCounts) === 1 && !mayBePairs ? "number" : null;
  }

  if (lines.every((line) => COMMA_GROUPED_NUMBER.test(line))) {
    return isRectangular ? null : "number";
  }
  const mayBeDecimalComma =
    !isRectangular ||
    lineAbove !== undefined ||
    lines.some((line) => DECIMAL_COMMA_HINT.test(line));
  return mayBeDecimalComma ? null : "delimiter";
}

function inferSpaceRole(lines: readonly string[]): MarkRole | null {
  return lines.every(isSpacedNumbers) ? null : "number";
}

/** Decides between one column and several when every line of data is also one valid number. */
function resolveSingleColumn(
  lines: readonly string[],
  dataLines: readonly string[],
  separator: Separator,
  choices: TableChoices,
): DetectedDelimiter {
  const commaLine = dataLines.find((line) => line.includes(","));
  const example = commaLine ?? dataLines.find(isSpacedNumbers);
  if (example === undefined) return { delimiter: null, assumptions: {} };

  const isComma = commaLine !== undefined;
  const choice = isComma ? "commaRole" : "spaceRole";
  const lineAbove = lines.slice(0, lines.indexOf(dataLines[0])).filter(Boolean).pop();
  const role =
    choices[choice] ??
    (isComma ? inferCommaRole(dataLines, lineAbove, separator) : inferSpaceRole(dataLines));
  if (role === null) {
    throw new TableError(
      `Line ${lines.indexOf(example) + 1}: ${quoteText(example)} could be one number or several. ` +
        `Say what the ${isComma ? "comma" : "space"} means, or put semicolons between values.`,
      choice,
    );
  }
  const mark = isComma ? "," : " ";
  return { delimiter: role === "delimiter" ? mark : null, assumptions: { [choice]: role } };
}

/** Finds what separates the columns of `text`. Throws where two readings are equally likely. */
export function detectDelimiter(
  text: string,
  separator: Separator,
  choices: TableChoices,
): DetectedDelimiter {
  // A quoted cell becomes a placeholder, so that the marks inside it do not count. The
  // parentheses keep the placeholder for a number from merging with a neighbor.
  const lines = text
    .replace(QUOTED_CELL, (cell) => (WORD.test(cell) ? "text" : "(0)"))
    .split("\n")
    .map((line) => line.trim());
  const digitLines = lines.filter((line) => DIGIT.test(line));
  const sample = digitLines.slice(-SAMPLE_LINE_COUNT);

  const commaLineCount = countSplitLines(sample, ",");
  const loneNumberCount = sample.filter(isNumberCell).length;
  const delimiter = UNAMBIGUOUS_DELIMITERS.find(
    (candidate) => 2 * countSplitLines(sample, candidate) > commaLineCount,
  );
  if (delimiter !== undefined) return { delimiter, assumptions: {} };

  const isDataLine = (line: string): boolean => !WORD.test(line) || isNumberCell(line);
  const mayBeSingleColumn =
    loneNumberCount > 0 &&
    2 * loneNumberCount >= commaLineCount &&
    digitLines.every((line) => WORD.test(line) || isNumberCell(line));
  if (mayBeSingleColumn)
    return resolveSingleColumn(lines, digitLines.filter(isDataLine), separator, choices);

  if (2 * sample.filter(isSpacedNumbers).length > commaLineCount) {
    return { delimiter: " ", assumptions: {} };
  }
  if (commaLineCount > 0) return { delimiter: ",", assumptions: {} };
  const hasSpacedColumns = countSplitLines(sample, " ") > loneNumberCount;
  return { delimiter: hasSpacedColumns ? " " : null, assumptions: {} };
}
