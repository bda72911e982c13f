import { useEffect, useState } from "react";
import * as database from "@/services/database";
import { ON_SCREEN, visitToWork } from "@/services/database/queries/working";
import log from "@/utils/log";
import { messageOf, read, run } from "../data";
import { photoUri } from "../photos";
import { startStop } from "../stops";
import { createRun } from "./createRun";

const PROGRESS = "progress";

async function addParts(tx, { visitId, parts }) {
  for (const part of parts) await database.addPart(tx, { visitId, ...part });
  return (await tx.get("visits", visitId)).basis.parts;
}

function storageOf(visitId) {
  const write = (operation, input) => run(operation, { visitId, ...input });
  return {
    saveAnswer: (slot, answer) =>
      write(database.saveAnswer, { ...slot, answer }),
    clearAnswer: (slot) => write(database.clearAnswer, slot),
    addPhoto: (slot, picture) =>
      write(database.addPhoto, { ...slot, ...picture }),
    saveSignature: (slot, signature) =>
      write(database.saveSignature, { ...slot, ...signature }),
    deletePhoto: ({ id }) => write(database.deletePhoto, { photoId: id }),
    addParts: (parts) => write(addParts, { parts }),
    retirePart: ({ id }) => write(database.retirePart, { partId: id }),
    saveProgress: (value) =>
      write(database.saveDraft, { name: PROGRESS, value }),
    photoUri,
  };
}

async function openRun({ jobId, visitId }) {
  visitId ??= (await startStop(jobId)).id;
  const { visit, site, customer, drafts, ...record } = await read(visitToWork, {
    visitId,
  });
  const store = createRun({
    record: { ...record, date: visit.date },
    progress: drafts[PROGRESS],
    storage: storageOf(visitId),
  });
  return { store, visitId, site, customer };
}

const markOnScreen = (visitId, value) =>
  run(database.saveDraft, { visitId, name: ON_SCREEN, value }).catch(() =>
    log.warn("draft.failed", visitId),
  );

/**
 * Opens a visit, starting the job if need be: `{store, visitId, site, customer}`,
 * `{problem}`, or null meanwhile. It is read once, so a download never disturbs it.
 */
export function useVisitRun({ jobId, visitId }) {
  const [opened, setOpened] = useState(null);
  useEffect(() => {
    openRun({ jobId, visitId }).then(setOpened, (error) =>
      setOpened({ problem: messageOf(error) }),
    );
  }, [jobId, visitId]);

  const openId = opened?.visitId;
  useEffect(() => {
    if (!openId) return;
    markOnScreen(openId, true);
    return () => void markOnScreen(openId, null);
  }, [openId]);
  return opened;
}
