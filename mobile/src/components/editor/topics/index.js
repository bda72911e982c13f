// What sits behind "More". A topic is a row that opens a sheet with its `Form`,
// and it answers for the errors of its `fields`.
import { allowMultiple, fieldsOfType, isStepRow } from "@rules";
import { phrases, problemAnswer, problemOptions } from "./answers";
import { doses } from "./doses";
import { history } from "./history";
import { calculation, picks, plausible, ranges } from "./readings";
import { condition, frequency, help } from "./showing";

const TOPICS = [
  condition,
  frequency,
  help,
  problemAnswer,
  problemOptions,
  picks,
  plausible,
  ranges,
  calculation,
  phrases,
  doses,
  history,
];

const SWITCHES = [
  {
    name: "multiple",
    title: "Allow several answers",
    change: allowMultiple,
  },
  {
    name: "regulated",
    title: "Regulated products",
    subtitle: "Each needs its registration number and rate.",
  },
  {
    name: "offerLast",
    title: "Offer the last answer",
    subtitle: "The worker's own, such as a licence number.",
  },
  {
    name: "tellsOffice",
    title: "Tell the office",
    subtitle: "A visit with this note is listed under Needs attention.",
  },
  {
    name: "identifiesWorker",
    title: "Identifies the worker",
    subtitle: "Kept out of site history, and erased with their account.",
  },
  {
    name: "allowCantDo",
    title: "Allow “Can't do”",
    subtitle: "A reason stands in for the answer, and is flagged.",
  },
];

const has = (row, field) =>
  isStepRow(row) ? fieldsOfType(row.type).includes(field) : field in row;

export const topicsOf = (row) =>
  TOPICS.filter((topic) => has(row, topic.appliesTo ?? topic.fields[0]));

export const switchesOf = (row) =>
  SWITCHES.filter(({ name }) => has(row, name));

export const topicAt = ([field]) =>
  TOPICS.find(({ fields }) => fields.includes(field)) ?? null;
