import { EXPORT_COLUMNS, exportFileName } from "@rules";
import { shareCsv } from "@/services/device/documents";
import { unreachable } from "@/services/http/errors";
import { api } from "./data";

const TIMEOUT_MS = 300_000;

const FIRST_CELL = new TextEncoder().encode(`\ufeff${EXPORT_COLUMNS[0]},`);
const NEWLINE = 0x0a;

/** Answers false, and shares nothing, when those days hold no answers. */
export async function exportAnswers(range) {
  // As text, the file would lose the mark that tells a spreadsheet its encoding.
  const bytes = await api.get("/exports/readings.csv", {
    params: range,
    as: "bytes",
    timeout: TIMEOUT_MS,
  });
  // A Wi-Fi login page also answers 200.
  if (!FIRST_CELL.every((byte, at) => bytes[at] === byte)) throw unreachable();
  const isHeaderAlone = bytes.indexOf(NEWLINE) === bytes.length - 1;
  if (isHeaderAlone) return false;
  await shareCsv({ name: exportFileName(range), bytes });
  return true;
}
