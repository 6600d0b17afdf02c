import type { ReactElement } from "react";

import { showErrorToast } from "@/core/feedback/toast";
import { buildTvmReport } from "@/features/tvm/services/build-tvm-report";
import { toLoanInputs } from "@/features/tvm/services/to-loan-inputs";
import type { TvmSolution } from "@/features/tvm/services/tvm-problem";
import { tvmForm } from "@/features/tvm/store";
import { Button, ButtonRow } from "@/shared/components/button";
import { openScreen } from "@/shared/navigation/open-screen";
import { ExportButtons } from "@/shared/reports/export-buttons";
import { useNumberFormat } from "@/stores/settings-store";

function useSolution(): TvmSolution | null {
  const outcome = tvmForm.useOutcome();
  return outcome === null || "failure" in outcome ? null : outcome;
}

export function TvmActions(): ReactElement {
  const solution = useSolution();

  function openAmortization(): void {
    const currentSolution = solution ?? tvmForm.submit();
    if (currentSolution === null) return;
    const loan = toLoanInputs(currentSolution);
    if ("error" in loan) showErrorToast(loan.error);
    else openScreen("Amortization", { initialInputs: loan });
  }

  return (
    <ButtonRow>
      <Button tone="secondary" icon="table" label="Amortize" onPress={openAmortization} />
      <Button label="Solve" onPress={tvmForm.submit} />
    </ButtonRow>
  );
}

export function TvmExportButtons(): ReactElement | null {
  const numberFormat = useNumberFormat();
  const solution = useSolution();
  return solution && <ExportButtons buildReport={() => buildTvmReport(solution, numberFormat)} />;
}
