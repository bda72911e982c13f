import { useState } from "react";
import Choice from "./Choice";
import EmptyState from "./EmptyState";
import { ChevronDown, Search } from "./icons";
import Labelled from "./Labelled";
import PickerBox from "./PickerBox";
import Sheet from "./Sheet";
import Text from "./Text";
import TextField from "./TextField";

const SEARCH_FROM = 8;
const MOST_SHOWN = 40;

const fold = (text) =>
  text
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "")
    .toLowerCase();

function matching(options, query) {
  const words = fold(query).split(/\s+/).filter(Boolean);
  if (words.length === 0) return options;
  return options.filter(({ label, hint }) => {
    const text = fold(`${label} ${hint ?? ""}`);
    return words.every((word) => text.includes(word));
  });
}

function OptionSheet({ label, options, value, emptyMessage, onPick, onClose }) {
  const [query, setQuery] = useState("");
  const searchable = options.length >= SEARCH_FROM;
  const matches = matching(options, query);
  const search = (
    <TextField
      hideLabel
      label="Search"
      placeholder="Search"
      icon={Search}
      autoCorrect={false}
      value={query}
      onChangeText={setQuery}
    />
  );
  return (
    <Sheet
      visible
      title={label}
      tall={searchable}
      pinned={searchable && search}
      onClose={onClose}
    >
      <Choice
        hideLabel
        label={label}
        options={matches.slice(0, MOST_SHOWN)}
        value={value}
        onChange={onPick}
      />
      {matches.length > MOST_SHOWN && (
        <Text tone="soft" className="text-center">
          Search to see the other {matches.length - MOST_SHOWN}.
        </Text>
      )}
      {options.length === 0 && (
        <EmptyState title="Nothing to choose yet" message={emptyMessage} />
      )}
      {options.length > 0 && matches.length === 0 && (
        <EmptyState title="No match" message="Try fewer letters." />
      )}
    </Sheet>
  );
}

/** Picks one of `options` ({value, label, hint, icon}) in a sheet, with a search box when they are many. */
export default function SelectField({
  options,
  value,
  onChange,
  placeholder = "Choose",
  emptyMessage,
  ...labelling
}) {
  const [open, setOpen] = useState(false);
  const { label, error } = labelling;
  const pick = (picked) => {
    setOpen(false);
    onChange(picked);
  };
  return (
    <Labelled {...labelling}>
      <PickerBox
        {...{ label, error, placeholder }}
        text={options.find((option) => option.value === value)?.label}
        icon={ChevronDown}
        onPress={() => setOpen(true)}
      />
      {open && (
        <OptionSheet
          {...{ label, options, value, emptyMessage }}
          onPick={pick}
          onClose={() => setOpen(false)}
        />
      )}
    </Labelled>
  );
}
