import { scaleInputsSchema, type ScaleSnapshot } from "@/features/scales/validators";
import type { HistoryEntry } from "@/stores/history-store";

import { isSameScale } from "./scale-snapshot";
import { describeCalculation, type CalculationDescription } from "./summarize-calculation";

const MAX_MEASUREMENT_COUNT = 10;

interface Measurement extends CalculationDescription {
  readonly entryId: string;
}

/** Returns the first lengths and areas in `entries` that were measured at `scale`. */
export function listRecentMeasurements(
  entries: readonly HistoryEntry[],
  scale: ScaleSnapshot,
): Measurement[] {
  const measurements: Measurement[] = [];
  for (const entry of entries) {
    const inputs = entry.tool === "scale" && scaleInputsSchema.safeParse(entry.inputs).data;
    if (!inputs || inputs.mode === "find" || !isSameScale(inputs.scale, scale)) continue;

    const description = describeCalculation(inputs);
    if (description !== null) measurements.push({ ...description, entryId: entry.id });
    if (measurements.length === MAX_MEASUREMENT_COUNT) break;
  }
  return measurements;
}
