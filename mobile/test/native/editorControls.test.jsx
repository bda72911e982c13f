// Works every control of the editor's forms, and sees which fields they change.
import {
  draftOf,
  fieldsOfType,
  isStepRow,
  sectionSchema,
  starters,
  stepSchema,
  valueAt,
} from "@rules";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import AppFrame from "@/components/AppFrame";
import Choice from "@/components/Choice";
import fieldOf from "@/components/editor/fields/fieldOf";
import OutlineHeader from "@/components/editor/OutlineHeader";
import RecordSheet from "@/components/editor/RecordSheet";
import RowForm from "@/components/editor/RowForm";
import { topicsOf } from "@/components/editor/topics";
import SelectField from "@/components/SelectField";
import TextField from "@/components/TextField";
import Toggle from "@/components/Toggle";

// Ids are made for the author, and a step's place is set by reordering.
const NOT_TYPED_IN = /(^|\.)(id|order|sectionId|checkedUnit)$/;

const others = starters.map(({ content }) => content);
const drafts = others.map(draftOf);

const leavesOf = (value, path = []) =>
  value !== null && typeof value === "object"
    ? Object.entries(value).flatMap(([part, each]) =>
        leavesOf(each, [...path, part]),
      )
    : [path];

/** No starter's range has two tests, which is when `match` is asked. */
const nameOf = (path) =>
  path
    .filter((part) => !/^\d+$/.test(part))
    .join(".")
    .replace("ranges.when.match", "when.match");

/** Only the first, so that a control that resets its neighbours is not taken for theirs. */
function firstChange(before, after) {
  const differs = (path) => valueAt(before, path) !== valueAt(after, path);
  return nameOf(leavesOf(before).find(differs) ?? []);
}

function workEveryControl() {
  const propsOf = (type) =>
    screen.UNSAFE_queryAllByType(type).map(({ props }) => props);
  act(() => {
    for (const { onChangeText } of propsOf(TextField)) onChangeText("42");
    for (const { value, onChange } of propsOf(Toggle)) onChange(!value);
    for (const picker of [Choice, SelectField].flatMap(propsOf)) {
      const [first, second] = picker.options;
      if (first && !second && first.value === picker.value)
        picker.onChange(null);
      for (const { value } of picker.options) {
        picker.onChange(picker.multiple ? [value] : value);
      }
    }
  });
}

function workForm(form) {
  render(<AppFrame sunMode>{form}</AppFrame>);
  workEveryControl();
  for (const folded of screen.queryAllByRole("button", { expanded: false })) {
    fireEvent.press(folded);
    workEveryControl();
  }
  screen.unmount();
}

function changeableFields(draft, row) {
  const index = draft.rows.indexOf(row);
  const changed = [];
  const edit = (change) =>
    changed.push(firstChange(row, change(draft).rows[index]));
  const editor = { draft, row, others, edit, newId: () => "new" };
  const field = fieldOf({
    holder: row,
    problems: [],
    change: (change) => changed.push(firstChange(row, change(row))),
  });
  workForm(<RowForm editor={editor} problems={[]} />);
  for (const { Form } of topicsOf(row))
    workForm(<Form {...{ editor, field }} />);
  return changed;
}

/** Whether this row's form could show the field's control. */
function shows(row, path) {
  if (isStepRow(row) && !fieldsOfType(row.type).includes(path[0])) return false;
  if (path.at(-1) === "match")
    return valueAt(row, path.slice(0, -1)).tests.length > 1;
  return path[0] !== "everyDays" || row.ask === "days";
}

test("every field of a step or a section has a control", () => {
  const schemaFields = [stepSchema, sectionSchema].flatMap(({ shape }) =>
    Object.keys(shape),
  );
  const starterFields = drafts.flatMap(({ rows }) =>
    rows.flatMap((row) => leavesOf(row).map(nameOf)),
  );
  const lacking = new Set(
    [...schemaFields, ...starterFields].filter(
      (name) => !NOT_TYPED_IN.test(name),
    ),
  );

  for (const draft of drafts) {
    for (const row of draft.rows) {
      const isNeeded = (path) => lacking.has(nameOf(path)) && shows(row, path);
      if (!leavesOf(row).some(isNeeded)) continue;
      for (const name of changeableFields(draft, row)) {
        lacking.delete(name);
        lacking.delete(name.split(".")[0]);
      }
    }
  }
  expect([...lacking]).toEqual([]);
});

test("every field of the checklist itself has a control", () => {
  const [draft] = drafts;
  const changed = [];
  const change = (edit) => changed.push(firstChange(draft, edit(draft)));
  const field = fieldOf({ holder: draft, problems: [], change });
  workForm(<OutlineHeader field={field} />);
  workForm(<RecordSheet field={field.at("keepYears")} />);

  const { steps, sections, ...own } = others[0];
  expect(changed).toEqual(Object.keys(own));
});

test.each([
  ["option", "options"],
  ["product", "products"],
])("each %s moves up with its id", (noun, list) => {
  let [draft] = drafts;
  const row = draft.rows.find((each) => each[list]?.length > 2);
  const edit = (change) => (draft = change(draft));
  render(
    <AppFrame sunMode>
      <RowForm editor={{ draft, row, others, edit }} problems={[]} />
    </AppFrame>,
  );
  fireEvent.press(screen.getByRole("button", { name: `Move ${noun} 3 up` }));
  const [first, second, third, ...rest] = row[list];
  const moved = draft.rows.find(({ id }) => id === row.id)[list];
  expect(moved).toEqual([first, third, second, ...rest]);
});
