import { type ReactElement, useCallback, useMemo } from "react";

import { buildNpvProfile } from "@/features/cash-flow/services/build-npv-profile";
import {
  type CashFlowSolution,
  describeChart,
  listMeasures,
  toFigure,
} from "@/features/cash-flow/services/describe-cash-flows";
import {
  getNpvChartLegend,
  NPV_CHART_TITLE,
  renderNpvChart,
} from "@/features/cash-flow/services/render-npv-chart";
import { ListCard } from "@/shared/components/card";
import { ChartCard } from "@/shared/components/chart-card";
import { FigureRow } from "@/shared/components/figure-row";
import { formatTextParts } from "@/shared/format/format-number";
import { useColors } from "@/shared/theme/use-colors";
import { useNumberFormat } from "@/stores/settings-store";

const CHART_HEIGHT = 190;

interface SolutionProps {
  readonly solution: CashFlowSolution;
}

/** The NPV chart, and the measures that the result card has no room for. */
export function FurtherResults({ solution }: SolutionProps): ReactElement {
  const numberFormat = useNumberFormat();
  return (
    <>
      <NpvChartCard solution={solution} />
      <ListCard>
        {listMeasures(solution).others.map((measure) => (
          <FigureRow
            key={measure.label}
            {...toFigure(measure, numberFormat)}
            note={measure.reason}
          />
        ))}
      </ListCard>
    </>
  );
}

function NpvChartCard({ solution }: SolutionProps): ReactElement {
  const { inputs, analysis } = solution;
  const colors = useColors();
  const numberFormat = useNumberFormat();
  const profile = useMemo(
    () => buildNpvProfile(inputs, inputs.discountRatePercent, analysis.irrPercents),
    [inputs, analysis],
  );
  const renderMarkup = useCallback(
    (width: number) =>
      renderNpvChart(profile, { width, height: CHART_HEIGHT, colors, numberFormat }),
    [profile, colors, numberFormat],
  );

  return (
    <ChartCard
      title={NPV_CHART_TITLE}
      legend={getNpvChartLegend(profile)}
      height={CHART_HEIGHT}
      summary={formatTextParts(describeChart(solution), numberFormat)}
      renderMarkup={renderMarkup}
    />
  );
}
