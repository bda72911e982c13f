import { LIMITS, isAnswered, numberedPartNames, optionInName } from "@rules";
import { useState } from "react";
import { View } from "react-native";
import Button from "../../Button";
import Dialog from "../../Dialog";
import IconButton from "../../IconButton";
import { Plus, RotateCcw, Trash } from "../../icons";
import Labelled from "../../Labelled";
import Row from "../../Row";
import RowGroup from "../../RowGroup";
import TextField from "../../TextField";
import StepTitle from "../StepTitle";
import Suggestions from "../Suggestions";

const BATCHES = [1, 2, 4, 8];

function NumberedParts({ item, room, onAdd }) {
  const names = numberedPartNames(item, 2);
  return (
    <Labelled label={`Add ${names.join(", ")}…`}>
      <View className="flex-row gap-2">
        {BATCHES.filter((count) => count <= room).map((count) => (
          <Button
            guarded
            key={count}
            title={`+${count}`}
            label={`Add ${count}`}
            variant="quiet"
            className="flex-1"
            onPress={() => onAdd((now) => numberedPartNames(now, count))}
          />
        ))}
      </View>
    </Labelled>
  );
}

function PartRow({ part: { name, removed }, onRemove, onPutBack }) {
  const button = removed
    ? { icon: RotateCcw, label: `Put back ${name}`, onPress: onPutBack }
    : { icon: Trash, label: `Remove ${name}`, onPress: onRemove };
  return (
    <Row
      title={name}
      subtitle={removed && "Removed today"}
      actions={<IconButton guarded {...button} />}
    />
  );
}

export default function PartsStep({ item, asked, draft, partCount, actions }) {
  const [retiring, setRetiring] = useState(null);
  const { noun, suggestions } = item.section.repeat;
  const room = LIMITS.partsPerSite - partCount;
  const present = item.parts.filter(({ removed }) => !removed);
  const isWorked = ({ id }) =>
    asked.some(
      (each) => each.part?.id === id && isAnswered(each) && !optionInName(each),
    );
  const remove = (part) =>
    part.added && !isWorked(part)
      ? actions.retirePart(part)
      : setRetiring(part);

  return (
    <>
      <StepTitle item={item} />
      {room > 0 && (
        <>
          {suggestions.length > 0 ? (
            <Suggestions
              words={item.suggestedNames}
              onPick={(name) => actions.addParts(() => [name])}
            />
          ) : (
            <NumberedParts item={item} room={room} onAdd={actions.addParts} />
          )}
          <View className="flex-row items-end gap-2">
            <TextField
              label="Add by name"
              className="flex-1"
              maxLength={LIMITS.nameLength}
              returnKeyType="done"
              value={draft?.name}
              onChangeText={(name) => actions.editDraft({ name })}
              onSubmitEditing={() => actions.settle()}
            />
            <IconButton
              icon={Plus}
              variant="main"
              label={`Add this ${noun.toLowerCase()}`}
              disabled={!draft?.name.trim()}
              onPress={actions.settle}
            />
          </View>
        </>
      )}
      {item.parts.length > 0 && (
        <RowGroup title={`At this site: ${present.length}`}>
          {item.parts.map((part) => (
            <PartRow
              key={part.id}
              part={part}
              onRemove={() => remove(part)}
              onPutBack={() => actions.addParts(() => [part.name])}
            />
          ))}
        </RowGroup>
      )}
      {retiring && (
        <Dialog
          visible
          danger
          title={`Remove ${retiring.name}?`}
          message={
            retiring.added
              ? "Its answers are left out of this visit."
              : "It is not asked about again. Its answers are kept, and the office is told."
          }
          confirmTitle="Remove"
          onConfirm={() => {
            setRetiring(null);
            actions.retirePart(retiring);
          }}
          onCancel={() => setRetiring(null)}
        />
      )}
    </>
  );
}
