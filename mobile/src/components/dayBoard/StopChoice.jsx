import { relativeDay } from "@/utils/dates";
import Button from "../Button";
import Choice from "../Choice";
import GroupHeading from "../GroupHeading";

const optionOf = ({ job, customer, site }) => ({
  value: job.id,
  label: customer?.name,
  hint: `${site?.address}\n${relativeDay(job.date)}${job.status === "started" ? ", in progress" : ""}`,
});

export default function StopChoice({ stops, value, onChange, error }) {
  const all = value.length === stops.length;
  return (
    <>
      <GroupHeading
        title="Stops"
        detail={`${value.length} of ${stops.length}`}
      />
      {stops.length > 1 && (
        <Button
          variant="quiet"
          title={all ? "Choose none" : "Choose all"}
          onPress={() => onChange(all ? [] : stops.map(({ job }) => job.id))}
        />
      )}
      <Choice
        multiple
        hideLabel
        label="Stops"
        options={stops.map(optionOf)}
        {...{ value, onChange, error }}
      />
    </>
  );
}
