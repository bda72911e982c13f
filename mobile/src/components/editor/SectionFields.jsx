import { knownRepeats, LIMITS, starters } from "@rules";
import { useState } from "react";
import { View } from "react-native";
import SelectField from "../SelectField";
import LineList from "./fields/LineList";
import WordsField from "./fields/WordsField";

const ONCE = { value: null, label: "Don't repeat" };
const NEW_KIND = { value: "", label: "For each of something else" };

function RepeatFields({ editor: { draft, others, newId }, field }) {
  const [templates] = useState(() => [
    ...others,
    ...starters.map(({ content }) => content),
  ]);
  const known = knownRepeats(draft, templates);
  const options = known.map(({ kind, noun }) => ({
    value: kind,
    label: `For each ${noun.trim().toLowerCase() || "…"}`,
  }));
  const pick = (kind) => {
    if (kind === (field.value?.kind ?? null)) return;
    const fresh = { kind: newId(), noun: "", suggestions: [] };
    const repeat = known.find((each) => each.kind === kind) ?? fresh;
    field.set(kind === ONCE.value ? null : repeat);
  };
  return (
    <>
      <SelectField
        label="Repeat"
        hint="A repeating section is asked once for each pool, zone or room. The worker names them on the first visit."
        options={[ONCE, ...options, NEW_KIND]}
        value={field.value?.kind ?? null}
        onChange={pick}
      />
      {field.value && (
        <>
          <WordsField
            label="What is one called?"
            placeholder="Such as “Flower bed”"
            field={field.at("noun")}
          />
          <LineList
            label="Names to offer"
            hint="Optional. The worker can type any other."
            noun="Name"
            addTitle="Add a name"
            field={field.at("suggestions")}
            most={LIMITS.optionsPerStep}
          />
        </>
      )}
    </>
  );
}

export default function SectionFields({ editor, field, onDetailsLayout }) {
  return (
    <>
      <WordsField
        label="Section title"
        placeholder="Such as “Before you leave”"
        autoFocus={editor.row.title === ""}
        field={field.at("title")}
      />
      <View className="gap-4" onLayout={onDetailsLayout}>
        <RepeatFields editor={editor} field={field.at("repeat")} />
      </View>
    </>
  );
}
