import { create } from "zustand";

import type { Report } from "./report";

/** What the preview screen shows. A report has functions, so it cannot be a route parameter. */
export const usePreviewedReport = create<{ readonly report: Report | null }>(() => ({
  report: null,
}));
