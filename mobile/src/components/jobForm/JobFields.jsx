import DateField from "../DateField";
import SelectField from "../SelectField";
import { workerOptions } from "../workerOptions";

// A job keeps its checklist after that has been archived.
function checklistOptions({ templates, job, templateName }) {
  const options = templates.map(({ id, name }) => ({ value: id, label: name }));
  const listed = options.some(({ value }) => value === job?.templateId);
  return !job || listed
    ? options
    : [...options, { value: job.templateId, label: templateName }];
}

const orderOptions = (others) => [
  { value: 0, label: "Stop 1, first" },
  ...others.map(({ customer }, at) => ({
    value: at + 1,
    label: `Stop ${at + 2}, after ${customer?.name}`,
  })),
];

/** `route` is the chosen worker's stops on the chosen day. */
export default function JobFields({ form, choices, route }) {
  const others = route.filter(({ job }) => job.id !== choices.job?.id);
  const heldPlace = route.findIndex(({ job }) => job.id === choices.job?.id);
  const place =
    form.values.place ?? (heldPlace < 0 ? others.length : heldPlace);
  const reroutes = (name) => ({
    ...form.picked(name),
    onChange: (value) => form.set({ [name]: value, place: null }),
  });
  return (
    <>
      <SelectField
        label="Checklist"
        options={checklistOptions(choices)}
        emptyMessage="Add one under Checklists, on the Office tab."
        {...form.picked("templateId")}
      />
      <DateField label="Date" {...reroutes("date")} />
      <SelectField
        label="Worker"
        placeholder="Needs a worker"
        options={workerOptions(choices.workers)}
        {...reroutes("assigneeId")}
      />
      <SelectField
        label="Order"
        options={orderOptions(others)}
        {...form.picked("place")}
        value={Math.min(place, others.length)}
      />
      <DateField
        optional
        mode="time"
        label="Arrive from"
        hint="Optional"
        {...form.picked("windowStart")}
      />
      <DateField
        optional
        mode="time"
        label="Arrive by"
        hint="Optional"
        {...form.picked("windowEnd")}
      />
    </>
  );
}
