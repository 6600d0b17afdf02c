import type { TextPart } from "@/config/number-styles";
import { formatTextParts } from "@/shared/format/format-number";
import { useNumberFormat } from "@/stores/settings-store";

/** Returns `formatTextParts` bound to the user's number format. */
export function useFormatParts(): (parts: readonly TextPart[]) => string {
  const numberFormat = useNumberFormat();
  return (parts) => formatTextParts(parts, numberFormat);
}
