import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, Paths } from "expo-file-system";
import { printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";

import { nativeFileGateway } from "./native-file-gateway";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-print", () => ({ printToFileAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

const PDF = { fileName: "Loan.pdf", html: "<p>", page: { width: 595, height: 842, margin: 36 } };
const CSV = { fileName: "Loan.csv", text: "a,b", mimeType: "text/csv" };

function writeCacheFile(name: string, text: string): File {
  const file = new File(Paths.cache, name);
  file.write(text);
  return file;
}

function getSharedFile(): File {
  return new File(jest.mocked(shareAsync).mock.calls[0][0]);
}

function selectInPicker({ uri }: File): void {
  jest.mocked(getDocumentAsync).mockResolvedValue({
    canceled: false,
    assets: [{ name: "points.csv", uri, lastModified: 0 }],
  });
}

beforeEach(() => {
  jest.resetAllMocks();
  jest.mocked(printToFileAsync).mockImplementation(async () => ({
    uri: writeCacheFile("printed.pdf", "%PDF").uri,
    numberOfPages: 1,
  }));
});

test("a PDF is printed with the page geometry and without the system font scale", async () => {
  await nativeFileGateway.sharePdf(PDF);

  expect(printToFileAsync).toHaveBeenCalledWith({
    html: "<p>",
    width: 595,
    height: 842,
    margins: { top: 36, right: 36, bottom: 36, left: 36 },
    textZoom: 100,
  });
});

test("the printed PDF is shared under the requested name", async () => {
  await nativeFileGateway.sharePdf(PDF);

  expect(getSharedFile().name).toBe("Loan.pdf");
  expect(await getSharedFile().text()).toBe("%PDF");
});

test("a text file is shared with its content", async () => {
  await nativeFileGateway.shareTextFile(CSV);

  expect(await getSharedFile().text()).toBe("a,b");
});

test("only the latest export stays in the cache", async () => {
  await nativeFileGateway.sharePdf(PDF);
  await nativeFileGateway.shareTextFile(CSV);

  const exportedFiles = new Directory(Paths.cache, "exports").list();
  expect(exportedFiles.map((file) => file.name)).toEqual(["Loan.csv"]);
  expect(new File(Paths.cache, "printed.pdf").exists).toBe(false);
});

test("a print failure rejects without opening the share sheet", async () => {
  jest.mocked(printToFileAsync).mockRejectedValue(new Error("Disk is full"));

  await expect(nativeFileGateway.sharePdf(PDF)).rejects.toThrow("Disk is full");
  expect(shareAsync).not.toHaveBeenCalled();
});

test("a picked file of exactly maxBytes is read", async () => {
  selectInPicker(writeCacheFile("copy.csv", "1,2"));

  const result = await nativeFileGateway.pickTextFile({ maxBytes: 3 });

  expect(result).toEqual({ status: "picked", fileName: "points.csv", text: "1,2" });
});

test("a picked file above maxBytes is refused", async () => {
  selectInPicker(writeCacheFile("copy.csv", "1,2"));

  const result = await nativeFileGateway.pickTextFile({ maxBytes: 2 });

  expect(result).toEqual({ status: "tooLarge", fileName: "points.csv" });
});

test.each([2, 3])("the picker's cached copy is deleted with maxBytes %d", async (maxBytes) => {
  const cachedCopy = writeCacheFile("copy.csv", "1,2");
  selectInPicker(cachedCopy);

  await nativeFileGateway.pickTextFile({ maxBytes });

  expect(cachedCopy.exists).toBe(false);
});

test("a dismissed picker reports cancellation", async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await nativeFileGateway.pickTextFile({ maxBytes: 3 })).toEqual({ status: "cancelled" });
});
