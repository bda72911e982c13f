// The page that a customer or an inspector gets. It is given no gate or access
// notes and no positions, so it cannot show them.
import { format, parseISO } from "date-fns";
import Mustache from "mustache";
import { formatRange } from "../checklist/index.js";
import {
  answerLines,
  hasAnswer,
  recordItems,
  underHeadings,
} from "./record.js";
import { REPORT_PAGE } from "./reportPage.js";

const fullDay = (day) => format(parseISO(day), "MMM d, yyyy");
const moment = (instant) => format(parseISO(instant), "MMM d, h:mm a (O)");

const isNote = (item) => item.step.type === "note" && item.value !== null;

/** The notes that a report could hold. */
export const reportableNotes = (evaluation) =>
  recordItems(evaluation).filter(isNote);

/** An optional note is often for the office, and a remembered one may be a gate code. */
export const usualNoteIds = (evaluation) =>
  reportableNotes(evaluation)
    .filter(({ step }) => step.required && step.ask === "visit")
    .map(({ id }) => id);

export const reportTitle = ({ customer, visit }) =>
  `${customer} ${visit.date}`.replace(/[\\/:*?"<>|#%\s]+/g, " ").trim();

const isFlagged = (item) =>
  Boolean(item.outOfRange || item.problem || item.cantDo || !item.done);

function detailsOf(item) {
  const range = formatRange(item.range, item.step.unit);
  return [
    range && `${item.outOfRange ? "Should be" : "Range:"} ${range}`,
    item.problem && "Needs attention",
    item.state === "remembered" &&
      `On file from ${fullDay(item.remembered.date)}`,
  ].filter(Boolean);
}

const rowOf = (item) => ({
  label: item.computed ? `${item.step.label} (calculated)` : item.step.label,
  lines: answerLines(item),
  details: detailsOf(item),
  flagged: isFlagged(item),
});

const figuresOf = (items, type, pictures) =>
  items
    .filter((item) => item.step.type === type)
    .flatMap((item) =>
      item.photos.map((photo) => ({
        type,
        source: pictures[photo.id],
        caption: type === "photo" ? item.title : `${item.title}: ${item.value}`,
        detail: moment(photo.takenAt),
      })),
    );

function factsOf({ customer, address, worker, visit }) {
  const time = (instant) => instant && moment(instant);
  return Object.entries({
    Customer: customer,
    Address: address,
    Date: fullDay(visit.date),
    "Done by": worker,
    Started: time(visit.startedAt),
    Completed: time(visit.completedAt),
    Skipped: time(visit.skippedAt),
  })
    .filter(([, text]) => text)
    .map(([label, text]) => ({ label, text }));
}

const SHOWN_FLAGS = ["outOfRange", "problem", "cantDo"];

function noticesOf({ visit, evaluation }, figures) {
  const absent = figures.filter(({ source }) => !source).length;
  return [
    visit.skipReason && `This visit was skipped: ${visit.skipReason}`,
    ...evaluation.flags
      .filter(({ kind }) => SHOWN_FLAGS.includes(kind))
      .map(({ message }) => message),
    absent > 0 &&
      `${absent} of ${figures.length} pictures could not be included.`,
  ].filter(Boolean);
}

const footerOf = ({ template, visit }) =>
  [
    `Checklist version ${template.version}`,
    `Job ${visit.jobId}`,
    template.keepYears &&
      `Keep this record for ${template.keepYears} ${template.keepYears === 1 ? "year" : "years"}`,
  ]
    .filter(Boolean)
    .join(" · ");

/**
 * A whole HTML page. `company`, `customer`, `address` and `worker` are text,
 * `pictures` holds data URIs by photo id, and `noteIds` names the notes to print.
 */
export function renderReport(report) {
  const { visit, evaluation, pictures } = report;
  const noteIds = new Set(report.noteIds ?? usualNoteIds(evaluation));
  const isPrinted = (item) => {
    if (isNote(item)) return noteIds.has(item.id);
    if (hasAnswer(item)) return item.photos.length === 0 || isFlagged(item);
    if (item.state === "remembered") return true;
    return visit.status === "completed" && item.step.required && !item.done;
  };
  const answered = evaluation.asked.filter(hasAnswer);
  const photos = figuresOf(answered, "photo", pictures);
  const signatures = figuresOf(answered, "signature", pictures);
  const gallery = (heading, figures) => ({
    heading,
    figures: figures.filter(({ source }) => source),
  });

  return Mustache.render(REPORT_PAGE, {
    title: reportTitle(report),
    company: report.company,
    checklist: report.template.name,
    facts: factsOf(report),
    notices: noticesOf(report, [...photos, ...signatures]),
    sections: underHeadings(recordItems(evaluation).filter(isPrinted)).map(
      ({ title, items }) => ({ heading: title, rows: items.map(rowOf) }),
    ),
    galleries: [
      gallery("Photos", photos),
      gallery("Signed", signatures),
    ].filter(({ figures }) => figures.length > 0),
    footer: footerOf(report),
  });
}
