import type { ReactElement } from "react";

import { useOutcome } from "@/features/cash-flow/draft-store";
import { useCurrentList } from "@/features/cash-flow/hooks/use-current-list";
import { buildCashFlowReport } from "@/features/cash-flow/services/build-cash-flow-report";
import { Column } from "@/shared/components/layout";
import { ExportButtons } from "@/shared/reports/export-buttons";

import { FurtherResults } from "./further-results";

/** What follows the form once it is solved. */
export function CashFlowDetails(): ReactElement | null {
  const outcome = useOutcome();
  const currentList = useCurrentList();
  if (outcome === null || "failure" in outcome) return null;
  return (
    <Column gap="$md">
      <FurtherResults solution={outcome} />
      <ExportButtons buildReport={() => buildCashFlowReport(outcome, currentList?.name)} />
    </Column>
  );
}
