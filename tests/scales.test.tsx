import { screen } from "@testing-library/react-native";
import { setStringAsync } from "expo-clipboard";

import { restartApp } from "./support/render-app";
import {
  listSummaries,
  openScale,
  openScales,
  QUARTER_INCH_SCALE,
  typeCharacters,
} from "./support/scales-actions";
import { enterNumber, getField, getFigure, pressKeys, tap } from "./support/user-actions";

describe("length", () => {
  test("a metric scale also shows feet and inches", async () => {
    await openScales();

    await tap("Try 40 mm");

    expect(getFigure("Feet and inches")).toHaveTextContent(`6'-6 3/4"`);
  });

  test("an architectural scale takes a fraction and shows feet and inches first", async () => {
    await openScale(QUARTER_INCH_SCALE);

    await enterNumber("Drawing length", "3 5/8");

    expect(getFigure("Real length")).toHaveTextContent(`14'-6"`);
    expect(getFigure("Metres")).toHaveTextContent("4.420 m");
  });

  test("an engineering scale adds decimal feet", async () => {
    await openScale(`1" = 20'`);

    await enterNumber("Drawing length", "3 5/8");

    expect(getFigure("Decimal feet")).toHaveTextContent("72.50 ft");
  });

  test("swap carries the result over and shows mm, cm and inches", async () => {
    await openScales();
    await enterNumber("Drawing length", "40");

    await tap("Swap direction");

    expect(getField("Real length")).toHaveDisplayValue("2");
    expect(getFigure("Drawing length")).toHaveTextContent("40.00 mm");
    expect(getFigure("Centimetres")).toHaveTextContent("4.00 cm");
    expect(getFigure("Inches")).toHaveTextContent(`1 9/16"`);
  });

  test("a sum of lengths shows its total", async () => {
    await openScale(QUARTER_INCH_SCALE);
    await tap("Swap direction");

    await enterNumber("Real length", "12 feet 6 inches + 3 feet 4 1/2");

    expect(screen.getByText(`= 15'-10 1/2"`)).toBeOnTheScreen();
  });

  test("a hyphen from a hardware keyboard joins feet and inches", async () => {
    await openScale(QUARTER_INCH_SCALE);
    await tap("Swap direction");
    await enterNumber("Real length", "");

    await typeCharacters("Real length", "12’-6”");

    expect(getFigure("Drawing length")).toHaveTextContent(`3 1/8"`);
  });

  test("a pasted length keeps its own unit", async () => {
    await openScales();
    await setStringAsync("2,4 cm");

    await enterNumber("Drawing length", "Paste");

    expect(getFigure("Real length")).toHaveTextContent("1.200 m");
  });

  test("choosing inches during entry brings the fraction keys", async () => {
    await openScales();
    await enterNumber("Drawing length", "");

    await tap("Inches");
    await pressKeys("1/2");

    expect(getFigure("Real length")).toHaveTextContent("0.635 m");
  });

  test("a unit key applies to the length that a focused field already holds", async () => {
    await openScales();
    await tap("Try 40 mm");

    await enterNumber("Drawing length", "metres");

    expect(getField("Drawing length")).toHaveDisplayValue("40 m");
  });

  test("a negative length gets a message and no result", async () => {
    await openScales();

    await enterNumber("Drawing length", "40 − 50");

    expect(screen.getByText("A length can’t be negative")).toBeOnTheScreen();
    expect(getFigure("Real length")).toHaveTextContent("—");
  });

  test("an unfinished fraction is an error only once entry ends", async () => {
    await openScale(QUARTER_INCH_SCALE);
    await enterNumber("Drawing length", "3 space 5");
    expect(screen.queryByRole("alert")).toBeNull();

    await pressKeys("Done");

    expect(screen.getByRole("alert")).toHaveTextContent("Finish the fraction, as in 3 5/8");
  });

  test("changing the separator keeps the typed value", async () => {
    await openScales();
    await enterNumber("Drawing length", "1.250 Done");

    await tap("More", "Settings", /^Comma/, "Scales");

    expect(getField("Drawing length")).toHaveDisplayValue("1,250");
    expect(getFigure("Real length")).toHaveTextContent("0,063 m");
  });

  test("the scale bar has a summary in words", async () => {
    await openScales();

    await tap("Try 40 mm");

    expect(screen.getByRole("image")).toHaveAccessibleName(
      "Scale bar at 1:50: 40.00 mm on the drawing is 2.000 m",
    );
  });

  test("the scale and the length survive a restart", async () => {
    await openScale("1:200");
    await enterNumber("Drawing length", "40 Done");

    await restartApp();

    expect(getFigure("Real length")).toHaveTextContent("8.000 m");
  });
});

