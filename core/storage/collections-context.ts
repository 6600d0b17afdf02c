import { createContext } from "react";

import type { PersistedCollection } from "./persisted-collection";

/** Every stored kind. `app/` provides it, so that backup needs no import of a feature. */
export const CollectionsContext = createContext<readonly PersistedCollection[]>([]);
