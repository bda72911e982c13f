import { dayAndTime, shortDay } from "@/utils/dates";
import Row from "../Row";
import RowGroup from "../RowGroup";
import StatusPill from "../StatusPill";
import Text from "../Text";
import ReceivedPhotos from "./ReceivedPhotos";
import { standingOf, visitStatus } from "./visitStatus";

/** What is kept beside this visit's answers: later changes, and the job's other visits. */
export default function Evidence({ job, late, others, onOpenVisit, pictures }) {
  return (
    <>
      {late.length > 0 && (
        <RowGroup title="Changed after completion">
          {late.map((change) => (
            <Row
              key={change.id}
              title={change.title}
              subtitle={`${dayAndTime(change.recordedAt)} · not in the record`}
            >
              {change.text && <Text>{change.text}</Text>}
              {change.photos.length > 0 && (
                <ReceivedPhotos item={change} {...pictures} />
              )}
            </Row>
          ))}
        </RowGroup>
      )}
      {others.length > 0 && (
        <RowGroup title="Other visits to this job">
          {others.map(({ visit, worker }) => (
            <Row
              key={visit.id}
              title={worker}
              subtitle={`${shortDay(visit.date)} · ${standingOf(visit, job)}`}
              onPress={() => onOpenVisit(visit.id)}
            >
              <StatusPill {...visitStatus(visit)} />
            </Row>
          ))}
        </RowGroup>
      )}
    </>
  );
}
