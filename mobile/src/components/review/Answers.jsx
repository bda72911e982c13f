import { hasAnswer, recordItems, underHeadings } from "@rules";
import RowGroup from "../RowGroup";
import RecordedAnswer from "./RecordedAnswer";

/** An unfinished visit shows only what it has, not all that it never reached. */
export default function Answers({ visit, evaluation, worker, pictures }) {
  const items = recordItems(evaluation).filter(
    (item) => visit.status === "completed" || hasAnswer(item),
  );
  return underHeadings(items).map((group, index) => (
    <RowGroup
      key={group.id}
      title={group.title || (index === 0 ? "Answers" : "")}
    >
      {group.items.map((item) => (
        <RecordedAnswer key={item.id} {...{ item, worker, ...pictures }} />
      ))}
    </RowGroup>
  ));
}
