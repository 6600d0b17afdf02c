import { act, screen } from "@testing-library/react-native";

import { addCustomScale } from "@/features/scales/store";

import { restartApp } from "./support/render-app";
import { openScales } from "./support/scales-actions";
import {
  enterNumber,
  enterText,
  getControl,
  getField,
  getFigure,
  tap,
} from "./support/user-actions";

describe("custom scales", () => {
  async function createSiteScale() {
    await tap("New custom scale");
    await enterText("Name", "Site 1:250");
    await enterNumber("Ratio 1 to", "250");
    await tap("Save");
  }

  async function openSiteScale() {
    await openScales();
    await createSiteScale();
  }

  test("the form shows a live example of a unit pair", async () => {
    await openScales();
    await tap("New custom scale", "Drawing = real");

    await enterNumber("Drawing side", "20 Next 5");

    expect(screen.getByText("At 1:250, 10 mm on the drawing is 2.500 m.")).toBeOnTheScreen();
  });

  test("a name that differs only in case and outer spaces is refused", async () => {
    await openSiteScale();
    await tap("New custom scale");
    await enterText("Name", " SITE 1:250 ");
    await enterNumber("Ratio 1 to", "100");

    await tap("Save");

    expect(getField("Name")).toHaveProp("accessibilityHint", "This name is already in use");
  });

  test("closing an edited form asks first, and Cancel keeps the text", async () => {
    await openScales();
    await tap("New custom scale");
    await enterText("Name", "Site");

    await tap("Close", "Cancel");

    expect(getField("Name")).toHaveDisplayValue("Site");
  });

  test("editing the selected scale updates the result", async () => {
    await openSiteScale();
    await enterNumber("Drawing length", "10 Done");

    await tap("Scale", "Edit Site 1:250");
    await enterNumber("Ratio 1 to", "300");
    await tap("Save");

    expect(getFigure("Real length")).toHaveTextContent("3.000 m");
  });

  test("deleting the selected scale selects 1:50", async () => {
    await openSiteScale();

    await tap("Scale", "Delete Site 1:250");

    expect(getControl("1:50")).toBeChecked();
  });

  test("Undo restores and selects a deleted scale", async () => {
    await openSiteScale();

    await tap("Scale", "Delete Site 1:250", "Undo");

    expect(getControl("Site 1:250")).toBeChecked();
  });

  test("reusing the name of a deleted scale withdraws its Undo", async () => {
    await openSiteScale();
    await tap("Scale", "Delete Site 1:250");

    await createSiteScale();

    expect(screen.queryByLabelText("Undo")).toBeNull();
  });

  test("a History entry reloads with the values of a scale that was edited since", async () => {
    await openSiteScale();
    await enterNumber("Drawing length", "10 Done");
    await tap("Scale", "Edit Site 1:250");
    await enterNumber("Ratio 1 to", "300");
    await tap("Save");

    await tap("More", "History", /10 mm at Site 1:250/);

    expect(getFigure("Real length")).toHaveTextContent("2.500 m");
  });

  test("a History entry reloads after its scale was deleted", async () => {
    await openSiteScale();
    await enterNumber("Drawing length", "10 Done");
    await tap("Scale", "Delete Site 1:250", "Close");
    await restartApp();

    await tap("More", "History", /10 mm at Site 1:250/);

    expect(getFigure("Real length")).toHaveTextContent("2.500 m");
    expect(getControl("Scale")).toHaveAccessibilityValue({
      text: "1:250, From History · Site 1:250",
    });
  });
});

describe("200 custom scales", () => {
  async function openLongPicker() {
    await openScales();
    act(() => {
      for (let ratio = 1; ratio <= 200; ratio += 1) {
        addCustomScale({ name: `Plan ${ratio}`, kind: "ratio", ratio });
      }
    });
    await tap("Scale");
  }

  function listScaleNames(): string[] {
    return screen.queryAllByLabelText(/^Plan \d+$/).map(({ props }) => props.accessibilityLabel);
  }

  test("the picker opens with the newest 20", async () => {
    await openLongPicker();

    expect(listScaleNames()).toHaveLength(20);
    expect(listScaleNames()[0]).toBe("Plan 200");
  });

  test("Show more adds 20", async () => {
    await openLongPicker();

    await tap("Show more");

    expect(listScaleNames()).toHaveLength(40);
  });

  test("a search matches names regardless of case", async () => {
    await openLongPicker();

    await enterText("Search custom scales", "PLAN 20");

    expect(listScaleNames()).toEqual(["Plan 200", "Plan 20"]);
  });
});
