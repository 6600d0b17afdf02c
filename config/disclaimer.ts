export const DISCLAIMER =
  "Results are informational only and are not professional advice. Verify them before you act.";
