import type { ReactElement } from "react";

import { ROUNDING_DESCRIPTIONS } from "@/features/amortization/services/describe-amortization";
import { setLoanOptions, useLoanDraft } from "@/features/amortization/store";
import { SwitchRow } from "@/shared/components/list-row";

export function RoundingSwitch(): ReactElement {
  const roundingMode = useLoanDraft((draft) => draft.options.roundingMode);
  return (
    <SwitchRow
      title="Round to cents, as lenders bill"
      description={ROUNDING_DESCRIPTIONS[roundingMode]}
      isOn={roundingMode === "cents"}
      onChange={(isOn) => setLoanOptions({ roundingMode: isOn ? "cents" : "none" })}
    />
  );
}
