import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { readdirSync, readFileSync, statSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { describe, test } from "node:test";
import { openStorage } from "../commands/storage.js";
import { openDatabase } from "../database/open.js";
import { describeTables, replaceTables } from "../queries/tables.js";
import { readDemoSettings } from "../settings.js";
import { runCommand, scratchFolder } from "./support/command.js";
import {
  dumpDatabase,
  openTestDatabase,
  sqliteOnly,
} from "./support/database.js";
import { createInstallation } from "./support/installation.js";

const sortedDump = async (db) => (await dumpDatabase(db)).split("\n").sort();

test("a copy has every table and every page of rows, or changes nothing", async (t) => {
  const file = await openDatabase({ file: ":memory:" });
  const { db, close } = await openTestDatabase();
  t.after(close);
  const tables = await describeTables(file);
  assert.deepEqual(
    tables.map(({ name }) => name).sort(),
    (await db.introspection.getTables()).map(({ name }) => name).sort(),
  );
  const place = { house: "1", town: "", region: "", postcode: "", unit: "" };
  const rows = Array.from({ length: 1201 }, (_, index) => ({
    ...place,
    lat: index / 7,
    lng: -0.1,
  }));
  await db.insertInto("addresses").values(rows).execute();
  await replaceTables({ from: db, to: file, tables });
  const original = await sortedDump(db);
  assert.deepEqual(await sortedDump(file), original);

  await file.schema.dropTable("addresses").execute();
  await assert.rejects(replaceTables({ from: file, to: db, tables }));
  assert.deepEqual(await sortedDump(db), original);
});

describe("backup files", sqliteOnly, () => {
  test("one is private, and never overwrites a file or stands in for no data", async (t) => {
    const server = await createInstallation(t);
    const folder = scratchFolder(t);
    await server.run(["backup", folder]);
    const [name] = readdirSync(folder);
    const file = join(folder, name);
    assert.match(name, /^field-service-\d{4}-\d\d-\d\dT\d{6}Z\.sqlite$/);
    assert.equal(statSync(file).mode & 0o777, 0o600);

    const bytes = readFileSync(file);
    await server.signIn("Later");
    assert.match(await server.run(["backup", file], 1), /already exists/);
    assert.deepEqual(readFileSync(file), bytes);

    const DATA_DIR = scratchFolder(t);
    const missing = await runCommand(t, ["backup", folder], { DATA_DIR });
    assert.match(missing.output, /^There is no database in /);
    writeFileSync(
      join(DATA_DIR, "field-service.sqlite"),
      bytes.subarray(0, 20_000),
    );
    const damaged = await runCommand(t, ["backup", folder], { DATA_DIR });
    assert.match(damaged.output, /^Cannot back up .*malformed/);
    assert.deepEqual(readdirSync(folder), [name]);
  });

  test("a wrong file or id restores nothing", async (t) => {
    const server = await createInstallation(t);
    await server.signIn("Kept");
    const before = await sortedDump(server.db);
    const path = join.bind(null, scratchFolder(t));
    await server.run(["backup", path("real")]);
    writeFileSync(path("cut"), readFileSync(path("real")).subarray(0, -4096));
    writeFileSync(path("empty"), "");
    const demo = { DATA_DIR: scratchFolder(t) };
    await (await openStorage(readDemoSettings(demo))).destroy();
    const { output } = await runCommand(t, ["backup", path("demo")], demo);
    assert.match(output, /^Saved the demo's data/);

    for (const [message, file, ...words] of [
      [/malformed/, "cut"],
      [/not a field-service backup/, "empty"],
      [/a backup of the demo/, "demo"],
      [/Nobody in the backup/, "real", "--remove", randomUUID()],
    ]) {
      const replace = [path(file), "--replace", ...words];
      assert.match(await server.restore(replace, 1), message);
    }
    assert.deepEqual(await sortedDump(server.db), before);
    const intoDemo = await runCommand(t, ["restore", path("real")], demo);
    assert.match(intoDemo.output, /the database is the demo's/);
  });
});
