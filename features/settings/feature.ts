import type { Feature } from "@/core/navigation/feature";

import { SettingsScreen } from "./screens/settings-screen";

export const settingsFeature: Feature = { screens: { Settings: SettingsScreen } };
