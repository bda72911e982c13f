import { conditionWords } from "@rules";
import Choice from "../../Choice";
import { CalendarDays, Eye, Info } from "../../icons";
import ConditionField from "../fields/ConditionField";
import NumberField from "../fields/NumberField";
import WordsField from "../fields/WordsField";
import { askWords } from "../words";

export const condition = {
  title: "When to show",
  icon: Eye,
  fields: ["when"],
  summary: ({ row, draft }) =>
    row.when ? `Only if ${conditionWords(row.when, draft)}` : "Always",
  Form: ({ editor, field }) => (
    <ConditionField
      editor={editor}
      field={field.at("when")}
      lead="Shown only if"
      otherwise="Always shown. To show it only after a certain answer, choose the step that it depends on."
    />
  ),
};

const ASKS = [
  { value: "visit", label: "Every visit" },
  {
    value: "once",
    label: "Once",
    hint: "For a fact, such as a pool's volume. The site remembers it.",
  },
  {
    value: "days",
    label: "Every so many days",
    hint: "Left out until it is due again.",
  },
];

export const frequency = {
  title: "How often",
  icon: CalendarDays,
  fields: ["ask", "everyDays"],
  summary: ({ row }) => askWords(row) ?? "Every visit",
  Form: ({ editor: { row }, field }) => (
    <>
      <Choice
        hideLabel
        label="How often"
        options={ASKS}
        value={row.ask}
        error={field.at("ask").error}
        onChange={field.at("ask").set}
      />
      {row.ask === "days" && (
        <NumberField whole label="Days apart" field={field.at("everyDays")} />
      )}
    </>
  ),
};

export const help = {
  title: "Guidance",
  icon: Info,
  fields: ["help"],
  summary: ({ row }) => row.help || "None",
  Form: ({ field }) => (
    <WordsField
      multiline
      hideLabel
      label="Guidance"
      hint="A line or two that the worker sees with the question."
      field={field.at("help")}
    />
  ),
};
