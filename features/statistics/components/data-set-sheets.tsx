import { type ReactElement, useEffect } from "react";

import { showUndoToast } from "@/core/feedback/toast";
import {
  openSavedSet,
  renameSet,
  saveWorkingSet,
  saveWorkingSetAs,
  startNewSet,
} from "@/features/statistics/data-set-actions";
import { closeDialog, openDialog, useDialogStore } from "@/features/statistics/dialog-store";
import {
  deleteSavedSet,
  type SavedSet,
  useSavedSets,
} from "@/features/statistics/saved-sets-store";
import { KIND_LABELS } from "@/features/statistics/services/describe-analysis";
import { useWorkingSet } from "@/features/statistics/working-set-store";
import { Button, ButtonRow } from "@/shared/components/button";
import { ConfirmationSheet } from "@/shared/components/confirmation-sheet";
import { EmptyState } from "@/shared/components/empty-state";
import { SavedItemsSheet } from "@/shared/components/saved-items-sheet";
import { describeCount } from "@/shared/format/describe-count";
import { formatTextParts } from "@/shared/format/format-number";
import { NameSheet } from "@/shared/forms/name-sheet";
import { useNumberFormat } from "@/stores/settings-store";

function openSavedSets(): void {
  openDialog({ type: "savedSets" });
}

function SavedSetsSheet({ isOpen }: { readonly isOpen: boolean }): ReactElement {
  const numberFormat = useNumberFormat();
  const savedSets = useSavedSets();
  const savedSetId = useWorkingSet((set) => set.savedSetId);
  const isEmpty = useWorkingSet(({ rows }) => rows.length === 0);
  const describeSet = ({ kind, rowCount }: SavedSet): string =>
    formatTextParts([...describeCount(rowCount, "row"), " · ", KIND_LABELS[kind]], numberFormat);

  return (
    <SavedItemsSheet
      isOpen={isOpen}
      title="Data sets"
      onClose={closeDialog}
      items={savedSets}
      currentId={savedSetId}
      describeItem={describeSet}
      onLoad={openSavedSet}
      onRename={(savedSet) => openDialog({ type: "rename", savedSet })}
      onDelete={({ id, name }) => showUndoToast(`Deleted “${name}”`, deleteSavedSet(id))}
      emptyState={
        <EmptyState
          icon="folder-outline"
          title="No saved sets"
          message="Save a set under a name, and open it from here whenever you need it."
        />
      }
    >
      <ButtonRow>
        <Button label="New set" icon="plus" tone="secondary" onPress={startNewSet} />
        <Button
          label="Save as"
          icon="content-save-outline"
          tone="secondary"
          isDisabled={isEmpty}
          onPress={() => openDialog({ type: "save" })}
        />
      </ButtonRow>
    </SavedItemsSheet>
  );
}

/** Every sheet of the Stats tab. `dialog-store.ts` says which one is open. */
export function DataSetSheets(): ReactElement {
  const dialog = useDialogStore((state) => state.dialog);
  const savedSets = useSavedSets();
  const workingName = useWorkingSet((set) => set.name);
  useEffect(() => closeDialog, []);

  const save = dialog?.type === "save" ? dialog : null;
  const replacement = dialog?.type === "replace" ? dialog : null;
  const renamedSet = dialog?.type === "rename" ? dialog.savedSet : null;
  const takenNames = savedSets.filter(({ id }) => id !== renamedSet?.id).map(({ name }) => name);

  return (
    <>
      <SavedSetsSheet isOpen={dialog?.type === "savedSets"} />
      <NameSheet
        isOpen={save !== null}
        title="Save data set"
        initialName={workingName ?? ""}
        takenNames={takenNames}
        onClose={closeDialog}
        onSubmit={(name) => {
          closeDialog();
          if (saveWorkingSetAs(name)) save?.onSaved?.();
        }}
      />
      <NameSheet
        isOpen={renamedSet !== null}
        title="Rename data set"
        initialName={renamedSet?.name ?? ""}
        takenNames={takenNames}
        onClose={openSavedSets}
        onSubmit={(name) => {
          if (renamedSet !== null) renameSet(renamedSet.id, name);
          openSavedSets();
        }}
      />
      <ConfirmationSheet
        isOpen={replacement !== null}
        title="Replace unsaved rows?"
        message="The rows in the editor have changes that are not saved."
        confirmLabel="Replace"
        onConfirm={() => replacement?.onConfirm()}
        onClose={closeDialog}
      >
        {replacement?.canSaveFirst && (
          <Button
            label="Save them first"
            onPress={() => {
              closeDialog();
              saveWorkingSet(replacement.onConfirm);
            }}
          />
        )}
      </ConfirmationSheet>
    </>
  );
}
