interface StepSegment {
  readonly text: string;
  /** Whether `text` is the label of a control or field on the tool's screen. */
  readonly isLabel: boolean;
}

/** Splits a step of the manual at its `**label**` marks. */
export function splitStep(step: string): StepSegment[] {
  return step.split("**").map((text, index) => ({ text, isLabel: index % 2 === 1 }));
}
