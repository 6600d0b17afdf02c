import { fireEvent, screen } from "@testing-library/react-native";
import { SvgXml } from "react-native-svg";

import { getHistoryEntries } from "@/stores/history-store";

import { restartApp } from "./support/render-app";
import { readPointPositions } from "./support/scatter-geometry";
import { createLineTable, enterPairs, importTable, openStats } from "./support/statistics-actions";
import {
  enterNumber,
  enterText,
  getControl,
  getField,
  getFigure,
  layOutCharts,
  tap,
} from "./support/user-actions";

const CHART_WIDTH = 358;

async function drawChart(): Promise<string> {
  await layOutCharts(CHART_WIDTH);
  return screen.UNSAFE_getByType(SvgXml).props.xml;
}

test("one variable with frequencies gives the weighted summary", async () => {
  await openStats();
  await tap("Frequencies");
  await enterNumber("x, row 1", "2 Next 3 Next 6 Done");

  await tap("Results");

  expect(getFigure("Mean · 4 values")).toHaveTextContent("3.00");
  expect(getFigure("Sample SD s")).toHaveTextContent("2.00");
  expect(getFigure("Sum of squares Σx²")).toHaveTextContent("48.00");
});

test("two variables give the summary of y too", async () => {
  await openStats();
  await importTable("1\t2\n2\t4\n3\t9");

  await tap("Results");

  expect(getFigure("Median of y")).toHaveTextContent("4.00");
  expect(getFigure("Sum of products Σxy")).toHaveTextContent("37.00");
});

test("an empty set has no results to ask for", async () => {
  await openStats();

  expect(getControl("Results")).toBeDisabled();
});

test("equal x values show a dash and the reason", async () => {
  await openStats();
  await importTable("0.1\t1\n0.1\t2\n0.1\t3");

  await tap("Results");

  expect(getFigure("Slope a")).toHaveTextContent("—");
  expect(screen.getByText("All x values are equal, so no line fits them.")).toBeOnTheScreen();
});

describe("forecasts", () => {
  async function openPlot(table = "1\t2\n2\t4\n3\t6"): Promise<void> {
    await openStats();
    await importTable(table);
    await tap("Plot");
  }

  test("run in both directions", async () => {
    await openPlot();

    await enterNumber("If x is", "9");
    await enterNumber("If y is", "5");

    expect(getFigure("y is about")).toHaveTextContent("18.00");
    expect(getFigure("x is about")).toHaveTextContent("2.50");
  });

  test("are marked on the plot", async () => {
    await openPlot();
    expect(await drawChart()).not.toContain("<circle");

    await enterNumber("If x is", "9");

    expect(await drawChart()).toContain("<circle");
  });

  test("give no x for constant y", async () => {
    await openPlot("1\t5\n2\t5");

    await enterNumber("If y is", "5");

    expect(getFigure("x is about")).toHaveTextContent("—");
    expect(screen.getByText("The line is horizontal, so a y value gives no x.")).toBeOnTheScreen();
  });
});

test("a tap on a point shows its values", async () => {
  await openStats();
  await importTable("1\t2\n2\t7.5\n3\t6");
  await tap("Plot");
  const { x, y } = readPointPositions(await drawChart())[1];
  const touchArea = screen.getByTestId("chart-touch-area");
  fireEvent(touchArea, "layout", { nativeEvent: { layout: { width: CHART_WIDTH } } });

  fireEvent(touchArea, "responderRelease", { nativeEvent: { locationX: x + 5, locationY: y } });

  expect(screen.getByText("x = 2 · y = 7.5")).toBeOnTheScreen();
});

test("one variable is plotted as a histogram", async () => {
  await openStats();
  await importTable("1\n1\n2");

  await tap("Plot");

  expect(
    screen.getByLabelText("Histogram of 3 values. The tallest bar is 1 to under 2: 2 values"),
  ).toBeOnTheScreen();
});

describe("history", () => {
  test("editing saves no entry", async () => {
    await openStats();

    await enterPairs("1 2 2 4");

    expect(getHistoryEntries()).toEqual([]);
  });

  test("unchanged data is saved once", async () => {
    await openStats();
    await enterPairs("1 2 2 4");

    await tap("Results", "Plot", "Back", "Back", "Plot");

    expect(getHistoryEntries()).toMatchObject([
      { tool: "stats2", summary: "y = 2.00x + 0.00 · r 1.0000 · 2 points" },
    ]);
  });

  test("changed data is saved again", async () => {
    await openStats();
    await enterNumber("x, row 1", "4 Done");
    await tap("Results", "Back");

    await enterNumber("x, row 1", "5 Done");
    await tap("Results");

    expect(getHistoryEntries()).toHaveLength(2);
  });

  test("equal points under two names share one payload", async () => {
    await openStats();
    await importTable(createLineTable(100));
    await tap("Results", "Back", "Data sets", "New set", "Replace");
    await importTable(createLineTable(100));
    await tap("Save set");
    await enterText("Name", "Line");

    await tap("Save", "Results");

    const [namedEntry, unnamedEntry] = getHistoryEntries();
    expect(namedEntry.summary).toMatch(/ · Line$/);
    expect(namedEntry.inputs).toHaveProperty("payloadId");
    expect(namedEntry.inputs).toEqual(unnamedEntry.inputs);
  });

  test("an entry reloads its points after the set was discarded and the app restarted", async () => {
    await openStats();
    await importTable(createLineTable(100));
    await tap("Results", "Back", "Data sets", "New set", "Replace");
    await restartApp();

    await tap("More", "History", /y = 3\.00x \+ 1\.00/);

    expect(getField("y, row 2")).toHaveDisplayValue("4");
    expect(screen.getByText("100 rows")).toBeOnTheScreen();
    expect(getHistoryEntries()).toHaveLength(1);
  });
});

describe("export", () => {
  test("the PDF has the chart and the points", async () => {
    const { device } = await openStats();
    await importTable(createLineTable(100));

    await tap("Results", "Export PDF", /^Share/);

    const { html } = device.files.sharePdf.mock.calls[0][0];
    expect(readPointPositions(html)).toHaveLength(100);
    expect(html).toContain(">298<");
  });

  test("the CSV has the results and the points", async () => {
    const { device } = await openStats();
    await importTable("1\t2\n2\t4.5");

    await tap("Plot", "Export CSV");

    const { text } = device.files.shareTextFile.mock.calls[0][0];
    expect(text).toContain('"Slope a",2.5');
    expect(text).toContain("1,1,2\r\n2,2,4.5");
  });
});
