import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { readFileSync } from "node:fs";
import { describe, test } from "node:test";
import { gzipSync } from "node:zlib";
import { LIMITS, starters, templateContentSchema } from "../../rules/index.js";
import { companyForEachTest } from "./support/company.js";
import { ok, refused } from "./support/server.js";
import {
  addSite,
  item,
  photo,
  push,
  pushAll,
  scheduleJob,
} from "./support/work.js";

test("docs/limits.md gives every limit at its present value", () => {
  const page = readFileSync(new URL("../../docs/limits.md", import.meta.url));
  const rows = String(page).matchAll(/^\|.*\| ([\d,]+) +\| `(\w+)` +\|$/gm);
  const listed = [...rows].map(([, value, name]) => [
    name,
    Number(value.replaceAll(",", "")),
  ]);
  assert.deepEqual(Object.fromEntries(listed), LIMITS);
});

test("every starter checklist uses under a third of the steps and a tenth of the length", () => {
  for (const { content } of starters) {
    const { length } = JSON.stringify(templateContentSchema.parse(content));
    assert.ok(content.steps.length < LIMITS.stepsPerTemplate / 3, content.name);
    assert.ok(length < LIMITS.changeLength / 10, content.name);
  }
});

describe("past a limit", () => {
  const company = companyForEachTest();

  test("a gzipped photo is measured unpacked", async () => {
    const picture = photo(await scheduleJob(company), "After photo");
    await pushAll(company.worker, [picture]);
    const bytes = Buffer.alloc(LIMITS.photoBytes + 1, "ffd8ff", "hex");
    const upload = company.worker.post(
      `/photos/${picture.entityId}`,
      gzipSync(bytes),
      { "content-type": "image/jpeg", "content-encoding": "gzip" },
    );
    await refused(upload, 413, "too_large");
  });

  test("a long list of trades is refused by its length, unread", async () => {
    const body = { name: "Pools", trades: Array(100).fill(0) };
    const reply = await company.worker.post("/workspaces", body);
    assert.match(reply.body.message, /^trades: Too big/);
  });

  test("an item or a body is read only as far as its first fault", async () => {
    const basis = { memory: Array(1000).fill({}) };
    const [{ message }] = await push(company.worker, [
      item("job", randomUUID(), { basis }),
    ]);
    assert.match(message, /^basis\.memory\.0\.key: [^;]+$/);
    const { body } = await company.owner.put(`/templates/${randomUUID()}`, {
      name: "Empty steps",
      steps: Array(100).fill({}),
    });
    assert.match(body.message, /^steps\.0\.type: [^;]+$/);
  });

  test("a part is refused a kind that no visit could name", async () => {
    const { id: siteId } = await addSite(company.owner);
    const kind = "k".repeat(LIMITS.handleLength + 1);
    const [{ message }] = await push(company.owner, [
      item("sitePart", randomUUID(), { siteId, kind, name: "Spa" }),
    ]);
    assert.match(message, /^kind: Use at most/);
  });

  test("nesting in a field that the server does not know is dropped unread", async () => {
    const nested = "[".repeat(100_000) + "]".repeat(100_000);
    const { user } = await ok(
      company.worker.patch("/me", `{"displayName":"Walt","more":${nested}}`, {
        "content-type": "application/json",
      }),
    );
    assert.equal(user.displayName, "Walt");
  });
});
