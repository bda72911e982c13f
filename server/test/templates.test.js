import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { describe, test } from "node:test";
import { companyForEachTest } from "./support/company.js";
import { refused, startCompany } from "./support/server.js";
import {
  item,
  pull,
  push,
  pushAll,
  saveTemplate,
  scheduleJob,
} from "./support/work.js";

const checklist = (label) => ({
  name: "Gate round",
  steps: [{ type: "check", label }],
});

describe("templates", () => {
  const company = companyForEachTest();

  test("an edit is a new version, and existing jobs keep theirs", async () => {
    const { owner } = company;
    const first = await saveTemplate(owner, checklist("Locked?"));
    const older = await scheduleJob(company, { template: first });
    assert.equal(
      (await saveTemplate(owner, checklist("Locked?"), first.id)).version,
      1,
    );
    assert.equal(
      (await saveTemplate(owner, checklist("Oiled?"), first.id)).version,
      2,
    );
    const newer = await scheduleJob(company, { template: first });
    await pushAll(owner, [
      item("job", older.id, { templateId: first.id, routeOrder: 3 }),
    ]);

    const { jobs, templates } = await pull(company.worker);
    const labelOf = ({ id }) => {
      const { templateVersionId } = jobs.find((job) => job.id === id);
      return templates.find(({ versionId }) => versionId === templateVersionId)
        .steps[0].label;
    };
    assert.deepEqual([labelOf(older), labelOf(newer)], ["Locked?", "Oiled?"]);
  });

  test("two offline edits are both kept, and each job has the steps it was given", async () => {
    const template = await saveTemplate(company.owner, checklist("Locked?"));
    const job = await scheduleJob(company, { template });
    const editAndSchedule = (label) => {
      const versionId = randomUUID();
      return [
        item("template", template.id, { versionId, ...checklist(label) }),
        item("job", randomUUID(), {
          ...job,
          templateVersionId: versionId,
          templateVersion: 2,
        }),
      ];
    };
    await pushAll(company.owner, editAndSchedule("Oiled?"));
    await pushAll(company.dispatcher, editAndSchedule("Painted?"));

    const { jobs, templates } = await pull(company.owner);
    assert.deepEqual(
      jobs.map((each) => each.templateVersion).sort(),
      [1, 2, 3],
    );
    assert.deepEqual(
      templates.map(({ version, steps }) => [version, steps[0].label]).sort(),
      [
        [1, "Locked?"],
        [2, "Oiled?"],
        [3, "Painted?"],
      ],
    );
  });

  test("a checklist that can't be finished is refused by its step", async () => {
    const content = {
      name: "Bad",
      steps: [{ type: "reading", label: "Depth", min: 5, max: 1 }],
    };
    const id = randomUUID();
    const { message } = await refused(
      company.owner.put(`/templates/${id}`, content),
      400,
      "invalid_request",
    );
    assert.match(message, /Depth/);
    const [result] = await push(company.owner, [item("template", id, content)]);
    assert.deepEqual([result.status, result.message], ["rejected", message]);
  });

  test("archiving adds no version and can be undone", async () => {
    const { id } = await saveTemplate(company.owner);
    const state = async () =>
      (await pull(company.owner)).templates.map((t) => [t.version, t.archived]);
    await pushAll(company.owner, [item("template", id, {}, "delete")]);
    assert.deepEqual(await state(), [[1, true]]);
    await pushAll(company.owner, [item("template", id, { archived: false })]);
    assert.deepEqual(await state(), [[1, false]]);
  });

  test("another company's checklist can't be replaced", async () => {
    const { id } = await saveTemplate(company.owner);
    const rival = await startCompany(company.server);
    await refused(
      rival.owner.put(`/templates/${id}`, checklist("Mine?")),
      403,
      "forbidden",
    );
  });
});
