import type { Formula } from "./formula";

const FLOWS = { "CF_{t}": "Cash flow in period t", N: "The last period" };
const DISCOUNT_RATE = { r: "Discount rate per period" };
const NET_PRESENT_VALUE = { NPV: "Net present value" };

export const CASH_FLOW_FORMULAS: readonly Formula[] = [
  {
    title: "Net present value",
    lines: ["NPV = sum{t = 0}{N} frac{CF_{t}}{(1 + r)^{t}}"],
    symbols: { ...NET_PRESENT_VALUE, ...FLOWS, ...DISCOUNT_RATE },
    note: "The first flow is not discounted. At a rate of zero, NPV is the total of all flows.",
  },
  {
    title: "Internal rate of return",
    lines: ["0 = sum{t = 0}{N} frac{CF_{t}}{(1 + IRR)^{t}}"],
    symbols: { IRR: "A rate per period at which NPV is zero", ...FLOWS },
    note: "Flows that change sign more than once can have several IRRs, or none. Quoin shows them all.",
  },
  {
    title: "Net future value",
    lines: ["NFV = NPV × (1 + r)^{N}"],
    symbols: { NFV: "Net future value", ...NET_PRESENT_VALUE, ...DISCOUNT_RATE, N: FLOWS.N },
  },
  {
    title: "Modified internal rate of return",
    lines: ["MIRR = (frac{FV}{PV})^{frac{1}{N}} − 1"],
    symbols: {
      MIRR: "Modified rate of return per period",
      FV: "The inflows, compounded to period N at the reinvestment rate",
      PV: "The outflows as positive amounts, discounted to period 0 at the discount rate",
      N: FLOWS.N,
    },
  },
  {
    title: "Payback",
    lines: ["Payback = k + frac{abs{S_{k}}}{CF_{k + 1}}"],
    symbols: {
      k: "The last period with a running total below zero",
      "S_{k}": "The running total after period k",
      "CF_{k + 1}": "Cash flow in the next period",
    },
    note: "Discounted payback is the same, using each flow's present value.",
  },
  {
    title: "Profitability index",
    lines: ["PI = frac{NPV − CF_{0}}{−CF_{0}}"],
    symbols: {
      PI: "Present value returned for each unit invested",
      ...NET_PRESENT_VALUE,
      "CF_{0}": "The initial investment, a negative amount",
    },
  },
];
