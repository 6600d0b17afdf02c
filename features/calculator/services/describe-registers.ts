import { DECIMALS_OPTIONS, type NumberFormat } from "@/config/settings-types";
import { formatScientific, formatValue } from "@/shared/format/format-number";

/** What a digit key holds on the narrowest phone. */
const MAX_CAPTION_LENGTH = 10;
const CAPTION_SIGNIFICANT_DIGITS = 4;

/** Returns a register's contents for its key, with fewer decimals or an exponent if it is long. */
export function formatRegisterCaption(value: number | null, format: NumberFormat): string {
  if (value === null) return "Empty";
  const candidates = DECIMALS_OPTIONS.filter((decimals) => decimals <= format.decimals)
    .reverse()
    .map((decimals) => formatValue(value, "significant", { ...format, decimals }));
  return (
    candidates.find((text) => text.length <= MAX_CAPTION_LENGTH) ??
    formatScientific(value, CAPTION_SIGNIFICANT_DIGITS, format.separator)
  );
}

export function listUsedRegisters(memoryValues: readonly (number | null)[]): string[] {
  return memoryValues.flatMap((value, index) => (value === null ? [] : [`M${index}`]));
}

/** Returns "M1 · M3", or "M0 · M1 · +8" for more than `maxItemCount` names. */
export function abbreviateRegisters(names: readonly string[], maxItemCount: number): string {
  if (names.length <= maxItemCount) return names.join(" · ");
  const listedNames = names.slice(0, maxItemCount - 1);
  return [...listedNames, `+${names.length - listedNames.length}`].join(" · ");
}
