import { type ReactElement, useState } from "react";

import { saveDraft, validateDraft } from "@/features/cash-flow/draft-store";
import { useCurrentList } from "@/features/cash-flow/hooks/use-current-list";
import { useSavedLists } from "@/features/cash-flow/saved-lists-store";
import { Button } from "@/shared/components/button";
import { NameSheet } from "@/shared/forms/name-sheet";

/** Keeping the current list's name updates it, and another name saves a new list. */
export function SaveListButton(): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const currentList = useCurrentList();
  const otherLists = useSavedLists().filter((list) => list !== currentList);
  return (
    <>
      <Button
        label="Save list"
        tone="secondary"
        onPress={() => setIsOpen(validateDraft() !== null)}
      />
      <NameSheet
        isOpen={isOpen}
        title={currentList ? "Save, or name a copy" : "Save list"}
        initialName={currentList?.name ?? ""}
        takenNames={otherLists.map((list) => list.name)}
        onSubmit={(name) => {
          setIsOpen(false);
          saveDraft(name);
        }}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
