import { getLocales } from "expo-localization";
import { z } from "zod";
import { useShallow } from "zustand/react/shallow";

import {
  DECIMALS_OPTIONS,
  EVALUATION_MODES,
  type NumberFormat,
  SEPARATORS,
  THEME_PREFERENCES,
} from "@/config/settings-types";
import { createPersistedValue } from "@/core/storage/persisted-value";

const settingsSchema = z.object({
  decimals: z.literal(DECIMALS_OPTIONS),
  separator: z.enum(SEPARATORS),
  evalMode: z.enum(EVALUATION_MODES),
  theme: z.enum(THEME_PREFERENCES),
  keySound: z.boolean(),
  vibration: z.boolean(),
  firstRunDone: z.boolean(),
});

export type Settings = Readonly<z.infer<typeof settingsSchema>>;

const settings = createPersistedValue<Settings>({
  name: "settings",
  label: "Settings",
  version: 1,
  schema: settingsSchema,
  getDefault: () => ({
    decimals: 2,
    separator: getLocales()[0].decimalSeparator === "," ? "comma" : "period",
    evalMode: "CHN",
    theme: "system",
    keySound: false,
    vibration: false,
    firstRunDone: false,
  }),
});

export const settingsCollection = settings.collection;
export const getSettings = settings.getValue;

export function useSetting<Key extends keyof Settings>(key: Key): Settings[Key] {
  return settings.useStore(({ value }) => value[key]);
}

/** The result keeps its identity until the decimals or the separator change. */
export function useNumberFormat(): NumberFormat {
  return settings.useStore(
    useShallow(({ value }) => ({ decimals: value.decimals, separator: value.separator })),
  );
}

export function updateSettings(changes: Partial<Settings>): void {
  settings.setValue((previous) => ({ ...previous, ...changes }));
}
