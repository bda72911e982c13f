import { useState } from "react";
import { View } from "react-native";
import IconButton from "../../IconButton";
import { Trash } from "../../icons";
import Labelled from "../../Labelled";
import AddButton from "./AddButton";
import entriesOf from "./entriesOf";
import MoveUpButton from "./MoveUpButton";
import WordsField from "./WordsField";

/**
 * A list with one input on each line. `part` names the text within an entry that
 * has more to it, and `beforeRemove(entry, remove)` may ask first.
 */
export default function LineList({
  field,
  noun,
  addTitle,
  most,
  Input = WordsField,
  part,
  blank = () => "",
  beforeRemove = (entry, remove) => remove(),
  ...labelling
}) {
  const { add, entries } = entriesOf(field);
  const [hasAdded, setHasAdded] = useState(false);
  return (
    <Labelled error={field.error} {...labelling}>
      <View className="gap-2">
        {entries.map(({ field: entry, number, remove, moveUp }) => (
          <View key={number} className="flex-row items-start gap-2">
            <Input
              hideLabel
              className="flex-1"
              label={`${noun} ${number}`}
              autoFocus={hasAdded}
              field={part ? entry.at(part) : entry}
            />
            <MoveUpButton {...{ noun, number }} onPress={moveUp} />
            <IconButton
              icon={Trash}
              label={`Delete ${noun.toLowerCase()} ${number}`}
              onPress={() => beforeRemove(entry.value, remove)}
            />
          </View>
        ))}
        <AddButton
          title={addTitle}
          count={entries.length}
          most={most}
          onPress={() => {
            setHasAdded(true);
            add(blank());
          }}
        />
      </View>
    </Labelled>
  );
}
