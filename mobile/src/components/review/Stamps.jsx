import { dayAndTime } from "@/utils/dates";
import describePosition from "@/utils/describePosition";
import Row from "../Row";
import RowGroup from "../RowGroup";

const TRANSITIONS = {
  started: "Started",
  completed: "Completed",
  skipped: "Skipped",
};

export default function Stamps({ visit, site }) {
  const made = Object.entries(TRANSITIONS).filter(
    ([name]) => visit[`${name}At`],
  );
  if (made.length === 0) return null;
  return (
    <RowGroup title="When and where">
      {made.map(([name, label]) => (
        <Row
          key={name}
          title={`${label} ${dayAndTime(visit[`${name}At`])}`}
          subtitle={describePosition(visit[`${name}Position`], site)}
        />
      ))}
    </RowGroup>
  );
}
