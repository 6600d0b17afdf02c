import { fireEvent, screen } from "@testing-library/react-native";

import { TOOL_KINDS } from "@/config/tool-kinds";
import notices from "@/features/help/content/open-source-notices.json";
import { dependencies } from "@/package.json";
import { TOOL_CATALOG } from "@/shared/navigation/tool-catalog";

import { renderApp } from "./support/render-app";
import { flushUpdates, getFigure, tap } from "./support/user-actions";

describe("the formula library", () => {
  test.each(TOOL_KINDS)("typesets the formulas of %s", async (tool) => {
    await renderApp();

    await tap("More", "Formula library");

    // The first match is the row; the Calculator and Scales tabs have the same labels.
    fireEvent.press(screen.getAllByRole("button", { name: TOOL_CATALOG[tool].title })[0]);
    await flushUpdates();

    expect(screen.getAllByRole("img", { name: /equals/ }).length).toBeGreaterThan(0);
  });

  test("gives a formula a spoken form", async () => {
    await renderApp();

    await tap("More", "Formula library", "Rate conversion");

    expect(screen.getByLabelText(/^r equals m times open parenthesis/)).toBeOnTheScreen();
  });

  test("Back returns from a tool's formulas to the list of tools", async () => {
    await renderApp();

    await tap("More", "Formula library", "Rate conversion", "Back");

    expect(screen.getByRole("heading", { name: "Formula library" })).toBeOnTheScreen();
  });
});

describe("the manual", () => {
  test("opens from a tool and leads to its formulas", async () => {
    await renderApp();

    await tap("Finance", "Time value of money", "Help", "Formulas");

    expect(screen.getByText("The time value equation")).toBeOnTheScreen();
  });

  test("writes an example in the user's number format", async () => {
    await renderApp({ settings: { decimals: 4, separator: "comma" } });

    await tap("More", "Manual", "Time value of money");

    expect(screen.getByText(/You borrow 200\.000 /)).toBeOnTheScreen();
    expect(getFigure("PMT")).toHaveTextContent("−1.199,1011");
  });

  test("Try it returns to the tool that opened the page", async () => {
    await renderApp();

    await tap("Help", "Try it");

    expect(getFigure("Result")).toHaveTextContent("216.00");
  });
});

describe("About", () => {
  test.each([/not professional advice/, /never uploaded/, /Request to Track/, /advertising ID/])(
    "states %s",
    async (text) => {
      await renderApp();

      await tap("More", "About");

      expect(screen.getByText(text)).toBeOnTheScreen();
    },
  );

  test("opens a package's license", async () => {
    await renderApp();

    await tap("More", "About", "Open-source notices", "@expo-google-fonts/inter");

    expect(screen.getByText(/SIL Open Font License/)).toBeOnTheScreen();
  });

  test("has a notice for every dependency (npm run notices updates them)", () => {
    expect(notices.packages.map(({ name }) => name)).toEqual(
      expect.arrayContaining(Object.keys(dependencies)),
    );
  });
});
