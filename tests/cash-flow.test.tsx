import { fireEvent, screen } from "@testing-library/react-native";

import { NUMBER_EDITOR } from "@/shared/forms/number-editor";
import { getHistoryEntries } from "@/stores/history-store";

import { openCashFlow, pasteColumn, solveProject } from "./support/cash-flow-actions";
import { restartApp } from "./support/render-app";
import { writeStorageFixture } from "./support/storage-fixtures";
import {
  enterNumber,
  flushUpdates,
  getControl,
  getField,
  getFigure,
  pressKeys,
  tap,
} from "./support/user-actions";

function getRowAmounts(): string[] {
  return screen.getAllByLabelText(/^CF\d+ amount$/).map((field) => field.props.value);
}

function createColumn(rowCount: number): string {
  return Array.from({ length: rowCount + 1 }, (_, index) =>
    index === 0 ? -5000 : 100 + index,
  ).join("\n");
}

async function enterThreeRows() {
  await openCashFlow();
  await enterNumber("CF0 amount", "100 ± Next 1 Next Next 2 Next 3 Next 3");
  await tap("Hide number pad");
}

describe("results", () => {
  test("the other measures follow the form", async () => {
    await solveProject();

    expect(getFigure("Total of all flows")).toHaveTextContent("500.00");
    expect(getFigure("Net future value")).toHaveTextContent("324.00");
    expect(getFigure("MIRR")).toHaveTextContent("18.29%");
    expect(getFigure("Payback")).toHaveTextContent("2.00 periods");
    expect(getFigure("Discounted payback")).toHaveTextContent("2.35 periods");
    expect(getFigure("Profitability index")).toHaveTextContent("1.24");
  });

  test("a reinvestment rate changes the MIRR", async () => {
    await solveProject();

    await enterNumber("Reinvestment rate per period", "0 Solve");

    // 1.5^(1/3) − 1
    expect(getFigure("MIRR")).toHaveTextContent("14.47%");
  });

  test("two IRRs are both shown, without a discount rate", async () => {
    await openCashFlow();

    await enterNumber("CF0 amount", "100 ± Next 230 Next Next 132 ± Solve");

    expect(getFigure("IRR 1 of 2")).toHaveTextContent("10.00%");
    expect(screen.getByText(/^NPV is zero at 10.00% and 20.00%.*NPV and MIRR/)).toBeOnTheScreen();
  });

  test("two IRRs come with the verdict of the NPV", async () => {
    await openCashFlow();

    await tap("Try two IRRs");

    expect(screen.getByText(/At 15% a period, you gain 189.04/)).toBeOnTheScreen();
  });

  test("the chart has a text summary", async () => {
    await solveProject();

    expect(
      screen.getByRole("image", { name: /500.00 at 0%, and zero at 23.38%/ }),
    ).toBeOnTheScreen();
  });

  test("a long list opens its further results from the result card", async () => {
    await openCashFlow();
    await pasteColumn(createColumn(20));

    await tap("Solve these flows", "Chart and more results");

    expect(screen.getByRole("heading", { name: "More results" })).toBeOnTheScreen();
    expect(screen.getByRole("image", { name: /^Chart of NPV/ })).toBeOnTheScreen();
  });

  test("an edit removes the results", async () => {
    await solveProject();

    await enterNumber("CF1 amount", "600");

    expect(getFigure("NPV")).toHaveTextContent("—");
    expect(screen.queryByLabelText("MIRR")).toBeNull();
  });

  test("Export CSV shares the flows with their running NPV", async () => {
    const { device } = await solveProject();

    await tap("Export CSV");

    const [{ text }] = device.files.shareTextFile.mock.calls[0];
    expect(text).toContain('"CF1",1,3,3,500,500,243.4259');
  });
});

describe("invalid input", () => {
  test.each([
    ["a blank CF0", "CF1 amount", "500", "Check CF0"],
    ["no flow after CF0", "CF0 amount", "500", "Add a cash flow"],
    ["a count of 100", "CF0 amount", "5 Next 5 Next 100", "Check CF1"],
    ["a fractional count", "CF0 amount", "5 Next 5 Next 1.5", "Check CF1"],
    ["a rate of −100%", "Discount rate per period", "100 ±", "Check the discount rate"],
  ])("%s is refused and saves no history", async (_description, label, keys, title) => {
    await openCashFlow();

    await enterNumber(label, `${keys} Solve`);

    expect(screen.getByText(title)).toBeOnTheScreen();
    expect(getHistoryEntries()).toEqual([]);
  });

  test("a blank row between amounts is marked, not read as zero", async () => {
    await enterThreeRows();

    await tap("CF2 options", "Insert a row above", "Solve");

    expect(getField("CF2 amount").props.accessibilityHint).toBe("Enter an amount, or 0 for none");
  });

  test("a blank last row is ignored", async () => {
    await solveProject();

    await tap("Add cash flow");
    await pressKeys("Solve");

    expect(getFigure("NPV")).toHaveTextContent("243.43");
  });
});

