import {
  createCustomScaleFormSchema,
  toFormValues,
  type CustomScaleFormValues,
} from "./custom-scale-form";
import type { NamedScale } from "./scale-snapshot";

const schema = createCustomScaleFormSchema(["Site plan"]);

function parseForm(values: Partial<CustomScaleFormValues>) {
  return schema.safeParse({ ...toFormValues(undefined), name: "Detail", ratio: "250", ...values });
}

function listErrors(values: Partial<CustomScaleFormValues>): string[] | undefined {
  return parseForm(values).error?.issues.map(({ path, message }) => `${String(path)}: ${message}`);
}

test("a ratio scale has a trimmed name and its ratio", () => {
  expect(parseForm({ name: " Detail " }).data).toEqual({
    name: "Detail",
    kind: "ratio",
    ratio: 250,
  });
});

test("a unit pair reads fractions and feet-inches", () => {
  const units = { kind: "unitPair", drawUnit: "in", realUnit: "ft" } as const;

  expect(parseForm({ ...units, drawLen: "3/16", realLen: `2'6"` }).data).toEqual({
    name: "Detail",
    ...units,
    drawLen: 0.1875,
    realLen: 2.5,
  });
});

test.each<[Partial<CustomScaleFormValues>, string]>([
  [{ name: "  " }, "name: Enter a name"],
  [{ name: "x".repeat(31) }, "name: Use at most 30 characters"],
  [{ name: " SITE PLAN " }, "name: This name is already in use"],
  [{ ratio: "0" }, "ratio: Enter a value above 0"],
  [{ ratio: "−5" }, "ratio: Enter a value above 0"],
  [{ ratio: "2000000000" }, "ratio: A scale must lie between a million to 1 and 1 to a billion"],
  [{ kind: "unitPair", drawLen: "0", realLen: "1" }, "drawLen: Enter a value above 0"],
  [{ kind: "unitPair", drawLen: "1", realLen: "" }, "realLen: Enter a length"],
])("%j is refused with %s", (values, expected) => {
  expect(listErrors(values)).toEqual([expected]);
});

test("a blank form reports the name and the value together", () => {
  expect(listErrors({ name: "", ratio: "" })).toEqual([
    "name: Enter a name",
    "ratio: Enter a number",
  ]);
});

test.each<NamedScale>([
  { name: "A", kind: "ratio", ratio: 106.382978723404 },
  { name: "B", kind: "unitPair", drawLen: 2.375, drawUnit: "in", realLen: 12.3, realUnit: "ft" },
  { name: "C", kind: "unitPair", drawLen: 0.7, drawUnit: "cm", realLen: 1.1, realUnit: "m" },
])("saving the form of scale $name unchanged keeps its values", (scale) => {
  expect(schema.parse(toFormValues(scale))).toEqual(scale);
});
