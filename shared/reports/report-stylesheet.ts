import { LIGHT_COLORS } from "@/config/design-tokens";

import { getContentSize, type Paper, PIXELS_PER_POINT } from "./paper";

/** Lengths in CSS pixels that the stylesheet sets and pagination counts on. */
export const METRICS = {
  fontSize: 11,
  lineHeight: 14,
  /** Above and below the text of a table row or a field. */
  rowPadding: 2,
  blockGap: 14,
  columnGap: 32,
  headingHeight: 22,
  tableHeaderHeight: 24,
  footerHeight: 28,
  titleFontSize: 20,
  titleLineHeight: 26,
  headerPadding: 10,
  totalFontSize: 16,
  totalLineHeight: 20,
  totalPadding: 8,
} as const;

export const CELL_PADDING_EM = 0.6;
const PREVIEW_GUTTER = 24;

/** Returns the width of the preview in CSS pixels: a sheet of paper and a gutter on both sides. */
export function getPreviewWidth(paper: Paper): number {
  return Math.ceil(paper.width * PIXELS_PER_POINT) + 2 * PREVIEW_GUTTER;
}

/**
 * Pages have a fixed width because WebKit scales a page to fit the paper, which then gives iOS
 * the same line breaks and page height as Chromium.
 */
export function createStylesheet(paper: Paper): string {
  const { width, height } = getContentSize(paper);
  const colors = LIGHT_COLORS;
  const rule = `1px solid ${colors.outline}`;
  return `
@page { size: ${paper.width}pt ${paper.height}pt; margin: ${paper.margin}pt; }
html { -webkit-text-size-adjust: none; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
body, h1, h2, p { margin: 0; }
body { font: ${METRICS.fontSize}px/${METRICS.lineHeight}px "Helvetica Neue", Roboto, Arial, sans-serif; font-variant-numeric: tabular-nums; color: ${colors.text}; overflow-wrap: anywhere; }
.page { position: relative; width: ${width}px; height: ${height}px; background: ${colors.surface}; }
.page + .page { page-break-before: always; }
.muted { color: ${colors.textSecondary}; }
.line { display: flex; justify-content: space-between; align-items: center; }
header { padding-bottom: ${METRICS.headerPadding - 2}px; border-bottom: 2px solid ${colors.primary}; }
h1 { font-size: ${METRICS.titleFontSize}px; line-height: ${METRICS.titleLineHeight}px; }
.brand { flex: none; text-align: right; color: ${colors.textSecondary}; }
.brand b { color: ${colors.primary}; letter-spacing: 0.18em; margin-right: 8px; }
.totals { display: flex; background: ${colors.primaryContainer}; }
.totals div { flex: 1 1 0; padding: ${METRICS.totalPadding}px; }
.totals b { display: block; line-height: ${METRICS.totalLineHeight}px; }
.block, table { margin-top: ${METRICS.blockGap}px; }
h2 { font-size: 10px; line-height: ${METRICS.headingHeight}px; letter-spacing: 0.08em; text-transform: uppercase; color: ${colors.primary}; }
.fields { display: grid; grid-template-columns: 1fr 1fr; grid-auto-flow: column; column-gap: ${METRICS.columnGap}px; }
.fields div { display: flex; justify-content: space-between; padding: ${METRICS.rowPadding}px 0 ${METRICS.rowPadding - 1}px; border-bottom: ${rule}; }
.fields b { text-align: right; }
.legend i { display: inline-block; width: 8px; height: 8px; margin: 0 5px 0 14px; border-radius: 2px; }
svg { display: block; }
table { width: 100%; table-layout: fixed; border-spacing: 0; border-bottom: ${rule}; }
th, td { padding: ${METRICS.rowPadding}px ${CELL_PADDING_EM}em; line-height: ${METRICS.lineHeight}px; text-align: right; white-space: nowrap; vertical-align: top; }
th { padding-top: 0; padding-bottom: 0; line-height: ${METRICS.tableHeaderHeight}px; color: ${colors.resultText}; background: ${colors.resultGradientEnd}; }
tbody tr:nth-child(even) { background: ${colors.background}; }
.left, .wrap { text-align: left; }
td.wrap { white-space: normal; }
footer { position: absolute; bottom: 0; width: ${width}px; font-size: 10px; color: ${colors.textSecondary}; }
@media screen {
  .page { margin: ${PREVIEW_GUTTER}px auto; border: ${paper.margin}pt solid ${colors.surface}; box-shadow: 0 1px 8px ${colors.shadow}; }
}`;
}
