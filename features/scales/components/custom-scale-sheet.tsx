import { useState, type ReactElement } from "react";

import { showSavedToast } from "@/core/storage/write-queue";
import type { NamedScale } from "@/features/scales/services/scale-snapshot";
import { addCustomScale, customScalesStore, updateCustomScale } from "@/features/scales/store";
import type { CustomScale } from "@/features/scales/validators";
import { ConfirmationSheet } from "@/shared/components/confirmation-sheet";
import { Sheet } from "@/shared/components/sheet";

import { CustomScaleForm } from "./custom-scale-form";

interface CustomScaleSheetProps {
  readonly isOpen: boolean;
  /** The scale to edit. Without it, the sheet creates one. */
  readonly scale?: CustomScale;
  readonly onClose: () => void;
}

export function CustomScaleSheet({ isOpen, scale, onClose }: CustomScaleSheetProps): ReactElement {
  const customScales = customScalesStore.useStore((state) => state.value);
  const [isDirty, setIsDirty] = useState(false);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  function saveScale(newScale: NamedScale): void {
    if (!customScalesStore.collection.ensureWritable()) return;
    onClose();
    if (scale) updateCustomScale(scale, newScale);
    else addCustomScale(newScale);
    showSavedToast(newScale.name);
  }

  return (
    <>
      <Sheet
        isOpen={isOpen}
        title={scale ? "Edit custom scale" : "New custom scale"}
        isLocked={isDirty}
        onClose={() => (isDirty ? setIsConfirmingDiscard(true) : onClose())}
      >
        <CustomScaleForm
          scale={scale}
          otherNames={customScales.filter(({ id }) => id !== scale?.id).map(({ name }) => name)}
          onDirtyChange={setIsDirty}
          onSubmit={saveScale}
        />
      </Sheet>
      <ConfirmationSheet
        isOpen={isConfirmingDiscard}
        title="Discard changes?"
        message="What you entered for this scale is not saved."
        confirmLabel="Discard"
        onConfirm={onClose}
        onClose={() => setIsConfirmingDiscard(false)}
      />
    </>
  );
}
