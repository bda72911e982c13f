import {
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { saveCustomer, searchCustomers } from "@/services/database";
import { openDatabase } from "@/services/database/database";
import { driver } from "@/services/database/drivers";
import { device } from "./support/expoSqlite";

jest.mock("expo-sqlite", () => require("./support/expoSqlite").sqlite);
jest.mock("expo-file-system", () => require("./support/expoSqlite").fileSystem);

const KEY = "ab".repeat(32);

const open = async (key) =>
  openDatabase({
    connection: await driver.open("work.db", key),
    member: () => ({ role: "owner" }),
    now: () => new Date(),
    randomHex: async () => KEY,
  });

const folder = () => join(device.documents, "SQLite");

beforeEach(() => {
  device.documents = mkdtempSync(join(tmpdir(), "documents-"));
  device.hasCipher = true;
});

afterEach(() => rmSync(device.documents, { recursive: true }));

test("saved rows are encrypted, and open only with their key", async () => {
  expect(await driver.list()).toEqual([]);
  const db = await open(KEY);
  await db.write(saveCustomer, { name: "Ada Marsh" });
  await db.close();

  expect(await driver.list()).toEqual(["work.db"]);
  expect(readFileSync(join(folder(), "work.db")).includes("Ada Marsh")).toBe(
    false,
  );
  await expect(open("cd".repeat(32))).rejects.toMatchObject({
    code: "SQLITE_NOTADB",
  });
  const reopened = await open(KEY);
  expect(await reopened.read(searchCustomers)).toMatchObject([
    { name: "Ada Marsh" },
  ]);
  await reopened.close();
});

test("a build without SQLCipher refuses to start, and stores nothing", async () => {
  device.hasCipher = false;
  await expect(open(KEY)).rejects.toThrow("SQLCipher");
  expect(readFileSync(join(folder(), "work.db"))).toHaveLength(0);
  await driver.remove("work.db");
});

test("removing a database takes the log that a killed app left", async () => {
  await (await open(KEY)).close();
  writeFileSync(join(folder(), "work.db-wal"), "left over");
  writeFileSync(join(folder(), "other.db"), "");
  await driver.remove("work.db");
  expect(readdirSync(folder())).toEqual(["other.db"]);
});
