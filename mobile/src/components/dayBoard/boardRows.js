import { isFinished } from "@rules";
import { counted } from "@/utils/counted";
import { relativeDay } from "@/utils/dates";

// A long backlog must not push the day's own routes out of sight.
const STRAYS_SHOWN = 2;

const openIds = (stops) =>
  stops.filter(({ job }) => !isFinished(job)).map(({ job }) => job.id);

function routeRows({ member, stops }) {
  const jobIds = openIds(stops);
  const heading = {
    type: "heading",
    key: member.userId,
    title: member.displayName,
    detail: `${stops.length - jobIds.length} of ${stops.length} done`,
    jobIds,
    reorders: stops.length > 1 ? member : null,
  };
  const rows = stops.map((stop, at) => ({
    type: "stop",
    key: stop.job.id,
    stop,
    number: at + 1,
  }));
  return [heading, ...rows];
}

function strayRows({ key, title, stops, unfolded, nameOf }) {
  if (stops.length === 0) return [];
  const shown = unfolded.includes(key) ? stops : stops.slice(0, STRAYS_SHOWN);
  const detail = counted(stops.length, "stop");
  const rows = shown.map((stop) => ({
    type: "stop",
    key: stop.job.id,
    stop,
    origin: `${relativeDay(stop.job.date)}, ${nameOf(stop.job.assigneeId)}`,
  }));
  const more = { type: "more", key: `${key}/more`, group: key, title, detail };
  return [
    { type: "heading", key, title, detail, jobIds: openIds(stops) },
    ...rows,
    ...(shown.length < stops.length ? [more] : []),
  ];
}

/** The board as one flat list. `unfolded` names the groups that show every stop. */
export function boardRows({ members, needWorker, earlier, routes }, unfolded) {
  const names = new Map(members.map((each) => [each.userId, each.displayName]));
  const strays = (key, title, stops) =>
    strayRows({ key, title, stops, unfolded, nameOf: (id) => names.get(id) });
  return [
    ...strays("needWorker", "Needs a worker", needWorker),
    ...strays("earlier", "Left from earlier days", earlier),
    ...routes.flatMap(routeRows),
  ];
}
