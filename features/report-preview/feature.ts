import type { Feature } from "@/core/navigation/feature";

import { ReportPreviewScreen } from "./screens/report-preview-screen";

export const reportPreviewFeature: Feature = { screens: { ReportPreview: ReportPreviewScreen } };
