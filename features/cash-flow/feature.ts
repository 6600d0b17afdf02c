import type { Feature } from "@/core/navigation/feature";

import { draftCollection } from "./draft-store";
import { savedListsCollection } from "./saved-lists-store";
import { CashFlowScreen } from "./screens/cash-flow-screen";

export const cashFlowFeature: Feature = {
  screens: { CashFlow: CashFlowScreen },
  collections: [draftCollection, savedListsCollection],
};
