import type { Feature } from "@/core/navigation/feature";

import { MemoryScreen } from "./screens/memory-screen";

export const memoryFeature: Feature = { screens: { Memory: MemoryScreen } };
