import { LIMITS, numberedPartNames } from "@rules";
import { useState } from "react";
import { View } from "react-native";
import Button from "../../Button";
import Dialog from "../../Dialog";
import IconButton from "../../IconButton";
import { Plus, Trash } from "../../icons";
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

export default function PartsStep({ item, draft, partCount, actions }) {
  const [retiring, setRetiring] = useState(null);
  const { noun, suggestions } = item.section.repeat;
  const room = LIMITS.partsPerSite - partCount;
  const remove = (part) =>
    part.added ? actions.retirePart(part) : setRetiring(part);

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
        <RowGroup title={`At this site: ${item.parts.length}`}>
          {item.parts.map((part) => (
            <Row
              key={part.id}
              title={part.name}
              actions={
                <IconButton
                  guarded
                  icon={Trash}
                  label={`Remove ${part.name}`}
                  onPress={() => remove(part)}
                />
              }
            />
          ))}
        </RowGroup>
      )}
      {retiring && (
        <Dialog
          visible
          danger
          title={`Remove ${retiring.name}?`}
          message="This visit and later ones will not ask about it. Its history is kept."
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
