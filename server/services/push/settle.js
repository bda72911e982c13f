// Works out what follows from the visits that a push has touched: which
// readings are out of range, what is flagged, and what the site remembers.
import { isDeepStrictEqual } from "node:util";
import {
  currentBasis,
  evaluateVisit,
  finishedAtOf,
  rememberedOf,
} from "../../../rules/index.js";
import { live } from "../rows.js";
import { photoView, resultView } from "../views.js";
import {
  addToMemory,
  memoryOf,
  noLaterThan,
  rebuildMemory,
} from "./siteMemory.js";

async function siteBasis(rows, visit) {
  const { entries } = await memoryOf(rows, visit.siteId);
  return currentBasis({
    parts: await rows.children("siteParts", visit.siteId),
    memory: entries.filter(({ visitId }) => visitId !== visit.id),
  });
}

function markRanges(rows, results, evaluation) {
  const outside = new Set(
    evaluation.asked
      .filter((item) => item.outOfRange)
      .map((item) => item.result?.id),
  );
  for (const result of results) {
    const outOfRange = outside.has(result.id);
    if (outOfRange !== result.outOfRange) {
      rows.put("results", { ...result, outOfRange, writtenBy: null });
    }
  }
}

function flagsOfCompleted({ flags, missing }) {
  if (missing.length === 0) return flags;
  const [first, ...others] = missing;
  const rest = others.length > 0 ? ` and ${others.length} more` : "";
  return [
    ...flags,
    {
      kind: "missing",
      stepId: first.step.id,
      partId: first.part?.id ?? null,
      message: `Not answered: ${first.title}${rest}`,
    },
  ];
}

const hasNewFlag = (before, after) =>
  after.some((flag) => !before.some((old) => old.message === flag.message));

async function settleVisit(rows, before) {
  const { content: template } = await rows.find(
    "templateVersions",
    before.templateVersionId,
  );
  const results = live(await rows.children("results", before.id));
  const photos = live(await rows.children("photos", before.id));
  const basis = before.basis ?? (await siteBasis(rows, before));
  const evaluation = evaluateVisit({
    visit: before,
    template,
    basis,
    results: results.map(resultView),
    photos: photos.map(photoView),
  });
  markRanges(rows, results, evaluation);

  const visit = { ...before };
  if (visit.status === "completed") {
    visit.basis = basis;
    visit.flags = flagsOfCompleted(evaluation);
  }
  if (visit.status === "skipped") visit.flags = evaluation.flags;
  if (hasNewFlag(before.flags, visit.flags)) visit.reviewedAt = null;
  visit.remembered = visit.isRecord
    ? rememberedOf({
        visit,
        template,
        evaluation,
        at: noLaterThan(visit.finishReceivedAt, finishedAtOf(visit)),
      })
    : null;
  return rows.put("visits", visit);
}

export async function settleVisits({ rows, touchedVisits }) {
  const ids = [...touchedVisits];
  const visits = [];
  for (const id of ids) visits.push(await rows.find("visits", id));

  const siteIds = visits.map(({ siteId }) => siteId);
  await rows.preloadChildren("results", ids);
  await rows.preloadChildren("photos", ids);
  await rows.preloadChildren("siteParts", siteIds);
  await rows.preload("siteMemories", siteIds);

  const staleSites = new Set();
  for (const before of visits) {
    const visit = await settleVisit(rows, before);
    if (isDeepStrictEqual(before.remembered ?? null, visit.remembered))
      continue;
    if (before.remembered) staleSites.add(visit.siteId);
    else await addToMemory(rows, visit);
  }
  for (const siteId of staleSites) await rebuildMemory(rows, siteId);
}
