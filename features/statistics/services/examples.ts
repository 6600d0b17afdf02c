import type { DataRow, DataSetKind } from "./data-point";

interface Example {
  readonly kind: DataSetKind;
  readonly name: string;
  readonly points: DataRow[];
}

/** What "Try an example" loads into the empty editor. */
export const EXAMPLES: Readonly<Record<DataSetKind, Example>> = {
  one: {
    kind: "one",
    name: "Test scores",
    points: [72, 85, 91, 64, 78, 88, 75, 82, 69, 95, 80, 77].map((x) => ({ x })),
  },
  two: {
    kind: "two",
    name: "Ad spend and sales",
    points: [12, 19, 21, 31, 33, 43, 44, 55].map((y, index) => ({ x: index + 1, y })),
  },
};
