import { type ReactElement, useId } from "react";

import { setForecastInput, useForecastStore } from "@/features/statistics/forecast-store";
import type { Analysis } from "@/features/statistics/services/analyze-data-set";
import {
  calculateForecast,
  HORIZONTAL_LINE_REASON,
} from "@/features/statistics/services/calculate-forecast";
import type { SummaryStatistics } from "@/features/statistics/services/calculate-summary-statistics";
import type { Variable } from "@/features/statistics/services/data-point";
import type { LinearRegression } from "@/features/statistics/services/fit-linear-regression";
import { ListCard, Section } from "@/shared/components/card";
import { Figure } from "@/shared/components/figure";
import { Column, Row } from "@/shared/components/layout";
import { Text } from "@/shared/components/text";
import { MINUS_SIGN } from "@/shared/format/format-number";
import { FieldError } from "@/shared/forms/field-error";
import { evaluateFieldValue } from "@/shared/forms/field-value";
import { NumberInput } from "@/shared/forms/number-input";
import { useIsFieldActive } from "@/shared/forms/number-pad-store";
import { useNumberFormat } from "@/stores/settings-store";

import { toFigure } from "./to-figure";

const DIRECTIONS = {
  x: { output: "y", outputSymbol: "ŷ" },
  y: { output: "x", outputSymbol: "x̂" },
} as const;

/** The frame of an input and of its answer. */
const BOX_STYLE = {
  flex: 1,
  flexBasis: 0,
  paddingHorizontal: "$md",
  borderRadius: 10,
  borderWidth: 1,
} as const;

interface ForecastRowProps {
  /** The variable that the user enters. */
  readonly variable: Variable;
  readonly regression: LinearRegression;
  readonly xSummary: SummaryStatistics;
}

function ForecastRow({ variable, regression, xSummary }: ForecastRowProps): ReactElement {
  const id = useId();
  const isActive = useIsFieldActive(id);
  const numberFormat = useNumberFormat();
  const input = useForecastStore((inputs) => inputs[variable]);
  const { output, outputSymbol } = DIRECTIONS[variable];

  const evaluation = input === "" || input === MINUS_SIGN ? null : evaluateFieldValue(input);
  const forecast =
    evaluation && "value" in evaluation
      ? calculateForecast(regression, variable, evaluation.value)
      : null;
  const point = forecast && "point" in forecast ? forecast.point : null;
  const error = evaluation && "error" in evaluation ? evaluation.error : null;
  const label = `${output} is about`;

  function getNote(): string | null {
    if (variable === "y" && regression.slope === 0) return HORIZONTAL_LINE_REASON;
    if (forecast && "reason" in forecast) return forecast.reason;
    const isExtrapolated =
      point && (point.x < (xSummary.min ?? 0) || point.x > (xSummary.max ?? 0));
    return isExtrapolated ? "This is beyond your data, so it is less certain." : null;
  }
  const note = getNote();

  // The input and its answer stand side by side, so that the pad never covers the answer.
  return (
    <Column gap="$xs" paddingHorizontal="$lg" paddingVertical="$md">
      <Row gap="$sm" alignItems="flex-end" aria-hidden>
        <Text variant="secondary" color="$textSecondary" flex={1} flexBasis={0}>
          If {variable} is
        </Text>
        <Text variant="secondary" color="$textSecondary" flex={1} flexBasis={0}>
          {label} ({outputSymbol})
        </Text>
      </Row>
      <Row gap="$sm" alignItems="stretch">
        <Row {...BOX_STYLE} borderColor={isActive ? "$primary" : "$outline"}>
          <NumberInput
            id={id}
            label={`If ${variable} is`}
            placeholder={`Enter ${variable}`}
            align="left"
            hint={error ?? undefined}
            value={input}
            onChange={(value) => setForecastInput(variable, value)}
          />
        </Row>
        <Column
          {...BOX_STYLE}
          justifyContent="center"
          borderColor="transparent"
          backgroundColor={point ? "$primaryContainer" : "$background"}
        >
          <Figure
            {...toFigure(
              { label, value: point?.[output] ?? null, style: "significant" },
              numberFormat,
            )}
            color={point ? "primary" : "textSecondary"}
          />
        </Column>
      </Row>
      {error !== null && <FieldError message={error} />}
      {note !== null && (
        <Text variant="caption" color="$textSecondary" marginTop="$xs">
          {note}
        </Text>
      )}
    </Column>
  );
}

/** Forecasts in both directions. Renders nothing where there is no line. */
export function ForecastFields({ analysis }: { readonly analysis: Analysis }): ReactElement | null {
  if (analysis.kind === "one" || analysis.regression === null) return null;
  return (
    <Section title="Forecast">
      <ListCard>
        <ForecastRow variable="x" regression={analysis.regression} xSummary={analysis.x} />
        <ForecastRow variable="y" regression={analysis.regression} xSummary={analysis.x} />
      </ListCard>
    </Section>
  );
}
