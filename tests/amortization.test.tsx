import { act, fireEvent, screen } from "@testing-library/react-native";
import { getStringAsync } from "expo-clipboard";
import { Platform } from "react-native";

import { openTool } from "@/shared/navigation/open-screen";
import { getHistoryEntries, loadHistoryInputs } from "@/stores/history-store";

import { renderApp, restartApp } from "./support/render-app";
import { writeStorageFixture } from "./support/storage-fixtures";
import {
  enterNumber,
  flushUpdates,
  getControl,
  getField,
  getFigure,
  tap,
} from "./support/user-actions";

const ROUNDING_SWITCH = "Round to cents, as lenders bill";

async function openAmortization(options = {}) {
  const app = await renderApp(options);
  await tap("Finance", "Amortization");
  return app;
}

async function solveLoan(keys: string): Promise<void> {
  await enterNumber("Loan amount", `${keys} Solve`);
}

async function openMortgageSchedule(): Promise<void> {
  await openAmortization();
  await tap("Try a mortgage");
}

async function pickFirstPaymentDate(date: Date): Promise<void> {
  await tap("First payment date");
  fireEvent(screen.UNSAFE_getByType("DateTimePicker" as never), "valueChange", {}, date);
  await flushUpdates();
  if (Platform.OS === "ios") await tap("Use this date");
}

function getRowLabels(): string[] {
  return screen.getAllByLabelText(/^(Period|Year) \d/).map((row) => row.props.accessibilityLabel);
}

describe("schedule", () => {
  test("1,200 periods mount fewer than 60 rows", async () => {
    await openAmortization();

    await solveLoan("10000 Next 5 Next 1200");

    expect(getRowLabels().length).toBeLessThan(60);
  });

  test("more than 1,200 periods get a message beside the field", async () => {
    await openAmortization();

    await solveLoan("10000 Next 5 Next 1201");

    expect(screen.getByText("A schedule holds at most 1200 periods")).toBeOnTheScreen();
  });

  test("a failed Solve saves nothing", async () => {
    await openAmortization();

    await solveLoan("10000");

    expect(screen.getByText("Check the annual rate")).toBeOnTheScreen();
    expect(getHistoryEntries()).toEqual([]);
  });

  test("a payment below the interest is shown with that fact", async () => {
    await openAmortization();

    await solveLoan("200000 Next 6 Next 12 Next 900");

    expect(screen.getByText(/does not cover the interest of 1,000\.00/)).toBeOnTheScreen();
  });

  test("editing a field removes the result", async () => {
    await openMortgageSchedule();
    await tap("Edit the loan");

    await enterNumber("Annual rate", "7");

    expect(getFigure("Payment")).toHaveTextContent("—");
  });

  test("the by-year view sums each year", async () => {
    await openMortgageSchedule();

    await tap("By year");

    expect(getRowLabels()).toContain(
      "Year 1: payment 14,389.21, interest 11,933.19, principal 2,456.02, balance 197,543.98",
    );
  });

  test("a long press on an amount copies it", async () => {
    await openMortgageSchedule();

    fireEvent(screen.getByText("199,800.90"), "longPress");
    await flushUpdates();
    await tap("Copy");

    expect(await getStringAsync()).toMatch(/^199,?800\.90$/);
  });
});

describe("dates", () => {
  test("rows take their dates from the first payment", async () => {
    await openAmortization();
    await pickFirstPaymentDate(new Date(2027, 0, 31));

    await solveLoan("900 Next 0 Next 3");

    const dates = screen.getAllByText(/’27$/).map((date) => date.props.children);
    expect(dates).toEqual(["Jan 31, ’27", "Feb 28, ’27", "Mar 31, ’27"]);
  });

  test("removing the date removes it from the rows", async () => {
    await openAmortization();
    await pickFirstPaymentDate(new Date(2027, 0, 31));

    await tap("Remove the date");
    await solveLoan("900 Next 0 Next 3");

    expect(getRowLabels()[0]).toMatch(/^Period 1: /);
  });
});

describe("rounding", () => {
  test("full precision is the default", async () => {
    await openMortgageSchedule();

    expect(getFigure("Total interest")).toHaveTextContent("231,676.38");
  });

  test("the switch on the schedule rounds to cents", async () => {
    await openMortgageSchedule();

    await tap("Full precision", ROUNDING_SWITCH, "Close");

    expect(getFigure("Total interest")).toHaveTextContent("231,677.04");
    expect(getControl("Rounded to cents")).toBeOnTheScreen();
  });

  test("the switch survives clearing the form and a restart", async () => {
    await openAmortization();

    await tap(ROUNDING_SWITCH, "Clear all fields");
    await restartApp();

    expect(getControl(ROUNDING_SWITCH)).toBeChecked();
  });
});

