import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import { IBMPlexMono_400Regular } from "@expo-google-fonts/ibm-plex-mono/400Regular";
import { IBMPlexMono_500Medium } from "@expo-google-fonts/ibm-plex-mono/500Medium";
import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_500Medium } from "@expo-google-fonts/inter/500Medium";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { Inter_700Bold } from "@expo-google-fonts/inter/700Bold";
import { loadAsync } from "expo-font";
import { useEffect, useState } from "react";
import { AppState } from "react-native";

import { loadCollections } from "@/core/storage/load-collections";
import { flushWrites } from "@/core/storage/write-queue";

import { COLLECTIONS } from "./features";

const FONTS = {
  Inter_400Regular,
  Inter_500Medium,
  Inter_600SemiBold,
  Inter_700Bold,
  IBMPlexMono_400Regular,
  IBMPlexMono_500Medium,
  ...MaterialCommunityIcons.font,
};

/** Loads fonts and stores, and returns true when the first screen can render. */
export function useStartup(): boolean {
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    // If a font fails to load, the app still opens, in the system's font.
    void Promise.allSettled([loadAsync(FONTS), loadCollections(COLLECTIONS)]).then(() =>
      setIsReady(true),
    );

    // The system may end a background app without notice, so delayed writes go out on leaving.
    const subscription = AppState.addEventListener("change", (state) => {
      if (state !== "active") void flushWrites();
    });
    return () => subscription.remove();
  }, []);

  return isReady;
}
