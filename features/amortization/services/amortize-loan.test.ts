import { LIGHT_COLORS } from "@/config/design-tokens";
import { formatTextParts } from "@/shared/format/format-number";

import {
  type Amortization,
  type AmortizationFailure,
  amortizeLoan,
  type LoanInputs,
} from "./amortize-loan";
import { buildAmortizationReport } from "./build-amortization-report";
import { describeSavings, listScheduleNotes } from "./describe-amortization";
import { getPaymentSplit, renderPaymentSplitChart } from "./payment-split-chart";

const FORMAT = { decimals: 2, separator: "period" } as const;
const MORTGAGE: LoanInputs = {
  loanAmount: 200_000,
  annualRatePercent: 6,
  periodCount: 360,
  paymentsPerYear: 12,
  paymentTiming: "end",
  payment: null,
  roundingMode: "none",
};

function amortizeMortgage(changes: Partial<LoanInputs> = {}): Amortization {
  return amortizeLoan({ ...MORTGAGE, ...changes }) as Amortization;
}

test("200 extra a month ends the mortgage after 252 payments", () => {
  expect(amortizeMortgage({ extraPayment: 200 }).schedule.rows).toHaveLength(252);
});

test("200 extra a month saves 79,800.51 and nine years", () => {
  const { savings } = amortizeMortgage({ extraPayment: 200 });

  expect(formatTextParts(describeSavings(savings!, 12), FORMAT)).toBe(
    "Extra payments save 79,800.51 of interest and end the loan 9 years sooner.",
  );
});

test.each<[Partial<LoanInputs>, string]>([
  [{ periodCount: 1201 }, "at most 1,200 payments, and this loan has 1,201"],
  [{ periodCount: 1e14 }, "at most 1,200 payments"],
  [{ periodCount: 1200, paymentTiming: "begin", balloon: 1 }, "this loan has 1,201"],
  [{ annualRatePercent: -1200 }, "above −100% a period"],
  [{ balloon: 2_000_000 }, "The balloon is more than the loan"],
  [{ annualRatePercent: 1e6, payment: 1 }, "too large"],
  [{ annualRatePercent: 1e6, payment: 1, roundingMode: "cents" }, "too large"],
  [{ annualRatePercent: 1e9, compounding: "continuous", payment: 1 }, "too large"],
])("%j is refused with its cause", (changes, expected) => {
  const { cause } = amortizeLoan({ ...MORTGAGE, ...changes }) as AmortizationFailure;

  expect(formatTextParts(cause, FORMAT)).toContain(expected);
});

describe("notes", () => {
  function listNoteTexts(changes: Partial<LoanInputs>): string[] {
    const notes = listScheduleNotes(amortizeMortgage(changes));
    return notes.map((note) => formatTextParts(note.parts, FORMAT));
  }

  test("a level loan has none", () => {
    expect(listNoteTexts({})).toEqual([]);
  });

  test.each<[Partial<LoanInputs>, string]>([
    [{ roundingMode: "cents" }, "The final payment is 1,200.14."],
    [{ payment: 2000 }, "repays the loan after 139 of 360 payments"],
    [{ payment: 900 }, "does not cover the interest of 1,000.00"],
    [{ payment: 1000 }, "A large final payment of 201,000.00"],
    [{ balloon: 200_000 }, "with the balloon, is 201,000.00"],
    [{ balloon: 200_000, payment: 1000 }, "with the balloon, is 201,000.00"],
    [{ balloon: 50_000, payment: 1199.1 }, "does not leave a balloon of 50,000.00"],
    [{ balloon: 50_000, payment: 2000 }, "does not leave a balloon of 50,000.00"],
    [{ balloon: 5000, payment: 1199.1, periodCount: 60 }, "A large final payment of 187,307.89"],
    [{ paymentTiming: "begin" }, "so it has no interest"],
    [{ oneOffPayments: [{ period: 400, amount: 1 }] }, "at payment 400 is not used"],
    [{ paymentsPerYear: 5, firstPaymentDate: "2027-01-15" }, "No dates are shown"],
  ])("%j is explained", (changes, expected) => {
    expect(listNoteTexts(changes)).toContainEqual(expect.stringContaining(expected));
  });
});

describe("by year", () => {
  test("dated payments are grouped by calendar year", () => {
    const { yearRows } = amortizeMortgage({ periodCount: 16, firstPaymentDate: "2027-10-01" });

    expect(yearRows.map((row) => [row.year, row.paymentCount])).toEqual([
      [2027, 3],
      [2028, 12],
      [2029, 1],
    ]);
  });

  test("the first loan year sums twelve payments", () => {
    // 200,000 × 1.005¹² − 1,199.10105 × (1.005¹² − 1) / 0.005 = 197,543.98
    expect(amortizeMortgage().yearRows[0]).toEqual({
      year: 1,
      paymentCount: 12,
      payment: expect.closeTo(14_389.21, 2),
      interest: expect.closeTo(11_933.19, 2),
      principal: expect.closeTo(2456.02, 2),
      balance: expect.closeTo(197_543.98, 2),
    });
  });
});

describe("chart", () => {
  test.each([
    [12, 12],
    [360, 30],
    [1200, 50],
  ])("%d payments give %d bars", (periodCount, expected) => {
    expect(getPaymentSplit(amortizeMortgage({ periodCount })).bars).toHaveLength(expected);
  });

  test("the summary gives the share of interest at both ends", () => {
    expect(getPaymentSplit(amortizeMortgage()).summary).toContain(
      "83% of the first payments and 3%",
    );
  });

  test.each<Partial<LoanInputs>>([{ payment: 0 }, { annualRatePercent: -1 }, { periodCount: 1 }])(
    "%j draws only finite, non-negative coordinates",
    (changes) => {
      const options = { width: 300, height: 100, colors: LIGHT_COLORS, numberFormat: FORMAT };
      const svg = renderPaymentSplitChart(getPaymentSplit(amortizeMortgage(changes)), options);

      expect(svg).not.toMatch(/NaN|Infinity|="-/);
    },
  );
});

describe("report", () => {
  test.each([
    [null, "No. Payment Interest Principal Balance"],
    ["2027-01-15", "No. Date Payment Interest Principal Balance"],
  ])("a first payment date of %p gives the columns %s", (firstPaymentDate, expected) => {
    const { table } = buildAmortizationReport(amortizeMortgage({ firstPaymentDate }), "payment");

    expect(table?.columns.map((column) => column.header).join(" ")).toBe(expected);
  });

  test.each([
    ["none", /^Full precision/],
    ["cents", /^Rounded to cents/],
  ] as const)("rounding mode %s is stated", (roundingMode, expected) => {
    const { notes } = buildAmortizationReport(amortizeMortgage({ roundingMode }), "payment");

    expect(notes).toContainEqual(expect.stringMatching(expected));
  });
});