describe("area and Find scale", () => {
  test("40 × 60 mm at 1:50 is 6 m²", async () => {
    await openScales();
    await tap("Area");

    await enterNumber("Width", "40 Next 60");

    expect(getFigure("Real area")).toHaveTextContent("6.00 m²");
    expect(getFigure("Square feet")).toHaveTextContent("64.58 ft²");
  });

  test("a reduced print gives its ratio, the nearest scale and the reduction", async () => {
    await openScales();
    await tap("Find scale");

    await enterNumber("Measured length", "47 Next 5");

    expect(getFigure("Scale of this print")).toHaveTextContent("1:106.383");
    expect(getFigure("Nearest standard scale")).toHaveTextContent("1:100");
    expect(screen.getByText("If drawn at 1:100, the print was reduced by 6%.")).toBeOnTheScreen();
  });

  test("one tap saves the found scale and measures with it", async () => {
    await openScales();
    await tap("Find scale", "Try 47 mm for 5 m", "Save as custom scale");

    await enterNumber("Drawing length", "94");

    expect(getFigure("Real length")).toHaveTextContent("10.000 m");
  });
});

describe("a series of measurements", () => {
  test("Next saves each length and clears the field", async () => {
    await openScales();

    await enterNumber("Drawing length", "40 Next 25 Next");

    expect(listSummaries()).toEqual(["1.250 m · 25 mm at 1:50", "2.000 m · 40 mm at 1:50"]);
    expect(getField("Drawing length")).toHaveDisplayValue("");
  });

  test("Next keeps a length that has no result", async () => {
    await openScales();

    await enterNumber("Drawing length", "40 − 50 Next");

    expect(getField("Drawing length")).toHaveDisplayValue("40 − 50");
  });

  test("the lengths and areas of a reduced print are listed together", async () => {
    await openScales();
    await tap("Find scale", "Try 47 mm for 5 m", "Save as custom scale");
    await enterNumber("Drawing length", "94 Next 23.5 Done");

    await tap("Area");
    await enterNumber("Width", "47 Next 94 Done");

    expect(getFigure("94 mm")).toHaveTextContent("10.000 m");
    expect(getFigure("23.5 mm")).toHaveTextContent("2.500 m");
    expect(getFigure("47 mm × 94 mm")).toHaveTextContent("50.00 m²");
  });

  test("a length at another scale is not listed", async () => {
    await openScales();
    await enterNumber("Drawing length", "40 Next Done");

    await tap("Scale", "1:100");

    expect(screen.queryByText("Recent at this scale")).toBeNull();
  });
});

describe("history", () => {
  test("a conversion is saved once, when entry ends", async () => {
    await openScales();
    await enterNumber("Drawing length", "125");
    expect(listSummaries()).toEqual([]);

    await pressKeys("Done");

    expect(listSummaries()).toEqual(["6.250 m · 125 mm at 1:50"]);
  });

  test("another scale saves the new result", async () => {
    await openScales();
    await tap("Try 40 mm");

    await tap("Scale", "1:100");

    expect(listSummaries()).toEqual(["4.000 m · 40 mm at 1:100", "2.000 m · 40 mm at 1:50"]);
  });

  test("moving from the width to the height saves no intermediate area", async () => {
    await openScales();
    await tap("Area", "Try 40 × 60 mm");

    await enterNumber("Width", "10 Next 20 Done");

    expect(listSummaries()).toEqual([
      "0.50 m² · 10 mm × 20 mm at 1:50",
      "6.00 m² · 40 mm × 60 mm at 1:50",
    ]);
  });

  test("a reloaded entry is not saved again without an edit", async () => {
    await openScales();
    await tap("Find scale", "Try 47 mm for 5 m", "Length");

    await tap("More", "History", /47 mm measured for 5 m/);
    await enterNumber("Measured length", "Done");

    expect(getFigure("Scale of this print")).toHaveTextContent("1:106.383");
    expect(listSummaries()).toHaveLength(1);
  });
});
