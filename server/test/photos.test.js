import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { describe, test } from "node:test";
import { LIMITS } from "../../rules/index.js";
import { companyForEachTest } from "./support/company.js";
import { ok, refused, startCompany } from "./support/server.js";
import {
  item,
  photo,
  pull,
  push,
  pushAll,
  scheduleJob,
} from "./support/work.js";

const jpeg = (text) =>
  Buffer.concat([Buffer.from("ffd8ffe0", "hex"), Buffer.from(text)]);

const upload = (person, id, bytes = jpeg("pool"), type = "image/jpeg") =>
  person.post(`/photos/${id}`, bytes, { "content-type": type });

describe("photos", () => {
  const company = companyForEachTest();

  async function takePhoto() {
    const job = await scheduleJob(company);
    const row = photo(job, "After photo");
    await pushAll(company.worker, [row]);
    return { job, row, id: row.entityId };
  }

  test("only the person who took a photo can upload it, after its row", async () => {
    await refused(upload(company.worker, randomUUID()), 404, "photo_unknown");
    const { id } = await takePhoto();
    await refused(upload(company.owner, id), 404, "photo_unknown");
    const before = await pull(company.owner);
    assert.equal(before.photos[0].remoteUrl, null);

    const { remoteUrl } = await ok(upload(company.worker, id));
    const after = await pull(company.owner, { since: before.cursor });
    assert.equal(after.photos[0].remoteUrl, remoteUrl);
  });

  test("only its author and the office can read it", async () => {
    const { id } = await takePhoto();
    const { remoteUrl } = await ok(upload(company.worker, id));
    const rival = await startCompany(company.server);
    await refused(
      company.server.stranger.get(remoteUrl),
      401,
      "session_expired",
    );
    await refused(
      (await company.hire(randomUUID())).get(remoteUrl),
      404,
      "photo_unknown",
    );
    await refused(rival.owner.get(remoteUrl), 404, "photo_unknown");

    const reply = await company.dispatcher.get(remoteUrl);
    assert.deepEqual(reply.body, jpeg("pool"));
    assert.equal(reply.headers.get("content-type"), "image/jpeg");
    assert.equal(reply.headers.get("cache-control"), "no-store");
  });

  test("an upload can be repeated, and the first bytes stay", async () => {
    const { id } = await takePhoto();
    const { remoteUrl } = await ok(upload(company.worker, id));
    await ok(upload(company.worker, id, jpeg("other")));
    assert.deepEqual(await ok(company.worker.get(remoteUrl)), jpeg("pool"));
  });

  test("the size and the type are checked", async () => {
    const { id } = await takePhoto();
    const { worker } = company;
    await refused(
      upload(worker, id, Buffer.from("<script>")),
      400,
      "photo_unreadable",
    );
    await refused(
      upload(worker, id, jpeg(""), "image/png"),
      400,
      "photo_unreadable",
    );
    await refused(
      upload(worker, id, jpeg(""), "image/svg+xml"),
      415,
      "unsupported_type",
    );
    const tooLarge = await company.server.app.inject({
      method: "POST",
      url: `/photos/${id}`,
      headers: {
        authorization: `Bearer ${worker.token}`,
        "content-type": "image/jpeg",
      },
      body: jpeg("x".repeat(LIMITS.photoBytes)),
    });
    assert.equal(tooLarge.json().code, "too_large");
  });

  test("a delete removes the bytes and beats a late upload", async () => {
    const { id, row } = await takePhoto();
    const { remoteUrl } = await ok(upload(company.worker, id));
    await pushAll(company.worker, [
      item("photo", id, {}, "delete"),
      { ...row, id: randomUUID() },
    ]);
    await refused(upload(company.worker, id), 410, "photo_deleted");
    await refused(company.owner.get(remoteUrl), 404, "photo_unknown");
    assert.deepEqual((await pull(company.owner)).photos, []);
  });

  test("a step takes ten photos", async () => {
    const job = await scheduleJob(company);
    const eleven = Array.from({ length: 11 }, () => photo(job, "After photo"));
    const results = await push(company.worker, eleven);
    assert.deepEqual(
      results.map(({ status }) => status),
      [...Array(10).fill("applied"), "rejected"],
    );
  });
});
