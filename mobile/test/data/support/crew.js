// A company on the real server, and what its people do on their phones.
import assert from "node:assert/strict";
import { randomBytes } from "node:crypto";
import fastifyPlugin from "fastify-plugin";
import {
  startCompany,
  startTestServer,
} from "../../../../server/test/support/server.js";
import {
  item,
  pushAll,
  scheduleJob,
  stepOf,
} from "../../../../server/test/support/work.js";
import {
  addPhoto,
  completeJob,
  saveAnswer,
  saveSignature,
  startJob,
} from "../../../src/services/database/index.js";
import { openPhone } from "./phone.js";

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;

/** All that it opens is closed when the test `t` ends. `hooks` are Fastify's. */
export async function startCrew(t, hooks = {}) {
  const guard = fastifyPlugin(async (app) => {
    for (const [name, hook] of Object.entries(hooks)) app.addHook(name, hook);
  });
  const server = await startTestServer({ guards: [guard] });
  const phones = [];
  t.after(async () => {
    for (const phone of phones) await phone.close();
    await server.close();
    assert.deepEqual(
      phones.flatMap(({ errors }) => errors),
      [],
    );
  });
  const company = await startCompany(server);
  return {
    ...company,
    server,
    faults: server.faults,
    schedule: (options) => scheduleJob(company, options),
    changeJob: (job, payload, op) =>
      pushAll(company.dispatcher, [item("job", job.id, payload, op)]),
    async phoneOf(person, options) {
      phones.push(await openPhone(server, person, options));
      return phones.at(-1);
    },
  };
}

/** A worker's phone that has downloaded one job, for the customer Ada Marsh. */
export async function workerWithJob(t, { hooks, content, ...options } = {}) {
  const crew = await startCrew(t, hooks);
  const job = await crew.schedule({ content, customer: "Ada Marsh" });
  const phone = await crew.phoneOf(crew.worker, options);
  crew.faults.forgetRequests();
  return { crew, faults: crew.faults, job, phone };
}

const picture = (start) =>
  Buffer.concat([Buffer.from(start, "hex"), randomBytes(600)]).toString(
    "base64",
  );

export const jpeg = () => picture("ffd8ffe0");
export const png = () => picture("89504e470d0a1a0a");

/** Starts a job from `schedule`, and gives its steps by label. */
export async function begin(phone, job) {
  const { id: visitId } = await phone.run(startJob, { jobId: job.id });
  const slot = (label) => ({ visitId, stepId: stepOf(job, label).id });
  const visit = {
    visitId,
    slot,
    answer: (label, answer) =>
      phone.run(saveAnswer, { ...slot(label), answer }),
    photo: (base64 = jpeg()) =>
      phone.run(addPhoto, { ...slot("After photo"), base64 }),
    sign: (signerName) =>
      phone.run(saveSignature, {
        ...slot("Customer sign-off"),
        base64: png(),
        signerName,
      }),
    complete: () => phone.run(completeJob, { visitId }),
    /** Answers the required steps of the five-step checklist, and completes. */
    async finish({ ph = 7.4 } = {}) {
      await visit.answer("Skimmed", { boolValue: true });
      await visit.answer("pH", { numberValue: ph });
      await visit.photo();
      await visit.sign("Ada Marsh");
      return visit.complete();
    },
  };
  return visit;
}

export const work = async (phone, job, answers) =>
  (await begin(phone, job)).finish(answers);

export const rowsOf = (phone, table) =>
  phone.read((tx) => tx.list(table, "ORDER BY id"));

export const namesOn = async (phone) =>
  (await rowsOf(phone, "customers")).map(({ name }) => name).sort();

export function assertBadge(phone, pending, failed = 0) {
  const { status } = phone;
  assert.deepEqual(
    { pending: status.pending, failed: status.failed },
    { pending, failed },
  );
}
