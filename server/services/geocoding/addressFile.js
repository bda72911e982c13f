// Reads an OpenAddresses file, a line at a time: CSV or line-delimited GeoJSON.
import { createReadStream } from "node:fs";
import { createInterface } from "node:readline";
import { pipeline } from "node:stream";
import { createGunzip } from "node:zlib";
import { CsvError, parse } from "csv-parse";
import { LIMITS } from "../../../rules/index.js";
import { StartupError } from "../../errors.js";

const COLUMNS = {
  lng: /^(lon|lng|long|longitude)$/,
  lat: /^(lat|latitude)$/,
  number: /^number$/,
  street: /^street$/,
  unit: /^unit$/,
  town: /^(city|town)$/,
  region: /^(region|state)$/,
  postcode: /^(postcode|zip)$/,
};
const NEEDED = ["lng", "lat", "number", "street"];
const DELIMITERS = [",", ";", "\t", "|"];
// A title may stand above the header.
const HEADER_WITHIN_LINES = 20;

const ignore = () => {};
const fault = (line, cause) => new StartupError(`Line ${line}: ${cause}`);

function linesOf(file) {
  const bytes = createReadStream(file);
  const input = /\.gz$/i.test(file)
    ? pipeline(bytes, createGunzip(), ignore)
    : bytes;
  return createInterface({ input, crlfDelay: Infinity });
}

function headerIn(text) {
  for (const delimiter of DELIMITERS) {
    const names = text
      .toLowerCase()
      .split(delimiter)
      .map((name) => name.replaceAll('"', "").trim());
    const columns = Object.entries(COLUMNS)
      .map(([field, name]) => [field, names.findIndex((n) => name.test(n))])
      .filter(([, index]) => index >= 0);
    const found = new Map(columns);
    if (NEEDED.every((field) => found.has(field))) {
      return { delimiter, columns, width: names.length };
    }
  }
}

async function* csvRecords(lines, { delimiter, columns, width }, headerLine) {
  async function* withEndings() {
    for await (const text of lines) yield `${text}\n`;
  }
  const parser = parse({
    delimiter,
    record_delimiter: "\n",
    relax_column_count: true,
    relax_quotes: true,
    max_record_size: LIMITS.addressFileLineLength,
  });
  let line = headerLine + 1;
  try {
    for await (const cells of pipeline(withEndings, parser, ignore)) {
      if (cells.slice(width).some((cell) => cell.trim())) {
        throw fault(line, `it has more than the header's ${width} columns.`);
      }
      if (cells.some((cell) => cell.trim())) {
        const fields = columns.map(([field, index]) => [field, cells[index]]);
        yield { line, fields: Object.fromEntries(fields) };
      }
      line += cells.join("").split("\n").length;
    }
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw fault(line, "a quotation mark here or soon after is never closed.");
  }
}

function featureRecord(text, line) {
  let feature;
  try {
    feature = JSON.parse(text);
  } catch {
    // Reported below, with any other line that is no feature.
  }
  if (feature?.type !== "Feature") {
    throw fault(line, "expected one whole GeoJSON Feature on each line.");
  }
  const [lng, lat] = feature.geometry?.coordinates ?? [];
  const { number, street, unit, city, region, postcode } =
    feature.properties ?? {};
  const fields = { lng, lat, number, street, unit, region, postcode };
  return { line, fields: { ...fields, town: city } };
}

async function* recordsOf(file) {
  const reader = linesOf(file);
  const lines = reader[Symbol.asyncIterator]();
  let line = 0;
  let isGeoJson = false;
  for await (const whole of lines) {
    line += 1;
    const text = whole.trim();
    if (!text) continue;
    isGeoJson ||= text.startsWith("{");
    if (isGeoJson) {
      yield featureRecord(text, line);
      continue;
    }
    const header = headerIn(whole);
    if (header) return yield* csvRecords(lines, header, line);
    if (line >= HEADER_WITHIN_LINES) break;
  }
  if (!isGeoJson) {
    throw fault(
      1,
      "expected a CSV header with LON, LAT, NUMBER and STREET, or a GeoJSON Feature. The file must be UTF-8 text, not a zip.",
    );
  }
}

function degrees(text, name, most, line) {
  const value = Number(text.replace(",", ".").replace("−", "-"));
  if (Math.abs(value) <= most) return value;
  throw fault(line, `"${text}" is not a ${name} in degrees (±${most}).`);
}

/** A spreadsheet takes house numbers and postcodes for amounts: 1,745 or 12.0. */
const asWord = (text) =>
  text
    .replace(/^(\d{1,3})[,.\s'](\d{3})$/, "$1$2")
    .replace(/^(\d+)[.,]0+$/, "$1");

function tidy(fields, line) {
  const address = {};
  for (const field of Object.keys(COLUMNS)) {
    const text = String(fields[field] ?? "").trim();
    if (text.includes("\ufffd")) {
      throw fault(line, `"${text}" is not UTF-8. Save the file as UTF-8.`);
    }
    if (text.length > LIMITS.addressLength) {
      throw fault(line, `its ${field} is too long to be part of an address.`);
    }
    address[field] = field === "lat" || field === "lng" ? text : asWord(text);
  }
  return address;
}

/** Yields each address, or null for a record with no number, street or pin. */
export async function* readAddressFile(file) {
  for await (const { line, fields } of recordsOf(file)) {
    const address = tidy(fields, line);
    if (!NEEDED.every((field) => /[\p{L}\p{N}]/u.test(address[field]))) {
      yield null;
      continue;
    }
    const lat = degrees(address.lat, "latitude", 90, line);
    const lng = degrees(address.lng, "longitude", 180, line);
    // Sources write 0, 0 for a place that they could not find.
    yield lat === 0 && lng === 0 ? null : { ...address, lat, lng };
  }
}
