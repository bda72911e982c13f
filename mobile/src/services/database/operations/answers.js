import { answerFields, pickFields } from "../../../../../rules/index.js";
import { recordInstead } from "../outbox.js";
import {
  nextInstant,
  openVisit,
  requireRoom,
  rowsInSlot,
  slotOf,
} from "./openVisit.js";

export async function removeResults(tx, visit, results) {
  for (const result of results) {
    await recordInstead(tx, {
      entity: "stepResult",
      entityId: result.id,
      op: "delete",
      payload: {
        ...slotOf(visit, result),
        recordedAt: await nextInstant(tx, visit),
      },
    });
  }
}

/** `answer` is the whole answer, such as `{numberValue: 7.4}`. Answers the saved row. */
export async function saveAnswer(tx, { answer, ...slot }) {
  const visit = await openVisit(tx, slot.visitId);
  const [earlier] = await rowsInSlot(tx, "results", slot);
  if (!earlier) await requireRoom(tx, "results", visit);
  const id = earlier?.id ?? tx.newId();
  await recordInstead(tx, {
    entity: "stepResult",
    entityId: id,
    payload: {
      ...slotOf(visit, slot),
      ...pickFields(answer, Object.keys(answerFields)),
      recordedAt: await nextInstant(tx, visit),
    },
  });
  return tx.get("results", id);
}

export async function clearAnswer(tx, slot) {
  const visit = await openVisit(tx, slot.visitId);
  await removeResults(tx, visit, await rowsInSlot(tx, "results", slot));
}

/** Keeps any JSON value under a name until the visit ends. Null removes it. */
export async function saveDraft(tx, { visitId, name, value }) {
  const id = `${visitId}/${name}`;
  const visit = await tx.get("visits", visitId);
  if (value == null || visit?.status !== "started") {
    await tx.remove("drafts", "WHERE id = ?", [id]);
  } else {
    await tx.put("drafts", { id, visitId, name, value });
  }
}
