import type { Feature } from "@/core/navigation/feature";

import { MoreHubScreen } from "./screens/more-hub-screen";

export const moreHubFeature: Feature = { screens: { MoreHub: MoreHubScreen } };
