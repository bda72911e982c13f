// A site's readings over time, and the facts that it remembers.
import { answersStep } from "../checklist/answers.js";
import { slotTitle } from "../checklist/items.js";
import {
  groupBy,
  indexMemory,
  seriesFields,
  seriesName,
} from "../checklist/memory.js";
import {
  formatRange,
  isImplausible,
  parseReading,
  sectionRuns,
} from "../checklist/index.js";
import { cleanText } from "../fields.js";

const isLogged = ({ step, value }) =>
  step.type === "reading" && step.ask !== "once" && value !== null;

/** One completed visit's line in its site's log. */
export const logEntry = ({ visit, template, evaluation }) => ({
  visitId: visit.id,
  jobId: visit.jobId,
  date: visit.date,
  completedAt: visit.completedAt,
  checklist: template.name,
  readings: evaluation.asked.filter(isLogged).map((item) => ({
    partId: item.part?.id ?? null,
    key: item.step.key,
    unit: item.step.unit,
    title: item.title,
    value: item.value,
    range: item.range,
    outOfRange: item.outOfRange,
    implausible: item.implausible,
  })),
});

const placeInLog = ({ date, completedAt, visitId }) =>
  `${date} ${completedAt} ${visitId}`;

/**
 * One series for each part, key and unit, so that units are never mixed. Points
 * run newest first, and of two entries for one visit the later in the list counts.
 */
export function logSeries(entries) {
  const byVisit = new Map(entries.map((entry) => [entry.visitId, entry]));
  const points = [...byVisit.values()]
    .sort((a, b) => (placeInLog(a) < placeInLog(b) ? 1 : -1))
    .flatMap(({ readings, ...visit }) =>
      readings.map((reading) => ({ ...visit, ...reading })),
    );
  const series = groupBy(points, ({ partId, key, unit }) =>
    JSON.stringify([partId, key, unit]),
  );
  return [...series].map(([id, own]) => ({
    id,
    title: own[0].title,
    unit: own[0].unit,
    points: own,
  }));
}

/**
 * Each ask-once step of a site, as [{id, step, part, title, checklists, series,
 * entry, value}]. `entry` is null if it was never recorded, and `value` where the
 * next visit will ask. Where templates share a fact, the first one describes it.
 */
export function siteFacts({ templates, parts, memory }) {
  const remembered = indexMemory(memory);
  const facts = new Map();
  for (const { step, part, checklist } of onceSlots(templates, parts)) {
    const series = seriesFields(step, part);
    const id = seriesName(series);
    if (facts.has(id)) {
      facts.get(id).checklists.push(checklist);
      continue;
    }
    const [entry = null] = remembered(step, part);
    facts.set(id, {
      id,
      step,
      part,
      title: slotTitle(step, part),
      checklists: [checklist],
      series,
      entry,
      value: entry && answersStep(step, entry.value) ? entry.value : null,
    });
  }
  return [...facts.values()];
}

function* onceSlots(templates, parts) {
  for (const template of templates) {
    for (const { section, steps } of sectionRuns(template)) {
      const owners = section?.repeat
        ? parts.filter(({ kind }) => kind === section.repeat.kind)
        : [null];
      const once = steps.filter(({ ask }) => ask === "once");
      for (const part of owners) {
        yield* once.map((step) => ({ step, part, checklist: template.name }));
      }
    }
  }
}

/** A visit asks again for an implausible fact, so saving one would correct nothing. */
function checkReading(step, typed) {
  const parsed = parseReading(typed, step);
  if (parsed.value == null || !isImplausible(step, parsed.value)) return parsed;
  const believable = { min: step.plausibleMin, max: step.plausibleMax };
  return { error: `This should be ${formatRange(believable, step.unit)}` };
}

/** The office's correction of a fact, as `{value}` or `{error}`. A reading comes as text. */
export function checkFact(step, input) {
  const checked =
    step.type === "reading"
      ? checkReading(step, input)
      : { value: typeof input === "string" ? cleanText(input) : input };
  if (checked.error || answersStep(step, checked.value)) return checked;
  return { error: "Give an answer" };
}