describe("extra payments", () => {
  test("200 extra a month shows the interest and time saved", async () => {
    await openMortgageSchedule();
    await tap("Pay extra");

    await enterNumber("Extra each payment", "200 Done");

    expect(screen.getByText(/save 79,800\.51 .* 9 years sooner.* 252 of 360/)).toBeOnTheScreen();
  });

  test("a one-off extra joins its payment", async () => {
    await openMortgageSchedule();
    await tap("Pay extra", "Add one-off");

    await enterNumber("Amount", "5000 Next 2 Done");

    expect(getRowLabels()[1]).toMatch(/^Period 2: payment 6,199\.10/);
  });

  test("closing with an incomplete one-off keeps the amount and shows the error", async () => {
    await openMortgageSchedule();
    await tap("Pay extra", "Add one-off");
    await enterNumber("Amount", "5000");

    await tap("Close");

    expect(getField("Amount")).toHaveDisplayValue("5,000");
    expect(screen.getByText("Enter a number")).toBeOnTheScreen();
  });

  test("closing with a blank one-off changes nothing", async () => {
    await openMortgageSchedule();

    await tap("Pay extra", "Add one-off", "Close");

    expect(getControl("Pay extra")).toBeOnTheScreen();
    expect(getHistoryEntries()).toHaveLength(1);
  });
});

describe("comparison", () => {
  async function solveTwoMortgages(): Promise<void> {
    await openMortgageSchedule();
    await tap("Edit the loan");
    await enterNumber("Periods", "180 Solve");
  }

  test("an earlier loan shows its difference in interest", async () => {
    await solveTwoMortgages();

    await tap("Compare");

    expect(screen.getByText("127,887.92 more interest")).toBeOnTheScreen();
  });

  test("choosing an earlier loan opens its schedule and saves nothing", async () => {
    await solveTwoMortgages();

    await tap("Compare", "360 payments of 1,199.10");

    expect(getFigure("Total interest")).toHaveTextContent("231,676.38");
    expect(getHistoryEntries()).toHaveLength(2);
  });

  test("with one loan it leads to the form", async () => {
    await openMortgageSchedule();

    await tap("Compare", "Try other terms");

    expect(getField("Loan amount")).toHaveDisplayValue("200,000");
  });
});

describe("history and storage", () => {
  test("solving the same inputs twice saves one entry", async () => {
    await openMortgageSchedule();

    await tap("Edit the loan", "Solve");

    expect(getHistoryEntries().map((entry) => entry.summary)).toEqual([
      "360 payments of 1,199.10 · 200,000 at 6%",
    ]);
  });

  test("an entry reloads its inputs without saving again", async () => {
    await openMortgageSchedule();
    await tap("Pay extra");
    await enterNumber("Extra each payment", "200 Done");
    await tap("Edit the loan", "Clear all fields");
    await restartApp();

    await act(async () => openTool("amort", await loadHistoryInputs(getHistoryEntries()[0])));

    expect(getField("Loan amount")).toHaveDisplayValue("200,000");
    expect(screen.getByText("200,000 · 6% · 252 payments")).toBeOnTheScreen();
    expect(getHistoryEntries()).toHaveLength(2);
  });

  test("showing the schedule after a change of options saves the new loan", async () => {
    await openMortgageSchedule();

    await tap("Edit the loan", "Begin", "Show schedule");

    expect(getHistoryEntries()[0].summary).toBe("360 payments of 1,193.14 · 200,000 at 6%");
  });

  test("showing the schedule of a reloaded entry saves nothing", async () => {
    await openMortgageSchedule();
    await restartApp();
    await act(async () => openTool("amort", await loadHistoryInputs(getHistoryEntries()[0])));

    await tap("Show schedule");

    expect(getHistoryEntries()).toHaveLength(1);
  });

  test("Undo restores unsolvable inputs that a reload replaced", async () => {
    await openMortgageSchedule();
    await tap("Edit the loan");
    await solveLoan("75000 Next 5 Next 1201");
    await act(async () => openTool("amort", await loadHistoryInputs(getHistoryEntries()[0])));

    await tap("Undo");

    expect(getField("Loan amount")).toHaveDisplayValue("75,000");
  });

  test("the version 1 draft opens", async () => {
    await openAmortization({ prepareStorage: () => writeStorageFixture("amortization-draft", 1) });

    await tap("Show schedule");

    expect(getRowLabels()[1]).toMatch(/^Period 2, February 28, 2027: payment 6,279\.61/);
  });
});

describe("Amortize in time value of money", () => {
  async function amortizeTvm(keys: string): Promise<void> {
    await renderApp();
    await tap("Finance", "Time value of money");
    await enterNumber("Periods", keys);
    await tap("Hide number pad", "Amortize");
  }

  test("the loan and its balloon fill the form", async () => {
    await amortizeTvm("360 Next 6 Next 200000 Next Next 50000 ±");

    expect(getField("Loan amount")).toHaveDisplayValue("200,000");
    expect(getField("Balloon")).toHaveDisplayValue("50,000");
    expect(getFigure("Payment, monthly")).toHaveTextContent("1,149.33");
  });

  test("N solved from a payment rounded to the cent gives 360 rows", async () => {
    await amortizeTvm("Next 6 Next 200000 Next 1199.1 ± Next 0");

    expect(screen.getByText("200,000 · 6% · 360 payments")).toBeOnTheScreen();
  });

  test("a savings plan is explained", async () => {
    await amortizeTvm("120 Next 5 Next 0 Next 100 ±");

    expect(screen.getByText(/savings plan, not a loan/)).toBeOnTheScreen();
  });
});
