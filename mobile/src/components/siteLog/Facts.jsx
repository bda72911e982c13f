import { useState } from "react";
import { afterLabel, describeValue, nextPartName } from "@rules";
import { shortDay } from "@/utils/dates";
import Button from "../Button";
import EmptyState from "../EmptyState";
import Icon from "../Icon";
import { ClipboardList, Pencil, Plus } from "../icons";
import Row from "../Row";
import RowGroup from "../RowGroup";
import Text from "../Text";
import FactSheet from "./FactSheet";
import PartSheet from "./PartSheet";

function FactRow({ fact: { step, value, entry, checklists }, onPress }) {
  const trailing = <Icon icon={entry ? Pencil : Plus} tone="soft" />;
  if (!entry) {
    const subtitle = [
      "Not known yet",
      step.unit,
      checklists.length === 1 && checklists[0],
    ]
      .filter(Boolean)
      .join(" · ");
    return <Row title={step.label} {...{ subtitle, trailing, onPress }} />;
  }
  const source = entry.visitId ? "a visit" : "the office";
  const words =
    value === null ? "Asked at the next visit" : describeValue(step, value);
  return (
    <Row
      title={afterLabel(step.label, words)}
      subtitle={`From ${source}, ${shortDay(entry.date)}`}
      {...{ trailing, onPress }}
    />
  );
}

const knownFirst = (a, b) => !a.entry - !b.entry;

/** What the site remembers or could be told, under the part that it is about. */
export default function Facts({
  facts,
  parts,
  repeats,
  onCorrect,
  onAdd,
  onRename,
  onRetire,
}) {
  const [editing, setEditing] = useState({});
  const close = () => setEditing({});
  const rowsOf = (listed) =>
    [...listed]
      .sort(knownFirst)
      .map((fact) => (
        <FactRow
          key={fact.id}
          fact={fact}
          onPress={() => setEditing({ fact })}
        />
      ));
  const ofSite = facts.filter(({ part }) => !part);

  if (facts.length + parts.length + repeats.length === 0) {
    return (
      <EmptyState
        icon={ClipboardList}
        title="Nothing to remember yet"
        message="Steps that a checklist asks only once, such as a pool's volume, show here."
      />
    );
  }
  return (
    <>
      {!facts.some(({ entry }) => entry) && (
        <Text tone="soft">
          Enter what you know, and the worker is not asked for it.
        </Text>
      )}
      {parts.map((part) => (
        <RowGroup key={part.id} title={part.name}>
          {rowsOf(facts.filter((fact) => fact.part?.id === part.id))}
          <Row
            title="Rename or retire"
            label={`Rename or retire ${part.name}`}
            onPress={() => setEditing({ part })}
          />
        </RowGroup>
      ))}
      {repeats.map((repeat) => (
        <Button
          key={repeat.kind}
          variant="quiet"
          icon={Plus}
          title={`Add ${repeat.noun.toLowerCase()}`}
          onPress={() => setEditing({ repeat })}
        />
      ))}
      {ofSite.length > 0 && (
        <RowGroup title="Whole site">{rowsOf(ofSite)}</RowGroup>
      )}
      {editing.fact && (
        <FactSheet
          fact={editing.fact}
          onSave={(value) => onCorrect(editing.fact, value)}
          onClose={close}
        />
      )}
      {editing.repeat && (
        <PartSheet
          title={`Add ${editing.repeat.noun.toLowerCase()}`}
          initialName={nextPartName(editing.repeat, parts)}
          onSave={(name) => onAdd(editing.repeat, name)}
          onClose={close}
        />
      )}
      {editing.part && (
        <PartSheet
          title={editing.part.name}
          initialName={editing.part.name}
          onSave={(name) => onRename(editing.part.id, name)}
          onRetire={() => onRetire(editing.part.id)}
          onClose={close}
        />
      )}
    </>
  );
}
