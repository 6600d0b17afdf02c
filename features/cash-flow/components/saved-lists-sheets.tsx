import type { ReactElement } from "react";

import type { NumberFormat } from "@/config/settings-types";
import { showErrorToast, showUndoToast } from "@/core/feedback/toast";
import { hasUnsavedAmounts, loadInputs, validateDraft } from "@/features/cash-flow/draft-store";
import { useCurrentList } from "@/features/cash-flow/hooks/use-current-list";
import {
  deleteSavedList,
  findSavedList,
  loadSavedList,
  renameSavedList,
  type SavedList,
  useSavedLists,
} from "@/features/cash-flow/saved-lists-store";
import { Button } from "@/shared/components/button";
import { ConfirmationSheet } from "@/shared/components/confirmation-sheet";
import { EmptyState } from "@/shared/components/empty-state";
import { SavedItemsSheet } from "@/shared/components/saved-items-sheet";
import { describeCount } from "@/shared/format/describe-count";
import { formatTextParts } from "@/shared/format/format-number";
import { formatInputNumber } from "@/shared/forms/field-value";
import { NameSheet } from "@/shared/forms/name-sheet";
import { useNumberFormat } from "@/stores/settings-store";

import { SaveListSheet } from "./save-list-sheet";

/** The one sheet that is open. */
export type SavedListsStep =
  | { readonly name: "browse" }
  | { readonly name: "rename" | "confirmLoad" | "saveBeforeLoad"; readonly list: SavedList };

interface SavedListsSheetsProps {
  readonly step: SavedListsStep | null;
  readonly onStepChange: (step: SavedListsStep | null) => void;
}

function describeList({ initialFlow, periodCount }: SavedList, format: NumberFormat): string {
  const periods = formatTextParts(describeCount(periodCount, "period"), format);
  return `CF0 ${formatInputNumber(initialFlow, format)} · ${periods}`;
}

/** Takes an id, because saving first can replace the list's record. */
async function openList(id: string): Promise<void> {
  const list = findSavedList(id);
  if (list === undefined) return;
  try {
    loadInputs(await loadSavedList(list), list.id);
  } catch {
    showErrorToast(`“${list.name}” could not be read. Your cash flows are unchanged.`);
  }
}

export function SavedListsSheets({ step, onStepChange }: SavedListsSheetsProps): ReactElement {
  const lists = useSavedLists();
  const currentList = useCurrentList();
  const numberFormat = useNumberFormat();
  const selectedList = step !== null && "list" in step ? step.list : undefined;

  function requestLoad(list: SavedList): void {
    if (hasUnsavedAmounts()) {
      onStepChange({ name: "confirmLoad", list });
    } else {
      onStepChange(null);
      void openList(list.id);
    }
  }

  /** An invalid draft cannot be saved, so the sheets close and the field to correct shows. */
  function requestSaveBeforeLoad(list: SavedList): void {
    onStepChange(validateDraft() === null ? null : { name: "saveBeforeLoad", list });
  }

  return (
    <>
      <SavedItemsSheet
        isOpen={step?.name === "browse"}
        title="Saved lists"
        items={lists}
        currentId={currentList?.id ?? null}
        describeItem={(list) => describeList(list, numberFormat)}
        onLoad={requestLoad}
        onRename={(list) => onStepChange({ name: "rename", list })}
        onDelete={(list) => showUndoToast(`“${list.name}” deleted`, deleteSavedList(list.id))}
        onClose={() => onStepChange(null)}
        emptyState={
          <EmptyState
            icon="folder-outline"
            title="No saved lists"
            message="Enter a project’s cash flows and tap Save list to keep them here."
          />
        }
      />
      <NameSheet
        isOpen={step?.name === "rename"}
        title="Rename list"
        initialName={selectedList?.name ?? ""}
        takenNames={lists.filter((list) => list.id !== selectedList?.id).map((list) => list.name)}
        onSubmit={(name) => {
          if (selectedList) renameSavedList(selectedList.id, name);
          onStepChange({ name: "browse" });
        }}
        onClose={() => onStepChange({ name: "browse" })}
      />
      <ConfirmationSheet
        isOpen={step?.name === "confirmLoad"}
        title="Discard unsaved cash flows?"
        message={`Opening “${selectedList?.name}” replaces the cash flows on screen.`}
        confirmLabel="Discard and open"
        onConfirm={() => selectedList && openList(selectedList.id)}
        onClose={() => onStepChange(null)}
      >
        <Button
          label="Save them first"
          onPress={() => selectedList && requestSaveBeforeLoad(selectedList)}
        />
      </ConfirmationSheet>
      <SaveListSheet
        isOpen={step?.name === "saveBeforeLoad"}
        onClose={() => onStepChange(null)}
        onSaved={() => selectedList && openList(selectedList.id)}
      />
    </>
  );
}
