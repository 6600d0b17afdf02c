import { useDraft } from "@/features/cash-flow/draft-store";
import { type SavedList, useSavedLists } from "@/features/cash-flow/saved-lists-store";

/** Returns the saved list that the editor shows, if any. */
export function useCurrentList(): SavedList | undefined {
  const savedListId = useDraft((draft) => draft.savedListId);
  return useSavedLists().find((list) => list.id === savedListId);
}
