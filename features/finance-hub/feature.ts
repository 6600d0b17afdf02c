import type { Feature } from "@/core/navigation/feature";

import { FinanceHubScreen } from "./screens/finance-hub-screen";

export const financeHubFeature: Feature = { screens: { FinanceHub: FinanceHubScreen } };
