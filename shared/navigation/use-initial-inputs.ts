import { useNavigation, useRoute, type NavigationProp } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";
import type { z } from "zod";

import { showErrorToast } from "@/core/feedback/toast";
import type { ToolParams } from "@/core/navigation/routes";

/** Calls `onLoad` once for each `initialInputs` that the route receives and `schema` accepts. */
export function useInitialInputs<Inputs>(
  schema: z.ZodType<Inputs>,
  onLoad: (inputs: Inputs) => void,
): void {
  const navigation = useNavigation<NavigationProp<Record<string, ToolParams>>>();
  const initialInputs = (useRoute().params as ToolParams)?.initialInputs;

  const loadInputs = useEffectEvent((unvalidatedInputs: unknown) => {
    const parsed = schema.safeParse(unvalidatedInputs);
    if (parsed.success) onLoad(parsed.data);
    else showErrorToast("This calculation could not be opened. Your inputs are unchanged.");
    navigation.setParams({ initialInputs: undefined });
  });

  useEffect(() => {
    if (initialInputs !== undefined) loadInputs(initialInputs);
  }, [initialInputs]);
}
