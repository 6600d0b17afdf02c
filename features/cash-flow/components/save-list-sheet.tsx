import type { ReactElement } from "react";

import { saveDraft } from "@/features/cash-flow/draft-store";
import { useCurrentList } from "@/features/cash-flow/hooks/use-current-list";
import { useSavedLists } from "@/features/cash-flow/saved-lists-store";
import { NameSheet } from "@/shared/forms/name-sheet";

interface SaveListSheetProps {
  readonly isOpen: boolean;
  readonly onClose: () => void;
  readonly onSaved?: () => void;
}

/** Asks for a name and saves the draft, which the owner has checked with `validateDraft`. */
export function SaveListSheet({ isOpen, onClose, onSaved }: SaveListSheetProps): ReactElement {
  const currentList = useCurrentList();
  const otherLists = useSavedLists().filter((list) => list !== currentList);
  return (
    <NameSheet
      isOpen={isOpen}
      title={currentList ? "Save, or name a copy" : "Save list"}
      initialName={currentList?.name ?? ""}
      takenNames={otherLists.map((list) => list.name)}
      onSubmit={(name) => {
        onClose();
        if (saveDraft(name)) onSaved?.();
      }}
      onClose={onClose}
    />
  );
}
