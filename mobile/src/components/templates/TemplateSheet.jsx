import { useState } from "react";
import Button from "../Button";
import { Archive, Copy, Eye, Library, Plus } from "../icons";
import Row from "../Row";
import RowGroup from "../RowGroup";
import SelectField from "../SelectField";
import Sheet from "../Sheet";
import Toggle from "../Toggle";

function CopyForm({ first, templates, onCopy }) {
  const [id, setId] = useState(first.id);
  const [shareHistory, setShareHistory] = useState(false);
  const original = templates.find((each) => each.id === id) ?? first;
  return (
    <>
      <SelectField
        label="Checklist to copy"
        options={templates.map((each) => ({
          value: each.id,
          label: each.name,
        }))}
        value={id}
        onChange={setId}
      />
      <RowGroup>
        <Toggle
          title="Share site history"
          subtitle="Both show the same past readings, and ask a site's facts only once."
          value={shareHistory}
          onChange={setShareHistory}
        />
      </RowGroup>
      <Button
        title="Make the copy"
        onPress={() => onCopy(original, { shareHistory })}
      />
    </>
  );
}

/** What can be done with `template`, or, with none, the ways to begin a new one. */
export default function TemplateSheet({ template, templates, onClose, ...on }) {
  const [copying, setCopying] = useState(false);
  const closing =
    (action) =>
    (...input) => {
      onClose();
      action(...input);
    };
  const row = (icon, title, subtitle, onPress) => (
    <Row {...{ icon, title, subtitle, onPress }} />
  );
  const copy = () => setCopying(true);
  const choices = template ? (
    <RowGroup>
      {row(
        Eye,
        "Preview",
        "Try it as a worker would.",
        closing(() => on.onPreview(template)),
      )}
      {row(Copy, "Make a copy", "Begin a new checklist from this one.", copy)}
      {row(
        Archive,
        "Archive",
        "No new jobs get it. Jobs that have it keep it.",
        closing(() => on.onArchive(template)),
      )}
    </RowGroup>
  ) : (
    <RowGroup>
      {row(
        Library,
        "From a starter",
        "Written for your trade, and yours to change.",
        closing(on.onStarters),
      )}
      {templates.length > 0 &&
        row(Copy, "From a copy", "Begin with one of your own.", copy)}
      {row(
        Plus,
        "From nothing",
        "Add each step yourself.",
        closing(on.onBlank),
      )}
    </RowGroup>
  );
  return (
    <Sheet
      visible
      title={copying ? "Make a copy" : (template?.name ?? "New checklist")}
      onClose={onClose}
    >
      {copying ? (
        <CopyForm
          first={template ?? templates[0]}
          templates={templates}
          onCopy={closing(on.onCopy)}
        />
      ) : (
        choices
      )}
    </Sheet>
  );
}
