import IconButton from "../IconButton";
import { CalendarDays, ChartLine, Pencil } from "../icons";
import Row from "../Row";
import RowGroup from "../RowGroup";
import StatusPill from "../StatusPill";

export default function SiteCard({ site, onEdit, onSchedule, onOpenLog }) {
  return (
    <RowGroup>
      <Row
        title={site.address}
        subtitle={site.accessNotes}
        actions={
          <IconButton
            icon={Pencil}
            label={`Edit ${site.address}`}
            onPress={onEdit}
          />
        }
      >
        {site.lat == null && <StatusPill tone="amber" text="No pin yet" />}
      </Row>
      <Row
        icon={CalendarDays}
        tone="dark"
        title="Schedule a job"
        label={`Schedule a job at ${site.address}`}
        onPress={onSchedule}
      />
      <Row
        icon={ChartLine}
        title="Site log"
        label={`Site log of ${site.address}`}
        onPress={onOpenLog}
      />
    </RowGroup>
  );
}