describe("rows", () => {
  test("each row shows the periods that it covers", async () => {
    await enterThreeRows();

    expect(
      screen.getAllByText(/^Periods? \d/, { hidden: true }).map((text) => text.props.children),
    ).toEqual(["Period 1", "Periods 2–4", "Period 5"]);
  });

  test("a row moves from its options", async () => {
    await enterThreeRows();

    await tap("CF3 options", "Move up");

    expect(getRowAmounts()).toEqual(["−100", "1", "3", "2"]);
  });

  test("a row moves by accessibility action", async () => {
    await enterThreeRows();

    fireEvent(getControl("CF1 options"), "accessibilityAction", {
      nativeEvent: { actionName: "moveDown" },
    });
    await flushUpdates();

    expect(getRowAmounts()).toEqual(["−100", "2", "1", "3"]);
  });

  test("a dragged row moves to the index at which it is dropped", async () => {
    await enterThreeRows();

    fireEvent(getControl("CF1 options"), "longPress");
    fireEvent(getControl("CF1 options"), "reorder", { from: 0, to: 2 });
    await flushUpdates();

    expect(getRowAmounts()).toEqual(["−100", "2", "3", "1"]);
  });

  test("starting a drag closes the number pad", async () => {
    await enterThreeRows();
    await enterNumber("CF2 amount", "7");

    fireEvent(getControl("CF1 options"), "longPress");
    await flushUpdates();

    expect(screen.queryByLabelText("Hide number pad")).not.toBeOnTheScreen();
  });

  test("a row is deleted", async () => {
    await enterThreeRows();

    await tap("CF2 options", "Delete row");

    expect(getRowAmounts()).toEqual(["−100", "1", "3"]);
  });

  test("Undo puts a deleted row back at its index", async () => {
    await enterThreeRows();

    await tap("CF2 options", "Delete row", "Undo");

    expect(getRowAmounts()).toEqual(["−100", "1", "2", "3"]);
  });

  test("a 101st row is refused with the limit", async () => {
    await openCashFlow();
    await pasteColumn(createColumn(100));

    await tap("Add cash flow");

    expect(screen.getByText(/at most 100 rows/)).toBeOnTheScreen();
  });

  test("a list of 100 rows mounts fewer than 60", async () => {
    await openCashFlow();

    await pasteColumn(createColumn(100));

    expect(getRowAmounts().length).toBeLessThan(60);
  });

  test("a key press in an amount renders no other row", async () => {
    await openCashFlow();
    await pasteColumn(createColumn(100));
    await enterNumber("CF2 amount", "7");
    // Every field formats its value when it renders.
    const formatSpy = jest.spyOn(NUMBER_EDITOR, "format");

    await pressKeys("8");

    const renderedValues = new Set(formatSpy.mock.calls.map(([value]) => value));
    formatSpy.mockRestore();
    expect(renderedValues).toEqual(new Set(["78", 1]));
  });

  test("a pasted column becomes CF0 and grouped rows", async () => {
    await openCashFlow();

    await pasteColumn("Amount\n(1,000)\n500\n500\n500");

    expect(getRowAmounts()).toEqual(["−1,000", "500"]);
    expect(getField("CF1 count")).toHaveDisplayValue("3");
  });

  test("a column pasted into a filled list is added to its end", async () => {
    await solveProject();

    await pasteColumn("700\n800");

    expect(getRowAmounts()).toEqual(["−1,000", "500", "700", "800"]);
  });
});

describe("history and restart", () => {
  test("solving twice saves one entry", async () => {
    await solveProject();

    await tap("Solve");

    expect(getHistoryEntries().map((entry) => entry.summary)).toEqual([
      "IRR 23.38% · NPV 243.43 at 10% · 3 periods",
    ]);
  });

  test("an entry reloads its flows and saves nothing", async () => {
    await solveProject();
    await tap("Clear all fields");

    await tap("More", "History", /^Cash flow: /);

    expect(getFigure("NPV")).toHaveTextContent("243.43");
    expect(getHistoryEntries()).toHaveLength(1);
  });

  test("an entry of 100 rows reloads after a restart", async () => {
    await openCashFlow();
    await pasteColumn(createColumn(100));
    await tap("Solve", "Clear all fields");
    await restartApp();

    await tap("More", "History", /^Cash flow: /);

    // −5,000 + 100 × 100 + (1 + 2 + … + 100)
    expect(getFigure("Total of all flows")).toHaveTextContent("10,050.00");
  });

  test("Undo restores the unsaved flows that a reload replaced", async () => {
    await solveProject();
    await enterNumber("CF1 amount", "777");
    await tap("Hide number pad");
    await tap("More", "History", /^Cash flow: /);

    await tap("Undo");

    expect(getField("CF1 amount")).toHaveDisplayValue("777");
  });

  test("the flows and their results survive a restart", async () => {
    await solveProject();

    await restartApp();

    expect(getFigure("NPV")).toHaveTextContent("243.43");
  });

  test("inputs stored in format version 1 open", async () => {
    await openCashFlow({ prepareStorage: () => writeStorageFixture("cash-flow-draft", 1) });

    expect(getFigure("NPV")).toHaveTextContent("243.43");
  });
});
