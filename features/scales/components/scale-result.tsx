import type { ReactElement } from "react";

import { useFormatParts } from "@/features/scales/hooks/use-format-parts";
import type { ResultFigure } from "@/features/scales/services/describe-results";
import type { LengthError } from "@/features/scales/services/parse-length";
import { Figure } from "@/shared/components/figure";
import { ResultCard } from "@/shared/components/result-card";
import { NO_VALUE } from "@/shared/format/format-number";

/** The height with two figures, so that an unfinished length does not move the cards under it. */
const MIN_HEIGHT = 120;

interface ScaleResultProps {
  readonly label: string;
  /** The main figure, then the others; null while there is no result. */
  readonly figures: readonly ResultFigure[] | null;
  /** Whether the second figure is the main one in the other unit system. It is then shown larger. */
  readonly hasSecondSystem?: boolean;
  readonly message?: string;
  readonly errors: Readonly<Record<string, LengthError | undefined>>;
  readonly instructions: string;
  /** Offered while every field is blank. */
  readonly example: { readonly label: string; readonly onPress: () => void } | null;
}

/** The result card of every mode. */
export function ScaleResult(props: ScaleResultProps): ReactElement {
  const { label, figures, hasSecondSystem, example } = props;
  const formatParts = useFormatParts();

  if (figures === null) {
    const error = Object.values(props.errors).find(Boolean);
    const advice = error?.isIncomplete ? `${error.error}.` : "Correct the marked length.";
    return (
      <ResultCard
        minHeight={MIN_HEIGHT}
        figures={[{ label, text: NO_VALUE }]}
        message={error ? advice : props.instructions}
        examples={example ? [example] : []}
      />
    );
  }

  const [mainFigure, ...otherFigures] = figures.map(({ parts, ...figure }) => ({
    ...figure,
    text: formatParts(parts),
  }));
  return (
    <ResultCard
      minHeight={MIN_HEIGHT}
      figures={[{ ...mainFigure, label }]}
      message={props.message}
      details={hasSecondSystem ? otherFigures.slice(1) : otherFigures}
    >
      {hasSecondSystem && (
        <Figure {...otherFigures[0]} variant="secondaryFigure" color="resultTextSecondary" />
      )}
    </ResultCard>
  );
}
