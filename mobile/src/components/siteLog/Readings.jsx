import { useState } from "react";
import { formatAmount, formatRange } from "@rules";
import { shortDay } from "@/utils/dates";
import Row from "../Row";
import RowGroup from "../RowGroup";
import SelectField from "../SelectField";
import StatusPill from "../StatusPill";
import ReadingChart from "./ReadingChart";

const optionOf = ({ id, title, unit, points: [latest] }) => ({
  value: id,
  label: unit && unit !== "pH" ? `${title} (${unit})` : title,
  hint: `${formatAmount(latest.value, unit)} on ${shortDay(latest.date)} · ${latest.checklist}`,
});

function warningOf({ implausible, outOfRange, range, unit }) {
  if (implausible) return "Looks wrong";
  return outOfRange && `Should be ${formatRange(range, unit)}`;
}

/** One of a site's `series` at a time, as a chart and a table. */
export default function Readings({ series, onOpen }) {
  const [chosenId, setChosenId] = useState(null);
  const chosen = series.find(({ id }) => id === chosenId) ?? series[0];
  return (
    <>
      <SelectField
        hideLabel
        label="Reading"
        options={series.map(optionOf)}
        value={chosen.id}
        onChange={setChosenId}
      />
      <ReadingChart series={chosen} />
      <RowGroup title="Visits">
        {chosen.points.map((point) => (
          <Row
            key={point.visitId}
            title={formatAmount(point.value, point.unit)}
            subtitle={`${shortDay(point.date)} · ${point.checklist}`}
            onPress={() => onOpen(point)}
          >
            {warningOf(point) && (
              <StatusPill tone="amber" text={warningOf(point)} />
            )}
          </Row>
        ))}
      </RowGroup>
    </>
  );
}
