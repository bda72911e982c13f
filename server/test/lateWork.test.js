import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { describe, test } from "node:test";
import { recordPhotos, reviewOf } from "../../rules/index.js";
import { companyForEachTest } from "./support/company.js";
import { ok } from "./support/server.js";
import {
  answer,
  complete,
  item,
  outcomes,
  photo,
  pull,
  push,
  pushAll,
  scheduleJob,
  skip,
  start,
} from "./support/work.js";

describe("work that follows a completion or a review", () => {
  const company = companyForEachTest();
  const office = () => pull(company.dispatcher);

  test("a completed record stands, and a later answer is kept beside it", async () => {
    const job = await scheduleJob(company);
    const id = randomUUID();
    await pushAll(company.worker, [
      answer(job, "pH", { numberValue: 8.1 }, id),
      complete(job),
    ]);
    const recordedAt = new Date(Date.now() + 60_000).toISOString();
    const results = await push(company.worker, [
      answer(job, "pH", { numberValue: 7.4, recordedAt }, id),
    ]);
    assert.deepEqual(outcomes(results), ["after_completion"]);

    const seen = await office();
    assert.deepEqual(
      seen.results.map(({ numberValue, late }) => [numberValue, late]).sort(),
      [
        [7.4, true],
        [8.1, false],
      ],
    );
    assert.equal(seen.visits[0].flags[0].kind, "outOfRange");
  });

  test("a completed record stands against an answer dated before the completion", async () => {
    const job = await scheduleJob(company);
    const at = (minute) => ({ recordedAt: `2026-03-10T09:0${minute}:00.000Z` });
    const ph = (numberValue, minute, id) =>
      answer(job, "pH", { numberValue, ...at(minute) }, id);
    const id = randomUUID();
    await pushAll(company.worker, [ph(8.1, 2, id), complete(job)]);
    const results = await push(company.worker, [
      ph(8.1, 2, id),
      ph(7.3, 1),
      ph(7.4, 2, id),
      ph(7.5, 3),
    ]);
    assert.deepEqual(outcomes(results), [
      "applied",
      "applied",
      "after_completion",
      "after_completion",
    ]);
    const [{ entries }] = (await office()).siteMemories;
    assert.deepEqual(
      entries.map(({ value }) => value),
      [8.1],
    );
  });

  test("a picture that arrives after the completion joins the record only if it belongs to the visit", async () => {
    const { worker, owner } = company;
    const job = await scheduleJob(company);
    const before = { takenAt: "2026-03-10T09:00:00.000Z" };
    const after = { takenAt: new Date(Date.now() + 60_000).toISOString() };
    const record = [
      photo(job, "After photo", before),
      photo(job, "Customer sign-off", before),
    ];
    const name = answer(job, "Customer sign-off", { signerName: "Ada" });
    await pushAll(worker, [...record, name, complete(job)]);
    const delayed = [before, { takenAt: undefined }].map((fields) =>
      photo(job, "After photo", fields),
    );
    const results = await push(worker, [
      ...delayed,
      photo(job, "After photo", after),
      photo(job, "Customer sign-off", before),
    ]);
    await ok(owner.delete(`/members/${worker.user.id}`));
    await pushAll(worker, [photo(job, "After photo", before)]);

    const { evaluation, late } = reviewOf({
      lists: await office(),
      members: [],
    });
    assert.deepEqual(
      new Set(recordPhotos(evaluation).map(({ id }) => id)),
      new Set([...record, ...delayed].map(({ entityId }) => entityId)),
    );
    assert.deepEqual(outcomes(results), [
      "applied",
      "applied",
      "after_completion",
      "after_completion",
    ]);
    assert.deepEqual(
      late.map(({ title, photos }) => [title, photos.length]),
      [
        ["After photo", 2],
        ["Customer sign-off", 1],
      ],
    );
  });

  test("a removed member adds nothing to a record or to the site's memory", async () => {
    const { worker, owner } = company;
    const job = await scheduleJob(company);
    await pushAll(worker, [complete(job)]);
    await ok(owner.delete(`/members/${worker.user.id}`));
    await pushAll(worker, [answer(job, "pH", { numberValue: 7.4 })]);
    const { results, siteMemories } = await office();
    assert.deepEqual([results[0].late, siteMemories[0].entries], [true, []]);
  });

  test("something new puts a reviewed visit back before the office", async () => {
    const job = await scheduleJob(company);
    await pushAll(company.worker, [complete(job)]);
    const [visit] = (await office()).visits;
    const reviewedAt = new Date().toISOString();
    await pushAll(company.owner, [item("visit", visit.id, { reviewedAt })]);
    assert.equal((await office()).visits[0].reviewedAt, reviewedAt);

    await pushAll(company.worker, [answer(job, "pH", { numberValue: 9 })]);
    assert.equal((await office()).visits[0].reviewedAt, null);
  });

  test("a skip puts a reviewed visit back before the office", async () => {
    const job = await scheduleJob(company);
    await pushAll(company.worker, [start(job)]);
    await pushAll(company.owner, [
      item("job", job.id, { assigneeId: company.owner.user.id }),
    ]);
    const [{ id }] = (await office()).visits;
    const reviewedAt = new Date().toISOString();
    await pushAll(company.owner, [item("visit", id, { reviewedAt })]);
    await pushAll(company.worker, [skip(job, "Gate locked")]);
    assert.equal((await office()).visits[0].reviewedAt, null);
  });
});
