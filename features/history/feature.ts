import type { Feature } from "@/core/navigation/feature";

import { HistoryScreen } from "./screens/history-screen";

export const historyFeature: Feature = { screens: { History: HistoryScreen } };
