import type { ThemeColors } from "@/config/design-tokens";
import type { NumberFormat } from "@/config/settings-types";

/** What every chart takes beside its data. `width` and `height` are in points. */
export interface ChartOptions {
  readonly width: number;
  readonly height: number;
  readonly colors: ThemeColors;
  readonly numberFormat: NumberFormat;
}
