import { toPlainPart } from "@/shared/format/plain-part";

import { type ManualPage } from "./manual-page";

const PAYMENTS_PER_YEAR_MISTAKE = {
  title: "The wrong P/YR",
  advice:
    "The number of periods counts payments, not years: 30 years of monthly payments is 360, with P/YR at 12. Enter the rate for a whole year.",
};

const PAYMENT_TIMING_MISTAKE = {
  title: "Begin left on",
  advice:
    "Most loans are paid at the End of each period. Rent and leases are usually paid at the start, which is Begin.",
};

export const TVM_PAGE: ManualPage = {
  summary: "Solve loans and savings",
  steps: [
    "Fill four of **Periods** (N), **Annual rate** (I/YR), **Present value** (PV), **Payment** (PMT) and **Future value** (FV). Enter 0 for an amount that does not apply.",
    "Check **Payments per year** (P/YR), and **Begin** or **End**.",
    "Leave the unknown blank and tap **Solve**.",
    "For a what-if, change one field and solve again. Tap **Amortize** for the schedule.",
  ],
  mistakes: [
    {
      title: "Every amount has the same sign",
      advice:
        "Money you receive is positive and money you pay is negative. A borrower's PV is positive and PMT negative. Use the ± key.",
    },
    PAYMENTS_PER_YEAR_MISTAKE,
    PAYMENT_TIMING_MISTAKE,
  ],
  example: {
    question: [
      "You borrow ",
      toPlainPart(200_000),
      " for 30 years at 6%. What is the monthly payment?",
    ],
    entries: [
      ["N", "30 × 12"],
      ["I/YR", "6%"],
      ["PV", toPlainPart(200_000)],
      ["FV", "0"],
      ["P/YR", "12, End"],
    ],
    answers: [{ label: "PMT", value: { value: -1199.10105031, style: "amount" } }],
    initialInputs: {
      periodCount: 360,
      annualRatePercent: 6,
      presentValue: 200_000,
      payment: null,
      futureValue: 0,
      paymentsPerYear: 12,
      paymentTiming: "end",
    },
  },
};

export const AMORTIZATION_PAGE: ManualPage = {
  summary: "Schedule every payment",
  steps: [
    "Enter the **Loan amount**, the **Annual rate** and the number of **Periods**.",
    "Leave **Payment** blank to have it calculated. Set the **First payment date** to date the rows.",
    "Add **Extra payments** to see the interest and time that they save.",
    "Tap **Solve** to open the schedule, then **Export PDF** or **Export CSV** to share it.",
    "Solve another loan and tap **Compare** to see the difference in total interest.",
  ],
  mistakes: [
    {
      title: "A few cents off the lender's figures",
      advice:
        "Quoin keeps full precision unless you turn on “Round to cents, as lenders bill”. Then every row adds up, and the final payment takes the difference.",
    },
    {
      title: "A negative amount",
      advice: "Unlike in Time value of money, every amount here is positive.",
    },
    PAYMENTS_PER_YEAR_MISTAKE,
    PAYMENT_TIMING_MISTAKE,
  ],
  example: {
    question: [
      "You repay ",
      toPlainPart(10_000),
      " at 12% in 12 monthly payments. What does the loan cost?",
    ],
    entries: [
      ["Loan amount", toPlainPart(10_000)],
      ["Annual rate", "12%"],
      ["Periods", "12"],
      ["Round to cents", "Off"],
    ],
    answers: [
      { label: "Payment", value: { value: 888.48788678, style: "amount" } },
      { label: "Total interest", value: { value: 661.8546414, style: "amount" } },
    ],
    initialInputs: {
      loanAmount: 10_000,
      annualRatePercent: 12,
      periodCount: 12,
      paymentsPerYear: 12,
      paymentTiming: "end",
      payment: null,
      roundingMode: "none",
    },
  },
};

export const CASH_FLOW_PAGE: ManualPage = {
  summary: "Judge an investment",
  steps: [
    "Enter CF0, the amount at the start. An investment is negative.",
    "Tap **Add cash flow** for each later amount. After its ×, enter how many periods it repeats for.",
    "Enter the **Discount rate per period**. IRR does not need one.",
    "Tap **Solve** for NPV and IRR. **Save list** keeps the flows under a name.",
  ],
  mistakes: [
    {
      title: "A positive investment",
      advice: "Without both money paid and money received there is no IRR. Use the ± key on CF0.",
    },
    {
      title: "An annual rate with monthly flows",
      advice: "Rates here are per period. For monthly flows, 12% a year compounded monthly is 1%.",
    },
    {
      title: "A skipped period",
      advice: "A period with no cash flow still counts. Give it a row with an amount of 0.",
    },
    {
      title: "Choosing among several IRRs",
      advice: "Flows that change sign more than once can have several. Decide by NPV or MIRR.",
    },
  ],
  example: {
    question: [
      "You invest ",
      toPlainPart(1000),
      " and get 500 a year for three years. Is it worth it at 10%?",
    ],
    entries: [
      ["CF0", toPlainPart(-1000)],
      ["CF1", "500, count 3"],
      ["Discount rate", "10%"],
    ],
    answers: [
      { label: "NPV", value: { value: 243.42599549, style: "amount" } },
      { label: "IRR", value: { value: 23.37519285, style: "percent" } },
    ],
    initialInputs: {
      initialFlow: -1000,
      rows: [{ amount: 500, count: 3 }],
      discountRatePercent: 10,
    },
  },
};

export const PERCENT_PAGE: ManualPage = {
  summary: "Price goods, compare values",
  steps: [
    "Choose **Margin**, **Markup**, **Change** or **Of total**.",
    "Fill any two fields and leave the third blank.",
    "Tap **Solve**. A margin or a markup also shows the profit and the other ratio.",
  ],
  mistakes: [
    {
      title: "Margin taken for markup",
      advice:
        "Margin is profit as a share of the price, and markup as a share of the cost. A 25% markup is only a 20% margin.",
    },
    {
      title: "Undoing a change with the same percentage",
      advice: "After a fall of 20%, it takes a rise of 25% to get back.",
    },
  ],
  example: {
    question: ["An item costs you 60. What price gives a 40% margin?"],
    entries: [
      ["Cost", "60"],
      ["Margin", "40%"],
    ],
    answers: [{ label: "Price", value: { value: 100, style: "amount" } }],
    initialInputs: { tool: "margin", base: 60, amount: null, percent: 40 },
  },
};

export const RATE_PAGE: ManualPage = {
  summary: "Compare interest rates",
  steps: [
    "Set **Compounding per year**.",
    "Enter the **Nominal rate** or the **Effective rate**, and leave the other blank.",
    "Tap **Solve**. The equivalent rates at other frequencies appear with the answer.",
  ],
  mistakes: [
    {
      title: "Comparing nominal rates",
      advice: "Two rates that compound differently can only be compared as effective rates.",
    },
    {
      title: "A monthly rate as the nominal rate",
      advice: "Both rates are for a whole year. For 2% a month, enter 2 × 12.",
    },
  ],
  example: {
    question: ["A card charges 12% a year, compounded monthly. What does a year really cost?"],
    entries: [
      ["Nominal rate", "12%"],
      ["Compounding", "Monthly"],
    ],
    answers: [{ label: "Effective rate", value: { value: 12.68250301, style: "percent" } }],
    initialInputs: { nominalRatePercent: 12, effectiveRatePercent: null, periodsPerYear: 12 },
  },
};
