import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { CONFLICTS, describeConflict } from "../../../rules/index.js";
import { answer, item, push } from "../../../server/test/support/work.js";
import {
  delayWords,
  refusalWords,
} from "../../src/components/syncStatus/problemWords.js";
import { startCrew } from "./support/crew.js";

test("the server's refusals are put without its field names", async (t) => {
  const crew = await startCrew(t);
  const job = await crew.schedule();
  const refusalOf = async (person, sent) => {
    const [{ message }] = await push(person, [sent]);
    return refusalWords({ lastError: message });
  };
  const strayAnswer = answer(job, "Notes", { text: "A", stepId: randomUUID() });
  const toStranger = item("job", job.id, { assigneeId: randomUUID() });
  const nameless = item("customer", randomUUID(), { name: "" });
  const newCustomer = item("customer", randomUUID(), { name: "Ben" });

  assert.deepEqual(await refusalOf(crew.worker, strayAnswer), {
    cause: "It does not fit the checklist that the office has for this job.",
  });
  assert.deepEqual(await refusalOf(crew.owner, toStranger), {
    cause: "The chosen worker is not in the company.",
  });
  assert.deepEqual(await refusalOf(crew.worker, newCustomer), {
    cause: "Only the office can make this change.",
  });
  assert.deepEqual(await refusalOf(crew.owner, nameless), {
    cause: "The office's system can't take it.",
    detail: "name: This can't be empty",
  });
});

test("an item that waits its turn is not called a failed try", () => {
  const tried = { attempts: 2, lastError: "siteId: not here yet." };
  assert.match(delayWords({ ...tried, isWaiting: true }), /^It needs an earl/);
  assert.match(delayWords(tried), /^Tried 2 times/);
});

test("every conflict says what became of the work", () => {
  for (const code of Object.keys(CONFLICTS)) {
    const outcome = describeConflict(code).replace(CONFLICTS[code], "");
    assert.match(outcome, /kept|counts|filed/, code);
  }
});
