import { useRef, useState } from "react";

import { showErrorToast } from "@/core/feedback/toast";

interface FileShare {
  readonly isSharing: boolean;
  /** Runs `shareFile` unless a share is in progress. A failure shows `failureMessage`. */
  readonly startShare: (shareFile: () => Promise<void>) => Promise<void>;
}

/** Lets the progress indicator render before the file's generation occupies the thread. */
function waitForRender(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

export function useFileShare(failureMessage: string): FileShare {
  const [isSharing, setIsSharing] = useState(false);
  // The second tap of a double tap can arrive before the state has rendered.
  const isInProgress = useRef(false);

  async function startShare(shareFile: () => Promise<void>): Promise<void> {
    if (isInProgress.current) return;
    isInProgress.current = true;
    setIsSharing(true);
    try {
      await waitForRender();
      await shareFile();
    } catch {
      showErrorToast(failureMessage);
    } finally {
      isInProgress.current = false;
      setIsSharing(false);
    }
  }

  return { isSharing, startShare };
}
