// The export of answers: which days may be asked for, and what a row holds.
import { differenceInCalendarDays, parseISO } from "date-fns";
import { z } from "zod";
import { describeValue, flagsOf } from "../checklist/index.js";
import { day } from "../fields.js";
import { finishedAtOf } from "../visits.js";
import { answeredAt, hasAnswer } from "./record.js";

const daysIn = ({ from, to }) =>
  differenceInCalendarDays(parseISO(to), parseISO(from)) + 1;

export const exportRangeSchema = (mostDays) =>
  z
    .object({ from: day, to: day })
    .refine((range) => !(daysIn(range) < 1), {
      path: ["to"],
      error: "The last day can't be before the first",
    })
    .refine((range) => !(daysIn(range) > mostDays), {
      path: ["to"],
      error: `Export at most ${mostDays} days at a time`,
    });

export const exportFileName = ({ from, to }) => `answers-${from}-to-${to}.csv`;

export const EXPORT_COLUMNS = [
  "date",
  "customer",
  "address",
  "checklist",
  "worker",
  "part",
  "step",
  "value",
  "unit",
  "min",
  "max",
  "outOfRange",
  "flags",
  "cantDoReason",
  "product",
  "strength",
  "registration",
  "rate",
  "type",
  "section",
  "key",
  "recordedAt",
  "status",
  "finishedAt",
  "checklistVersion",
  "siteId",
  "jobId",
];

const materialCells = ({ name, amount, unit, ...label }) => ({
  value: amount,
  unit,
  product: name,
  strength: label.strength,
  registration: label.registration,
  rate: label.rate,
});

/** One set of cells for an answer, or one for each material. Numbers stay numbers. */
function valueCells({ step, value, range, outOfRange }) {
  if (value === null) return [{}];
  if (step.type === "reading") {
    return [{ value, unit: step.unit, ...range, outOfRange: `${outOfRange}` }];
  }
  if (step.type === "materials" && value.length > 0) {
    return value.map(materialCells);
  }
  const asItIs = step.type === "photo" || step.type === "signature";
  return [{ value: asItIs ? value : describeValue(step, value) }];
}

/** A remembered value has no row here: it has one on the day it was answered. */
export function exportRows({ visit, template, evaluation, ...names }) {
  const ofVisit = {
    ...names,
    date: visit.date,
    checklist: template.name,
    checklistVersion: template.version,
    status: visit.status,
    finishedAt: finishedAtOf(visit),
    siteId: visit.siteId,
    jobId: visit.jobId,
  };
  return evaluation.asked.filter(hasAnswer).flatMap((item) =>
    valueCells(item).map((cells) => ({
      ...ofVisit,
      ...cells,
      part: item.part?.name,
      section: item.section?.title,
      step: item.step.label,
      key: item.step.key,
      type: item.computed ? "calculation" : item.step.type,
      flags: flagsOf(item)
        .map(({ kind }) => kind)
        .join(" "),
      cantDoReason: item.cantDo,
      recordedAt: answeredAt(item),
    })),
  );
}
