// An older edit that is sent again after a restore goes under a copy of the
// current version. No phone can send that copy again after a second restore.
import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { takeBackup } from "./support/backup.js";
import { startCompany, startTestServer } from "./support/server.js";
import {
  FIVE_STEPS,
  item,
  outcomes,
  pull,
  push,
  pushAll,
  saveTemplate,
  scheduleJob,
  start,
} from "./support/work.js";

async function companyWithLostCopy(t) {
  const server = await startTestServer();
  t.after(() => server.close());
  const company = await startCompany(server);
  const { owner } = company;
  const job = await scheduleJob(company);
  const { siteId, assigneeId, date } = job;
  const templateId = job.template.id;
  const edit = (name) => item("template", templateId, { name });
  const resend = (name) =>
    pushAll(owner, [{ ...edit(name), acceptedAt: "2020-01-01T00:00:00.000Z" }]);
  const versions = async () =>
    (await pull(owner)).templates
      .filter(({ id }) => id === templateId)
      .sort((a, b) => b.version - a.version);

  const backup = await takeBackup(server.db);
  await resend("An older edit");
  await resend("Another");
  const [copy] = await versions();
  assert.deepEqual([copy.version, copy.name], [5, job.template.name]);
  await backup.restore();

  const onCopy = { siteId, date, templateVersionId: copy.versionId };
  const jobOnCopy = (fields) =>
    item("job", randomUUID(), { ...onCopy, templateId, assigneeId, ...fields });
  return { ...company, job, copy, onCopy, jobOnCopy, edit, resend, versions };
}

test("a job that names a lost copy gets it, and the current checklist stays current", async (t) => {
  const { owner, copy, jobOnCopy, edit, resend, versions } =
    await companyWithLostCopy(t);
  await pushAll(owner, [edit("The newest")]);
  const planned = jobOnCopy();
  await pushAll(owner, [planned]);

  const job = (await pull(owner)).jobs.find(
    ({ id }) => id === planned.entityId,
  );
  assert.equal(job.templateVersionId, copy.versionId);
  const [current, recovered] = await versions();
  assert.equal(current.name, "The newest");
  assert.deepEqual(
    [recovered.versionId, recovered.name, recovered.steps],
    [copy.versionId, copy.name, copy.steps],
  );
  await resend("An older edit");
  assert.equal((await versions())[0].name, "The newest");
});

test("work begun on a lost copy arrives, though the job has another checklist now", async (t) => {
  const { owner, worker, job, copy, onCopy, versions } =
    await companyWithLostCopy(t);
  const other = await saveTemplate(owner, { ...FIVE_STEPS, name: "Other" });
  await pushAll(owner, [item("job", job.id, { templateId: other.id })]);
  await pushAll(worker, [start(job, { visit: onCopy })]);

  const [visit] = (await pull(owner)).visits;
  assert.equal(visit.templateVersionId, copy.versionId);
  assert.equal((await versions()).length, 2);
});

test("a version that copies nothing is waited for", async (t) => {
  const { owner, jobOnCopy, versions } = await companyWithLostCopy(t);
  const planned = jobOnCopy({ templateVersionId: randomUUID() });
  assert.deepEqual(outcomes(await push(owner, [planned])), ["waiting"]);
  assert.equal((await versions()).length, 1);
});
