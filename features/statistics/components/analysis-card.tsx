import type { ReactElement } from "react";

import type { Analysis } from "@/features/statistics/services/analyze-data-set";
import {
  describeEquation,
  describeIncompleteRows,
  describeSampleSize,
  describeUndefinedValues,
  listKeyStatistics,
} from "@/features/statistics/services/describe-analysis";
import type { FigureContent } from "@/shared/components/figure";
import { Notice } from "@/shared/components/notice";
import { ResultCard } from "@/shared/components/result-card";
import { formatTextParts, NO_VALUE } from "@/shared/format/format-number";
import { useNumberFormat } from "@/stores/settings-store";

import { toFigure } from "./to-figure";

/** The mean or the equation with its key figures, and the count of rows that were left out. */
export function AnalysisCard({ analysis }: { readonly analysis: Analysis }): ReactElement {
  const numberFormat = useNumberFormat();
  const sampleSize = formatTextParts(describeSampleSize(analysis), numberFormat);

  function getMainFigure(): FigureContent {
    if (analysis.kind === "one") {
      const label = `Mean · ${sampleSize}`;
      return toFigure({ label, value: analysis.x.mean, style: "significant" }, numberFormat);
    }
    const { regression } = analysis;
    return {
      label: `Line of best fit · ${sampleSize}`,
      text: regression ? formatTextParts(describeEquation(regression), numberFormat) : NO_VALUE,
    };
  }

  return (
    <>
      <ResultCard
        minHeight={0}
        figures={[getMainFigure()]}
        message={describeUndefinedValues(analysis) ?? undefined}
        details={listKeyStatistics(analysis).map((statistic) => toFigure(statistic, numberFormat))}
      />
      {analysis.incompleteRowCount > 0 && (
        <Notice
          tone="warning"
          message={formatTextParts(
            describeIncompleteRows(analysis.incompleteRowCount),
            numberFormat,
          )}
        />
      )}
    </>
  );
}
