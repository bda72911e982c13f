import { Directory, File, Paths } from "expo-file-system";
import * as Print from "expo-print";
import * as Sharing from "expo-sharing";
import {
  printPage,
  removeSharedFiles,
  shareCsv,
  sharePage,
} from "@/services/device/documents";

jest.mock("expo-print", () => ({
  printAsync: jest.fn(),
  printToFileAsync: jest.fn(),
}));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

const PAGE = { title: "Zoë Marsh 2026-06-15", html: "<p>Report</p>" };

const filesIn = (folder) =>
  folder
    .list()
    .flatMap((entry) => (entry instanceof Directory ? filesIn(entry) : entry));
const cachedNames = () => filesIn(Paths.cache).map(({ name }) => name);

beforeEach(() => {
  jest.useFakeTimers();
  jest.resetAllMocks();
  Print.printToFileAsync.mockImplementation(async ({ html }) => {
    const file = new File(Paths.cache, "random.pdf");
    file.write(html);
    return { uri: file.uri };
  });
});
afterEach(() => {
  jest.runOnlyPendingTimers();
  jest.useRealTimers();
});

test("a report is shared as a named PDF, which is deleted once it has been read", async () => {
  await sharePage(PAGE);
  const [uri, { mimeType }] = Sharing.shareAsync.mock.calls[0];
  expect([await new File(uri).text(), mimeType]).toEqual([
    PAGE.html,
    "application/pdf",
  ]);
  expect(cachedNames()).toEqual([`${PAGE.title}.pdf`]);
  jest.runAllTimers();
  expect(cachedNames()).toEqual([]);
});

test("a share that fails leaves no file", async () => {
  Sharing.shareAsync.mockRejectedValue(new Error("No app"));
  await expect(sharePage(PAGE)).rejects.toThrow("No app");
  jest.runAllTimers();
  expect(cachedNames()).toEqual([]);
});

test("a file left by a killed app goes at the next launch", async () => {
  await shareCsv({ name: "answers.csv", bytes: new Uint8Array([1, 2]) });
  jest.clearAllTimers();
  expect(cachedNames()).toEqual(["answers.csv"]);
  removeSharedFiles();
  expect(cachedNames()).toEqual([]);
});

test("closing the print sheet is not a failure, and a printer's error is", async () => {
  Print.printAsync.mockRejectedValueOnce({ code: "ERR_PRINT_INCOMPLETE" });
  await expect(printPage(PAGE)).resolves.toBeUndefined();
  Print.printAsync.mockRejectedValueOnce(new Error("Jammed"));
  await expect(printPage(PAGE)).rejects.toThrow("Jammed");
});
