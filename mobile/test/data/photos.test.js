import assert from "node:assert/strict";
import { test } from "node:test";
import { pull } from "../../../server/test/support/work.js";
import {
  deletePhoto,
  loadVisit,
  photoBytes,
  syncQueue,
} from "../../src/services/database/index.js";
import { photoUri } from "../../src/services/sync/photos.js";
import {
  assertBadge,
  begin,
  jpeg,
  rowsOf,
  SECOND,
  work,
  workerWithJob,
} from "./support/crew.js";

const UPLOAD = "POST /photos/:id";

async function visitInProgress(t, hooks) {
  const { crew, job, phone } = await workerWithJob(t, { hooks });
  return { crew, phone, visit: await begin(phone, job) };
}

const uriOn = (phone, photo) =>
  photoUri({ db: phone.state.db, client: phone.session.api() }, photo);

const received = async (crew) =>
  (await pull(crew.owner)).photos.filter(({ remoteUrl }) => remoteUrl).length;

test("a photo shows after a relaunch, and the office gets the same bytes", async (t) => {
  const { crew, phone, visit } = await visitInProgress(t);
  const base64 = jpeg();
  const photo = await visit.photo(base64);
  await phone.relaunch();
  const uri = `data:image/jpeg;base64,${base64}`;
  assert.equal(await uriOn(phone, photo), uri);

  await phone.idle();
  const office = await crew.phoneOf(crew.dispatcher);
  assert.equal(await uriOn(office, (await rowsOf(office, "photos"))[0]), uri);
});

test("a photo that hangs delays no status and no new job, and the badge waits for it", async (t) => {
  const { crew, phone, visit } = await visitInProgress(t);
  const upload = crew.faults.hold(UPLOAD);
  await visit.photo();
  await phone.session.workplaces().syncNow();
  await upload.arrived;

  const second = await crew.schedule();
  await phone.session.workplaces().syncNow();
  await work(phone, second);
  await phone.session.workplaces().syncNow();
  const { jobs } = await pull(crew.owner);
  assert.equal(jobs.find(({ id }) => id === second.id).status, "completed");
  assertBadge(phone, 3);

  upload.release();
  await phone.idle();
  assertBadge(phone, 0);
});

test("a photo that always fails lets the others go, and attaches when it comes", async (t) => {
  const failing = new Set();
  const { crew, phone, visit } = await visitInProgress(t, {
    async onRequest({ params }, reply) {
      if (failing.has(params.id)) reply.hijack().raw.destroy();
    },
  });
  failing.add((await visit.photo()).id);
  await visit.finish();
  await phone.sync();
  assert.equal(await received(crew), 2);
  assertBadge(phone, 1);
  const office = await crew.phoneOf(crew.dispatcher);
  const { photos } = await office.read(loadVisit, visit);
  assert.equal(
    await uriOn(
      office,
      photos.find(({ id }) => failing.has(id)),
    ),
    null,
  );

  failing.clear();
  await phone.wait(5 * SECOND);
  assert.equal(await received(crew), 3);
  assertBadge(phone, 0);
});

test("a refused photo shows Error, is kept, and goes on Retry", async (t) => {
  const { crew, phone, visit } = await visitInProgress(t);
  crew.faults.fail(UPLOAD, 413, { times: 1 });
  await visit.photo();
  await phone.sync();
  await phone.sync();
  assertBadge(phone, 1, 1);
  assert.equal((await phone.read(syncQueue))[0].entity, "photoBytes");
  await phone.retry();
  assert.equal(await received(crew), 1);
});

test("a delete beats an upload that is on its way", async (t) => {
  const { crew, phone, visit } = await visitInProgress(t);
  const upload = crew.faults.hold(UPLOAD);
  const { id: photoId } = await visit.photo();
  await phone.session.workplaces().syncNow();
  await upload.arrived;
  await phone.run(deletePhoto, { photoId });
  await phone.session.workplaces().syncNow();
  upload.release();
  await phone.idle();
  assertBadge(phone, 0);
  assert.deepEqual((await pull(crew.owner)).photos, []);
  assert.equal(await phone.read(photoBytes, { photoId }), null);
});

test("a step takes ten photos, and only pictures", async (t) => {
  const { visit } = await visitInProgress(t);
  await assert.rejects(visit.photo(btoa("<html>")), { code: "invalid" });
  for (let taken = 0; taken < 10; taken++) await visit.photo();
  await assert.rejects(visit.photo(), { code: "too_many_photos" });
});

test("signing again replaces the ink and the name", async (t) => {
  const { crew, phone, visit } = await visitInProgress(t);
  await visit.sign("Ada");
  await phone.sync();
  await visit.sign("Ada Marsh");
  await phone.sync();
  const { photos, results } = await pull(crew.owner);
  assert.deepEqual(
    [photos.length, results.map(({ signerName }) => signerName)],
    [1, ["Ada Marsh"]],
  );
});

test("sent work is kept for 14 days, and unsent work for good", async (t) => {
  const { crew, phone, visit } = await visitInProgress(t);
  const sent = await visit.photo();
  await phone.sync();
  crew.faults.fail(UPLOAD, 503);
  const unsent = await visit.photo();
  await phone.sync();
  const held = async () => [
    (await rowsOf(phone, "outbox")).length,
    Boolean(await phone.read(photoBytes, { photoId: sent.id })),
    Boolean(await phone.read(photoBytes, { photoId: unsent.id })),
  ];

  phone.clock.advance({ years: 1 });
  await phone.sync();
  assert.deepEqual(await held(), [3, true, true], "a wrong clock drops none");
  phone.clock.set(new Date());
  const clocks = [phone.clock, crew.server.clock];
  for (const clock of clocks) clock.advance({ days: 13 });
  await phone.sync();
  assert.deepEqual(await held(), [3, true, true]);
  for (const clock of clocks) clock.advance({ days: 2 });
  await phone.sync();
  assert.deepEqual(await held(), [0, false, true]);
});
