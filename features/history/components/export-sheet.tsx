import type { ReactElement } from "react";

import { buildHistoryReport } from "@/features/history/services/build-history-report";
import type { HistorySearch } from "@/features/history/services/search-history";
import { Sheet } from "@/shared/components/sheet";
import { Text } from "@/shared/components/text";
import { formatValue } from "@/shared/format/format-number";
import { ExportButtons } from "@/shared/reports/export-buttons";
import type { Report } from "@/shared/reports/report";
import type { HistoryEntry } from "@/stores/history-store";
import { useNumberFormat } from "@/stores/settings-store";

interface ExportSheetProps {
  readonly isOpen: boolean;
  /** The matches of `search`. */
  readonly entries: readonly HistoryEntry[];
  readonly search: HistorySearch;
  readonly onClose: () => void;
}

export function ExportSheet({ isOpen, entries, search, onClose }: ExportSheetProps): ReactElement {
  const count = formatValue(entries.length, "plain", useNumberFormat());
  const subject = entries.length === 1 ? "calculation" : `${count} calculations`;

  function closeAndBuildReport(): Report {
    onClose();
    return buildHistoryReport(entries, search);
  }

  return (
    <Sheet isOpen={isOpen} title="Export history" onClose={onClose}>
      <Text color="$textSecondary">
        The file holds the {subject} in the list. To export fewer, search or filter first.
      </Text>
      <ExportButtons buildReport={closeAndBuildReport} />
    </Sheet>
  );
}
