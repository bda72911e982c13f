import { metricChanges, typedNumber } from "@rules";
import { counted } from "@/utils/counted";
import EmptyState from "../EmptyState";
import { Gauge, ListChecks, Scale } from "../icons";
import Row from "../Row";
import RowGroup from "../RowGroup";
import Fault from "./fields/Fault";

export default function OutlineFooter({ field, onRecord, onMetric }) {
  if (field.value.rows.length === 0) {
    return (
      <EmptyState
        icon={ListChecks}
        title="No steps yet"
        message="Tap Add for each thing that a worker does, in the order that they do it."
      />
    );
  }
  const { value, error } = field.at("keepYears");
  const usUnits = metricChanges(field.value).map(({ from }) => from);
  const years = typedNumber(value);
  return (
    <RowGroup title="More">
      <Row
        icon={Scale}
        title="Legal record"
        subtitle={years ? `Kept for ${counted(years, "year")}` : "No"}
        onPress={onRecord}
      >
        {error && <Fault reason={error} />}
      </Row>
      {usUnits.length > 0 && (
        <Row
          icon={Gauge}
          title="Convert to metric"
          subtitle={`Now in ${usUnits.join(", ")}`}
          onPress={onMetric}
        />
      )}
    </RowGroup>
  );
}
