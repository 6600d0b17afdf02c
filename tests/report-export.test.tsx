import { act, fireEvent, screen } from "@testing-library/react-native";
import { getLocales } from "expo-localization";
import { Text } from "react-native";

import { renderApp } from "./support/render-app";
import { enterText, flushUpdates, getControl, getFigure, tap } from "./support/user-actions";

const AD_SLOT = { loadBanner: async () => ({ Banner: () => <Text>Banner</Text> }) };

async function openMortgageSchedule(options = {}) {
  const { device } = await renderApp(options);
  await tap("Finance", "Amortization", "Try a mortgage");
  return device.files;
}

async function openPreview(): Promise<void> {
  await tap("Export PDF");
  fireEvent(await screen.findByLabelText("Report pages"), "load");
}

async function tapAndFinishShare(label: string): Promise<void> {
  await tap(label);
  await flushUpdates();
}

describe("PDF preview", () => {
  test("it states the page count and the paper", async () => {
    await openMortgageSchedule();

    await openPreview();

    expect(screen.getByText(/^10 pages · Letter/)).toBeOnTheScreen();
  });

  test("it hides the ad", async () => {
    await openMortgageSchedule({ adSlot: AD_SLOT });
    expect(screen.getByText("Banner")).toBeOnTheScreen();

    await openPreview();

    expect(screen.queryByText("Banner")).toBeNull();
  });

  test("it shows the HTML that is printed", async () => {
    const files = await openMortgageSchedule();
    await openPreview();

    await tapAndFinishShare("Share PDF");

    const { source } = screen.getByLabelText("Report pages").props;
    expect(files.sharePdf.mock.calls[0][0].html).toBe(source.html);
  });

  test("a device in Germany prints on A4", async () => {
    const files = await openMortgageSchedule();
    jest.mocked(getLocales).mockReturnValueOnce([{ regionCode: "DE" }] as never);
    await openPreview();

    await tapAndFinishShare("Share PDF");

    expect(files.sharePdf.mock.calls[0][0].page).toMatchObject({ width: 595, height: 842 });
  });

  test("a recipient typed just before sharing is on the pages and in the file name", async () => {
    const files = await openMortgageSchedule();
    await openPreview();

    await enterText("Prepared for", "A/B <Ltd>");
    await tapAndFinishShare("Share PDF");

    expect(files.sharePdf.mock.calls[0][0]).toMatchObject({
      html: expect.stringContaining("Prepared for A/B &#60;Ltd&#62;"),
      fileName: expect.stringMatching(/^Amortization schedule - A B Ltd \d{4}-\d\d-\d\d\.pdf$/),
    });
  });

  test("a viewer failure can be retried", async () => {
    await openMortgageSchedule();
    await openPreview();
    fireEvent(screen.getByLabelText("Report pages"), "error");

    await tap("Try again");

    expect(screen.getByLabelText("Report pages")).toBeOnTheScreen();
  });
});

describe("sharing", () => {
  test("progress shows while the PDF is generated", async () => {
    const files = await openMortgageSchedule();
    files.sharePdf.mockReturnValue(new Promise(() => {}));
    await openPreview();

    await tap("Share PDF");

    expect(getControl("Preparing the PDF…")).toBeBusy();
  });

  test("a double tap shares once", async () => {
    const files = await openMortgageSchedule();
    await openPreview();
    const button = getControl("Share PDF");

    act(() => {
      fireEvent.press(button);
      fireEvent.press(button);
    });
    await flushUpdates();

    expect(files.sharePdf).toHaveBeenCalledTimes(1);
  });

  test("a failure shows a message and keeps the schedule", async () => {
    const files = await openMortgageSchedule();
    files.sharePdf.mockRejectedValue(new Error("Disk is full"));
    await openPreview();

    await tapAndFinishShare("Share PDF");
    await tap("Back");

    expect(screen.getByText(/The PDF could not be shared/)).toBeOnTheScreen();
    expect(getFigure("Total interest")).toHaveTextContent("231,676.38");
  });

  test("the CSV follows the comma separator", async () => {
    const files = await openMortgageSchedule({ settings: { separator: "comma" } });

    await tapAndFinishShare("Export CSV");

    expect(files.shareTextFile.mock.calls[0][0].text).toContain("\r\n1;1199,1010503055");
  });

  test("time value of money exports its answer and inputs", async () => {
    const { device } = await renderApp();
    await tap("Finance", "Time value of money", "Try a mortgage");

    await tapAndFinishShare("Export CSV");

    const { text } = device.files.shareTextFile.mock.calls[0][0];
    expect(text).toContain('"Payment (PMT)",-1199.1010503055');
    expect(text).toContain('"Annual rate (I/YR)",6%');
  });
});
