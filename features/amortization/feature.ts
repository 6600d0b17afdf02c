import type { Feature } from "@/core/navigation/feature";

import { LoanScreen } from "./screens/loan-screen";
import { ScheduleScreen } from "./screens/schedule-screen";
import { loanDraft } from "./store";

export const amortizationFeature: Feature = {
  screens: { Amortization: LoanScreen, AmortizationSchedule: ScheduleScreen },
  collections: [loanDraft.collection],
};
