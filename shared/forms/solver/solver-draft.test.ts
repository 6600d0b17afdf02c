import { editField, editOptions, getAnsweredField, type SolverDraft } from "./solver-draft";

const SOLVED_DRAFT: SolverDraft<"cost" | "price" | "margin", { isRounded: boolean }> = {
  fields: { cost: "60", price: "90", margin: 100 / 3 },
  options: { isRounded: false },
  solvedField: "margin",
};

test("editing an input blanks the answer", () => {
  expect(editField(SOLVED_DRAFT, "cost", "6").fields.margin).toBe("");
});

test("editing an option blanks the answer", () => {
  expect(editOptions(SOLVED_DRAFT, { isRounded: true }).fields.margin).toBe("");
});

test("clearing an input keeps the answer at full precision", () => {
  expect(editField(SOLVED_DRAFT, "cost", "").fields.margin).toBe(100 / 3);
});

test("an answer is not current while another field is blank", () => {
  expect(getAnsweredField(editField(SOLVED_DRAFT, "cost", ""))).toBeNull();
});

test("clearing an input and typing it again blanks the answer", () => {
  const clearedDraft = editField(SOLVED_DRAFT, "cost", "");

  expect(editField(clearedDraft, "cost", "7").fields.margin).toBe("");
});

test("editing the answer makes it an input", () => {
  expect(editField(SOLVED_DRAFT, "margin", "40").solvedField).toBeNull();
});
