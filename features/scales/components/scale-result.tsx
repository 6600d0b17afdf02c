import type { ReactElement } from "react";

import { useFormatParts } from "@/features/scales/hooks/use-format-parts";
import type { ResultFigure } from "@/features/scales/services/describe-results";
import type { LengthError } from "@/features/scales/services/parse-length";
import { ResultCard } from "@/shared/components/result-card";
import { NO_VALUE } from "@/shared/format/format-number";

const MIN_HEIGHT = 152;

interface ScaleResultProps {
  readonly label: string;
  /** The main figure, then the others; null while there is no result. */
  readonly figures: readonly ResultFigure[] | null;
  readonly message?: string;
  readonly errors: Readonly<Record<string, LengthError | undefined>>;
  readonly instructions: string;
  /** Offered while every field is blank. */
  readonly example: { readonly label: string; readonly onPress: () => void } | null;
}

/** The result card of every mode. */
export function ScaleResult(props: ScaleResultProps): ReactElement {
  const { label, figures, example } = props;
  const formatParts = useFormatParts();

  if (figures === null) {
    const error = Object.values(props.errors).find(Boolean);
    const advice = error?.isIncomplete ? `${error.error}.` : "Correct the length above.";
    return (
      <ResultCard
        minHeight={MIN_HEIGHT}
        figures={[{ label, text: NO_VALUE }]}
        message={error ? advice : props.instructions}
        examples={example ? [example] : []}
      />
    );
  }

  const [mainFigure, ...details] = figures.map(({ parts, ...figure }) => ({
    ...figure,
    text: formatParts(parts),
  }));
  return (
    <ResultCard
      minHeight={MIN_HEIGHT}
      figures={[{ ...mainFigure, label }]}
      message={props.message}
      details={details}
    />
  );
}
