import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { draftOf } from "../../../rules/index.js";
import {
  startCompany,
  startTestServer,
} from "../../../server/test/support/server.js";
import { FIVE_STEPS, scheduleJob } from "../../../server/test/support/work.js";
import {
  keepTemplateDraft,
  saveTemplateDraft,
  templateDrafts,
} from "../../src/services/database/index.js";
import { openPhone } from "./support/phone.js";

test("a checklist's draft stays through a download and a refused save, and goes once saved", async (t) => {
  const server = await startTestServer();
  const company = await startCompany(server);
  const phone = await openPhone(server, company.owner);
  t.after(() => phone.close().then(server.close));
  const id = randomUUID();
  const unsaved = { id, baseVersionId: null, draft: draftOf(FIVE_STEPS) };

  await phone.run(keepTemplateDraft, unsaved);
  await scheduleJob(company);
  await phone.sync();
  await assert.rejects(phone.run(saveTemplateDraft, { id, content: {} }));
  assert.deepEqual(await phone.read(templateDrafts), [unsaved]);

  await phone.run(saveTemplateDraft, { id, content: FIVE_STEPS });
  assert.deepEqual(await phone.read(templateDrafts), []);
});
