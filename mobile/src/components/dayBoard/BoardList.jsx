import { useMemo, useState } from "react";
import { windowWords } from "@/utils/dates";
import Button from "../Button";
import EmptyState from "../EmptyState";
import { CalendarDays, TriangleAlert } from "../icons";
import JobStatus from "../JobStatus";
import List from "../List";
import Row from "../Row";
import RowGroup from "../RowGroup";
import BoardHeading from "./BoardHeading";
import { boardRows, stopsOn } from "./boardRows";

function Stop({ stop, number, origin, onPress }) {
  const { job, site, customer, templateName } = stop;
  const window = (job.windowStart || job.windowEnd) && windowWords(job);
  const lines = origin
    ? [site?.address, origin]
    : [site?.address, templateName, window];
  return (
    <RowGroup className="pb-2">
      <Row
        {...(origin
          ? { icon: TriangleAlert, tone: "amber" }
          : { badge: number })}
        title={customer?.name}
        subtitle={lines.filter(Boolean).join("\n")}
        onPress={onPress}
      >
        {job.status !== "scheduled" && <JobStatus status={job.status} />}
      </Row>
    </RowGroup>
  );
}

function NoJobs() {
  return (
    <EmptyState
      icon={CalendarDays}
      title="No jobs on this day"
      message="Add one, or go to a planned day and copy it forward."
    />
  );
}

/** `onMove` gets a group's open job ids, and `onReorder` the member whose route it is. */
export default function BoardList({ board, onOpen, onMove, onReorder }) {
  const [unfolded, setUnfolded] = useState([]);
  const rows = useMemo(() => boardRows(board, unfolded), [board, unfolded]);
  if (rows.length === 0) return <NoJobs />;
  const hasJobs =
    board.routes.length > 0 || stopsOn(board.date, board.needWorker).length > 0;
  const draw = {
    heading: ({ title, detail, jobIds, reorders }) => (
      <BoardHeading
        {...{ title, detail }}
        onMove={jobIds.length > 0 && (() => onMove(jobIds))}
        onReorder={reorders && (() => onReorder(reorders))}
      />
    ),
    stop: ({ stop, number, origin }) => (
      <Stop {...{ stop, number, origin }} onPress={() => onOpen(stop.job)} />
    ),
    more: ({ group, title, detail }) => (
      <Button
        variant="quiet"
        className="pb-2"
        title={`Show ${detail}`}
        label={`Show ${detail}: ${title}`}
        onPress={() => setUnfolded([...unfolded, group])}
      />
    ),
  };
  return (
    <List
      data={rows}
      keyExtractor={({ key }) => key}
      getItemType={({ type }) => type}
      renderItem={({ item }) => draw[item.type](item)}
      contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: 8 }}
      ListFooterComponent={hasJobs ? null : <NoJobs />}
    />
  );
}
