import type { StyledNumber, TextPart } from "@/config/number-styles";

export interface WorkedExample {
  readonly question: readonly TextPart[];
  /** What to enter, as a label and a value. */
  readonly entries: readonly (readonly [label: string, ...value: TextPart[]])[];
  readonly answers: readonly { readonly label: string; readonly value: StyledNumber }[];
  /** The tool's route validates these. */
  readonly initialInputs: unknown;
}

export interface ManualPage {
  readonly summary: string;
  /** A label of the tool's screen is written `**Solve**`. */
  readonly steps: readonly string[];
  readonly mistakes: readonly { readonly title: string; readonly advice: string }[];
  readonly example: WorkedExample;
}
