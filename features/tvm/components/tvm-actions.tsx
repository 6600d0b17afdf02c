import type { ReactElement } from "react";

import { showErrorToast } from "@/core/feedback/toast";
import { buildTvmReport } from "@/features/tvm/services/build-tvm-report";
import { toLoanInputs } from "@/features/tvm/services/to-loan-inputs";
import { tvmForm } from "@/features/tvm/store";
import { Button, ButtonRow } from "@/shared/components/button";
import { openScreen } from "@/shared/navigation/open-screen";
import { ExportButtons } from "@/shared/reports/export-buttons";
import { useNumberFormat } from "@/stores/settings-store";

export function TvmActions(): ReactElement {
  const numberFormat = useNumberFormat();
  const outcome = tvmForm.useOutcome();
  const solution = outcome !== null && !("failure" in outcome) ? outcome : null;

  function openAmortization(): void {
    const currentSolution = solution ?? tvmForm.submit();
    if (currentSolution === null) return;
    const loan = toLoanInputs(currentSolution);
    if ("error" in loan) showErrorToast(loan.error);
    else openScreen("Amortization", { initialInputs: loan });
  }

  return (
    <>
      <ButtonRow>
        <Button tone="secondary" icon="table" label="Amortize" onPress={openAmortization} />
        <Button label="Solve" onPress={tvmForm.submit} />
      </ButtonRow>
      {solution && <ExportButtons buildReport={() => buildTvmReport(solution, numberFormat)} />}
    </>
  );
}
