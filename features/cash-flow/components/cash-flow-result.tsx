import { type ReactElement, useState } from "react";

import { replaceInputs, submitDraft, useDraft, useOutcome } from "@/features/cash-flow/draft-store";
import type { CashFlowInputs } from "@/features/cash-flow/services/analyze-cash-flows";
import { hasAmounts } from "@/features/cash-flow/services/cash-flow-draft";
import { describeSolution } from "@/features/cash-flow/services/describe-cash-flows";
import { ResultCard } from "@/shared/components/result-card";
import { useIsWideLayout } from "@/shared/components/screen";
import { Sheet } from "@/shared/components/sheet";
import { NO_VALUE } from "@/shared/format/format-number";
import { useNumberFormat } from "@/stores/settings-store";

import { FurtherResults } from "./further-results";

/** Past this many rows, what follows the list is more than a screen away from the result card. */
const MAX_SHORT_LIST_ROWS = 10;

const EMPTY_FIGURES = [
  { label: "NPV", text: NO_VALUE },
  { label: "IRR", text: NO_VALUE },
];

const PROJECT_EXAMPLE: CashFlowInputs = {
  initialFlow: -1000,
  rows: [{ amount: 500, count: 3 }],
  discountRatePercent: 10,
  reinvestmentRatePercent: null,
};

const TWO_IRR_EXAMPLE: CashFlowInputs = {
  initialFlow: -100_000,
  rows: [
    { amount: 230_000, count: 1 },
    { amount: -132_000, count: 1 },
  ],
  discountRatePercent: 15,
  reinvestmentRatePercent: null,
};

const EXAMPLES = [
  { label: "Try a project", onPress: () => replaceInputs(PROJECT_EXAMPLE) },
  { label: "Try two IRRs", onPress: () => replaceInputs(TWO_IRR_EXAMPLE) },
];

export function CashFlowResult(): ReactElement {
  const outcome = useOutcome();
  const numberFormat = useNumberFormat();
  const isBlank = useDraft(({ fields }) => !hasAmounts(fields));
  const isLongList = useDraft(({ fields }) => fields.rows.length > MAX_SHORT_LIST_ROWS);
  const isWide = useIsWideLayout();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  if (outcome === null) {
    return (
      <ResultCard
        figures={EMPTY_FIGURES}
        message="Enter CF0 and the flows after it, then tap Solve. Money you pay is negative."
        examples={isBlank ? EXAMPLES : [{ label: "Solve these flows", onPress: submitDraft }]}
      />
    );
  }
  if ("failure" in outcome) return <ResultCard figures={[]} failure={outcome.failure} />;

  const shortcut = { label: "Chart and more results", onPress: () => setIsSheetOpen(true) };
  return (
    <>
      <ResultCard
        {...describeSolution(outcome, numberFormat)}
        examples={isLongList && !isWide ? [shortcut] : []}
      />
      <Sheet isOpen={isSheetOpen} title="More results" onClose={() => setIsSheetOpen(false)}>
        <FurtherResults solution={outcome} />
      </Sheet>
    </>
  );
}
