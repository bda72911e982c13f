import { isFinished } from "@rules";
import { counted } from "@/utils/counted";
import { relativeDay } from "@/utils/dates";

// A backlog must not push the day's own routes out of sight.
const MOST_STRAYS_UNFOLDED = 1;

const STRAYS = {
  needWorker: { title: "Needs a worker", advice: "Move to someone else" },
  earlier: { title: "Left from earlier days", advice: "Move to a new day" },
};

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

export const stopsOn = (date, stops) =>
  stops.filter(({ job }) => job.date === date);

function strayRows({ key, stops, date, unfolded, nameOf }) {
  if (stops.length === 0) return [];
  const { title, advice } = STRAYS[key];
  const isFolded =
    stops.length > MOST_STRAYS_UNFOLDED && !unfolded.includes(key);
  const detail = counted(stops.length, "stop");
  const rows = stops.map((stop) => ({
    type: "stop",
    key: stop.job.id,
    stop,
    origin: `${relativeDay(stop.job.date)}, ${nameOf(stop.job.assigneeId)}`,
  }));
  const due = stopsOn(date, stops).length;
  const note = due > 0 ? `${counted(due, "stop")} on this day` : advice;
  const more = { type: "more", key: `${key}/more`, group: key, title, detail };
  return [
    { type: "heading", key, title, detail: note, jobIds: openIds(stops) },
    ...(isFolded ? [more] : rows),
  ];
}

/** The board as one flat list. `unfolded` names the groups that show every stop. */
export function boardRows(board, unfolded) {
  const { date, members, needWorker, earlier, routes } = board;
  const names = new Map(members.map((each) => [each.userId, each.displayName]));
  const strays = (key, stops) =>
    strayRows({ key, stops, date, unfolded, nameOf: (id) => names.get(id) });
  return [
    ...strays("needWorker", needWorker),
    ...strays("earlier", earlier),
    ...routes.flatMap(routeRows),
  ];
}
