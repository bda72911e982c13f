import { LIMITS } from "@rules";
import Choice from "../../Choice";
import { Flag, MessageSquare } from "../../icons";
import LineList from "../fields/LineList";
import { listOrNone } from "../words";

const FLAG_HINT = "The office finds it under Needs attention.";

const CHECK_ANSWERS = [
  { value: null, label: "Neither" },
  { value: true, label: "Yes" },
  { value: false, label: "No" },
];

export const problemAnswer = {
  title: "Problem answer",
  icon: Flag,
  fields: ["problemAnswer"],
  summary: ({ row }) =>
    CHECK_ANSWERS.find(({ value }) => value === row.problemAnswer).label,
  Form: ({ editor: { row }, field }) => (
    <Choice
      label="Which answer is a problem?"
      hint={FLAG_HINT}
      layout="split"
      options={CHECK_ANSWERS}
      value={row.problemAnswer}
      onChange={field.at("problemAnswer").set}
    />
  ),
};

const problemsAmong = (options) => options.filter(({ problem }) => problem);

export const problemOptions = {
  title: "Problem answers",
  icon: Flag,
  // The options themselves are on the step's own screen, with their errors.
  appliesTo: "options",
  fields: [],
  summary: ({ row }) =>
    listOrNone(problemsAmong(row.options).map(({ label }) => label)),
  Form: ({ editor: { row }, field }) => (
    <Choice
      multiple
      label="Which answers are a problem?"
      hint={FLAG_HINT}
      options={row.options.map(({ id, label }) => ({ value: id, label }))}
      value={problemsAmong(row.options).map(({ id }) => id)}
      onChange={(ids) =>
        field.at("options").set(
          row.options.map((each) => ({
            ...each,
            problem: ids.includes(each.id),
          })),
        )
      }
    />
  ),
};

export const phrases = {
  title: "Ready phrases",
  icon: MessageSquare,
  fields: ["phrases"],
  summary: ({ row }) => listOrNone(row.phrases),
  Form: ({ field }) => (
    <LineList
      hint="The worker adds one to the note with a tap."
      noun="Phrase"
      addTitle="Add a phrase"
      field={field.at("phrases")}
      most={LIMITS.optionsPerStep}
    />
  ),
};
