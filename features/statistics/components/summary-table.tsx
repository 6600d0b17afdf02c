import type { ReactElement } from "react";

import type { Analysis } from "@/features/statistics/services/analyze-data-set";
import {
  listFitStatistics,
  listSummaryStatistics,
  QUARTILE_METHOD_NOTE,
  type Statistic,
} from "@/features/statistics/services/describe-analysis";
import { ListCard, Section } from "@/shared/components/card";
import { Figure, type FigureContent } from "@/shared/components/figure";
import { FigureRow } from "@/shared/components/figure-row";
import { Column, Row } from "@/shared/components/layout";
import { Text } from "@/shared/components/text";
import { useMeasuredWidth } from "@/shared/components/use-measured-width";
import { useFontScale } from "@/shared/theme/use-font-scale";
import { useNumberFormat } from "@/stores/settings-store";

import { toFigure } from "./to-figure";

/** The table's width for each character of a figure, with x and y side by side at 13 points. */
const TABLE_WIDTH_PER_CHARACTER = 32;
/** The width on the smallest phone, which is assumed until the first layout. */
const MIN_TABLE_WIDTH = 328;
const LABEL_FLEX = 1.7;

interface FigureListProps {
  readonly title: string;
  readonly figures: readonly FigureContent[];
}

function FigureList({ title, figures }: FigureListProps): ReactElement {
  return (
    <Section title={title}>
      <ListCard>
        {figures.map((figure) => (
          <FigureRow key={figure.label} {...figure} />
        ))}
      </ListCard>
    </Section>
  );
}

interface PairedTableProps {
  readonly labels: readonly string[];
  readonly figures: Readonly<Record<"x" | "y", readonly FigureContent[]>>;
}

function PairedTable({ labels, figures }: PairedTableProps): ReactElement {
  const variables = ["x", "y"] as const;
  return (
    <Section title="Summary">
      <ListCard>
        <Row minHeight={40} gap="$sm" paddingHorizontal="$lg" aria-hidden>
          <Column flex={LABEL_FLEX} flexBasis={0} />
          {variables.map((variable) => (
            <Text
              key={variable}
              variant="bodyStrong"
              color="$primary"
              flex={1}
              flexBasis={0}
              textAlign="right"
            >
              {variable}
            </Text>
          ))}
        </Row>
        {labels.map((label, index) => (
          <Row key={label} minHeight={44} gap="$sm" paddingHorizontal="$lg" paddingVertical="$xs">
            <Text
              variant="secondary"
              fontSize={14}
              color="$textSecondary"
              flex={LABEL_FLEX}
              flexBasis={0}
              aria-hidden
            >
              {label}
            </Text>
            {variables.map((variable) => (
              <Column key={variable} flex={1} flexBasis={0}>
                <Figure
                  {...figures[variable][index]}
                  label={`${label} of ${variable}`}
                  variant="smallFigure"
                  align="right"
                />
              </Column>
            ))}
          </Row>
        ))}
      </ListCard>
    </Section>
  );
}

export function SummaryTable({ analysis }: { readonly analysis: Analysis }): ReactElement {
  const numberFormat = useNumberFormat();
  const fontScale = useFontScale();
  const [width, handleLayout] = useMeasuredWidth();
  const maxPairedLength = (width ?? MIN_TABLE_WIDTH) / TABLE_WIDTH_PER_CHARACTER / fontScale;
  const toFigures = (statistics: readonly Statistic[]): FigureContent[] =>
    statistics.map((statistic) => toFigure(statistic, numberFormat));

  function renderTables(): ReactElement {
    const x = toFigures(listSummaryStatistics(analysis.x, "x"));
    if (analysis.kind === "one") return <FigureList title="Summary" figures={x} />;

    const y = toFigures(listSummaryStatistics(analysis.y, "y"));
    const fitsSideBySide = [...x, ...y].every(({ text }) => text.length <= maxPairedLength);
    const labels = listSummaryStatistics(analysis.x, "x", "y").map(({ label }) => label);
    return (
      <>
        <FigureList title="Fit" figures={toFigures(listFitStatistics(analysis))} />
        {fitsSideBySide ? (
          <PairedTable labels={labels} figures={{ x, y }} />
        ) : (
          <>
            <FigureList title="Summary of x" figures={x} />
            <FigureList title="Summary of y" figures={y} />
          </>
        )}
      </>
    );
  }

  return (
    <Column gap="$md" onLayout={handleLayout}>
      {renderTables()}
      <Text variant="caption" color="$textSecondary" paddingHorizontal="$xs">
        {QUARTILE_METHOD_NOTE}
      </Text>
    </Column>
  );
}
