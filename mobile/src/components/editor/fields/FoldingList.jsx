import { useState } from "react";
import { View } from "react-native";
import Button from "../../Button";
import Card from "../../Card";
import Icon from "../../Icon";
import { ChevronUp, Pencil, Trash } from "../../icons";
import Labelled from "../../Labelled";
import Row from "../../Row";
import AddButton from "./AddButton";
import entriesOf from "./entriesOf";
import Fault from "./Fault";
import MoveUpButton from "./MoveUpButton";

/** A list of entries with several fields each, of which one is open at a time. */
export default function FoldingList({
  field,
  noun,
  most,
  blank,
  describe,
  renderEntry,
  beforeRemove = (entry, remove) => remove(),
  ...labelling
}) {
  const { add, entries } = entriesOf(field);
  const faulty = entries.find((entry) => entry.field.fault)?.number;
  // An entry that opens for its fault is shown alone, or it could be off the screen.
  const [{ open, alone }, setView] = useState({
    open: faulty,
    alone: Boolean(faulty),
  });
  const setOpen = (number) => setView({ open: number, alone: false });
  const shown = alone ? [entries[open - 1]] : entries;
  const confirmRemove = (entry, remove) =>
    beforeRemove(entry, () => {
      setOpen(null);
      remove();
    });
  return (
    <Labelled error={field.error} {...labelling}>
      <View className="gap-2">
        {shown.map(({ field: entry, number, remove, moveUp }) => (
          <Card flush key={number}>
            <Row
              {...describe(entry.value)}
              aria-expanded={open === number}
              trailing={<Icon icon={open === number ? ChevronUp : Pencil} />}
              actions={
                !open &&
                entries.length > 1 && (
                  <MoveUpButton {...{ noun, number }} onPress={moveUp} />
                )
              }
              onPress={() => setOpen(open === number ? null : number)}
            >
              {(open === number ? entry.error : entry.fault) && (
                <Fault reason={entry.error ?? entry.fault} />
              )}
            </Row>
            {open === number && (
              <View className="gap-4 border-t border-divider p-4">
                {renderEntry(entry)}
                <Button
                  variant="danger"
                  icon={Trash}
                  title={`Delete this ${noun}`}
                  onPress={() => confirmRemove(entry.value, remove)}
                />
              </View>
            )}
          </Card>
        ))}
        <AddButton
          title={`Add a ${noun}`}
          count={entries.length}
          most={most}
          onPress={() => {
            setOpen(entries.length + 1);
            add(blank());
          }}
        />
      </View>
    </Labelled>
  );
}
