import { Play } from "../icons";
import Row from "../Row";
import RowGroup from "../RowGroup";

export default function StrayVisits({ visits, onOpen }) {
  if (visits.length === 0) return null;
  return (
    <RowGroup title="Started and not finished">
      {visits.map(({ visit, customer, templateName }) => (
        <Row
          guarded
          key={visit.id}
          icon={Play}
          tone="amber"
          title={customer?.name ?? templateName}
          subtitle="Finish or skip it, so the office has your work"
          onPress={() => onOpen(visit.id)}
        />
      ))}
    </RowGroup>
  );
}
