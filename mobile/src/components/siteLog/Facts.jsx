import { useState } from "react";
import { describeValue } from "@rules";
import { shortDay } from "@/utils/dates";
import EmptyState from "../EmptyState";
import Icon from "../Icon";
import { ClipboardList, Pencil } from "../icons";
import Row from "../Row";
import RowGroup from "../RowGroup";
import FactSheet from "./FactSheet";
import PartSheet from "./PartSheet";

const pencil = <Icon icon={Pencil} tone="soft" />;

function FactRow({ fact: { step, value, entry }, onPress }) {
  const source = entry.visitId ? "a visit" : "the office";
  const words =
    value === null ? "Asked at the next visit" : describeValue(step, value);
  return (
    <Row
      title={`${step.label}${step.label.endsWith("?") ? "" : ":"} ${words}`}
      subtitle={`From ${source}, ${shortDay(entry.date)}`}
      trailing={pencil}
      onPress={onPress}
    />
  );
}

/** What the site remembers, under the part that it is about. */
export default function Facts({ facts, parts, onCorrect, onRename, onRetire }) {
  const [editing, setEditing] = useState({});
  const close = () => setEditing({});
  const factRows = (partId) =>
    facts
      .filter(({ part }) => part?.id === partId)
      .map((fact) => (
        <FactRow
          key={fact.id}
          fact={fact}
          onPress={() => setEditing({ fact })}
        />
      ));
  const ofSite = factRows(undefined);

  if (facts.length === 0 && parts.length === 0) {
    return (
      <EmptyState
        icon={ClipboardList}
        title="Nothing remembered yet"
        message="Steps that a checklist asks only once, such as a pool's volume, show here after the first visit."
      />
    );
  }
  return (
    <>
      {ofSite.length > 0 && <RowGroup title="Whole site">{ofSite}</RowGroup>}
      {parts.map((part) => (
        <RowGroup key={part.id} title={part.name}>
          {factRows(part.id)}
          <Row
            title="Rename or retire"
            label={`Rename or retire ${part.name}`}
            onPress={() => setEditing({ part })}
          />
        </RowGroup>
      ))}
      {editing.fact && (
        <FactSheet
          fact={editing.fact}
          onSave={(value) => onCorrect(editing.fact, value)}
          onClose={close}
        />
      )}
      {editing.part && (
        <PartSheet
          part={editing.part}
          onRename={(name) => onRename(editing.part.id, name)}
          onRetire={() => onRetire(editing.part.id)}
          onClose={close}
        />
      )}
    </>
  );
}
