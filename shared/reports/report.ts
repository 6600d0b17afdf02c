import type { ColorName } from "@/config/design-tokens";
import type { NumberStyle, TextPart } from "@/config/number-styles";
import type { ChartOptions } from "@/shared/charts/chart-options";

/** Plain text (never markup), a number with its style, or a sentence of both. */
export type ReportText = TextPart | readonly TextPart[];

export interface ReportField {
  readonly label: string;
  readonly value: ReportText;
}

export interface ReportSection {
  readonly title: string;
  readonly fields: readonly ReportField[];
}

export interface ReportChart {
  readonly title: string;
  /** In CSS pixels; a page is about 700 wide and 900 high. */
  readonly height: number;
  readonly legend?: readonly { readonly label: string; readonly color: ColorName }[];
  /** Returns SVG markup, which is embedded unescaped. */
  readonly renderSvg: (options: ChartOptions) => string;
}

/**
 * - A number style: right-aligned; `number` cells take that style.
 * - `date`, `dateTime`: `number` cells are epoch milliseconds, shown in local time.
 * - `label`: short left-aligned text that never wraps.
 * - `text`: left-aligned text that wraps in the width that the other columns leave.
 */
export type ReportColumnStyle = NumberStyle | "date" | "dateTime" | "label" | "text";

export interface ReportColumn {
  readonly header: string;
  readonly style: ReportColumnStyle;
}

/** `null` is an empty cell. */
export type ReportCell = number | ReportText | null;

export interface ReportTable {
  readonly columns: readonly ReportColumn[];
  readonly rows: readonly (readonly ReportCell[])[];
}

/** What a tool exports. Numbers are unformatted: the PDF and the CSV each format them. */
export interface Report {
  /** On every page, and the start of the file name. */
  readonly title: string;
  /** Under the title on every page: the name of the user's list, or a one-line summary. */
  readonly subtitle?: ReportText;
  /** Up to four headline figures, on every page. */
  readonly totals: readonly ReportField[];
  /** The inputs and further results, once, before the table. */
  readonly sections: readonly ReportSection[];
  /** Sentences under the sections. */
  readonly notes?: readonly ReportText[];
  readonly chart?: ReportChart;
  readonly table?: ReportTable;
}
