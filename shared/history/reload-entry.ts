import { Keyboard } from "react-native";

import { showErrorToast } from "@/core/feedback/toast";
import { openTool } from "@/shared/navigation/open-screen";
import { type HistoryEntry, loadHistoryInputs } from "@/stores/history-store";

/** Opens the entry's tool with its inputs. Nothing is saved until the user solves again. */
export async function reloadEntry(entry: HistoryEntry): Promise<void> {
  Keyboard.dismiss();
  try {
    openTool(entry.tool, await loadHistoryInputs(entry));
  } catch {
    showErrorToast("The inputs of this calculation could not be read.");
  }
}
