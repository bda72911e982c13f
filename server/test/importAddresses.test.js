import assert from "node:assert/strict";
import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { after, test } from "node:test";
import { gzipSync } from "node:zlib";
import { addAddresses } from "../services/geocoding/addAddresses.js";
import { readAddressFile } from "../services/geocoding/addressFile.js";
import { findPin } from "../services/geocoding/index.js";
import { runCommand } from "./support/command.js";
import { openTestDatabase } from "./support/database.js";
import { createInstallation } from "./support/installation.js";

const folder = mkdtempSync(join(tmpdir(), "addresses-"));
after(() => rmSync(folder, { recursive: true }));

const HEADER = "LON,LAT,NUMBER,STREET,UNIT,CITY,DISTRICT,REGION,POSTCODE";
const ROW = "-72.5,44.25,1200,Cañon Way,,Brinton,,VT,05999";
const CSV = `${HEADER}\n${ROW}\n`;
const PIN = { lat: 44.25, lng: -72.5 };
const FEATURE = JSON.stringify({
  type: "Feature",
  properties: {
    number: 1200,
    street: "Cañon Way",
    unit: null,
    city: "Brinton",
    postcode: "05999",
  },
  geometry: { type: "Point", coordinates: [PIN.lng, PIN.lat] },
});

function fileOf(content, name = "addresses.txt") {
  const file = join(folder, name);
  writeFileSync(file, content);
  return file;
}

async function openTable(t) {
  const { db, close } = await openTestDatabase();
  t.after(close);
  return {
    add: (content, { name, ...options } = {}) =>
      addAddresses(db, readAddressFile(fileOf(content, name)), options),
    find: (address) => findPin(db, address),
  };
}

test("the same address is read from each way of saving it", async (t) => {
  const table = await openTable(t);
  const files = [
    [CSV],
    [`\ufeffAddresses\r\n\r\n${HEADER.toLowerCase()}\r\n${ROW}\r\n,,\r\n`],
    [
      `ZIP;Street;Number;Lat;Lon;City\n5999;Cañon Way;1.200;44,25;-72,5;Brinton`,
    ],
    [CSV.replaceAll(",", "\t").replace("1200", "1200.0")],
    [`${FEATURE}\n\n`],
    [gzipSync(FEATURE), "addresses.geojson.gz"],
  ];
  for (const [content, name] of files) {
    const { added } = await table.add(content, { name, replace: true });
    assert.equal(added, 1, String(content));
    assert.deepEqual(await table.find("1200 Canon Way Brinton 05999"), PIN);
  }
});

test("a fault is reported with its line, and replaces nothing", async (t) => {
  const table = await openTable(t);
  await table.add(CSV);
  const faults = [
    ["name,phone\nAda,555\n", /Line 1: expected a CSV header/],
    [`${CSV}\n44.2,-172.5,1,Elm St\n`, /Line 4: "-172.5" is not a latitude/],
    [`${CSV}n/a,44,1,Elm St\n`, /Line 3: "n\/a" is not a longitude/],
    [`${CSV}-72,5,44,2,1,Elm St,,Brinton,,VT,05999`, /Line 3: it has more/],
    [`${CSV}-72,44,1,"Elm St\n${ROW}\n`, /Line 3: a quotation mark/],
    [Buffer.from(CSV, "latin1"), /Line 2: .* is not UTF-8/],
    [`${FEATURE}\n${FEATURE.slice(0, 40)}`, /Line 2: expected one whole/],
  ];
  for (const [content, message] of faults) {
    await assert.rejects(table.add(content, { replace: true }), message);
  }
  assert.deepEqual(await table.find("1200 Canon Way"), PIN);
});

test("the command says what it did and where, and adds nothing the second time", async (t) => {
  const server = await createInstallation(t);
  const words = [
    "import-addresses",
    fileOf(`${CSV}-72,44,,Elm St\n0,0,4,Elm St\n`),
  ];
  assert.match(await server.run(words), /added: 1\nLeft out.*: 2\n$/);
  assert.match(await server.run(words), /added: 0\nAlready in the table: 1\n/);

  const { output } = await runCommand(t, words, { DATA_DIR: "mistyped" });
  assert.match(output, /into the database in .*mistyped/);
  assert.match(output, /no server has used this database/);

  const missing = ["import-addresses", join(folder, "missing.csv")];
  assert.match(
    await server.run(missing, 1),
    /^Cannot read .*missing\.csv: ENOENT/,
  );
});

test("a fault far into a replacing file leaves the earlier addresses", async (t) => {
  const server = await createInstallation(t);
  await server.run(["import-addresses", fileOf(CSV)]);
  const rows = Array.from({ length: 9000 }, (_, n) => `-72,44,${n + 1},Elm St`);
  const faulty = fileOf([HEADER, ...rows, "n/a,44,1,Oak St"].join("\n"));
  assert.match(
    await server.run(["import-addresses", "--replace", faulty], 1),
    /Line 9002: "n\/a" is not a longitude/,
  );
  assert.deepEqual(await findPin(server.db, "1200 Canon Way"), PIN);
});
