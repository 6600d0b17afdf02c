import type { HistoryEntry } from "@/stores/history-store";

import { describeInterestDifference, listEarlierLoans, type LoanSummary } from "./compare-loans";

function createLoan(totalInterest: number): LoanSummary {
  return { summaryParts: ["Loan"], totalInterest };
}

function createEntry(totalInterest: number, tool: HistoryEntry["tool"] = "amort"): HistoryEntry {
  return {
    id: `${tool}-${totalInterest}`,
    tool,
    inputs: {},
    result: { totalInterest },
    summary: "Loan",
    summaryParts: ["Loan"],
    createdAt: "2027-01-15T12:00:00.000Z",
  };
}

function listEarlierInterests(entries: HistoryEntry[]): number[] {
  return listEarlierLoans(entries, createLoan(100)).map((loan) => loan.totalInterest);
}

describe("listEarlierLoans", () => {
  test("omits the current loan", () => {
    expect(listEarlierInterests([createEntry(100), createEntry(200)])).toEqual([200]);
  });

  test("lists a repeated loan once", () => {
    expect(listEarlierInterests([createEntry(200), createEntry(200)])).toEqual([200]);
  });

  test("omits the entries of other tools", () => {
    expect(listEarlierInterests([createEntry(200, "tvm")])).toEqual([]);
  });

  test("stops at 5 loans", () => {
    const entries = [1, 2, 3, 4, 5, 6].map((totalInterest) => createEntry(totalInterest));

    expect(listEarlierInterests(entries)).toEqual([1, 2, 3, 4, 5]);
  });
});

test.each([
  [130, [{ value: 30, style: "amount" }, " more interest"]],
  [70, [{ value: 30, style: "amount" }, " less interest"]],
  [100.001, ["The same interest"]],
])("describeInterestDifference sets %d against 100", (totalInterest, expected) => {
  expect(describeInterestDifference(createLoan(totalInterest), createLoan(100))).toEqual(expected);
});
