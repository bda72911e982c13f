// The lists that one download reads, in order. Each is {read, take, addTo}.
import { windowAround } from "../../../rules/index.js";
import {
  allChanges,
  changedJobs,
  changedTables,
  jobsDated,
  memberChanges,
  neededChanges,
  ownJobsToday,
  startedJobs,
} from "../../queries/changes.js";
import { addJobNeeds } from "./jobNeeds.js";

const SITE_TABLES = ["customers", "sites", "siteParts", "siteMemories"];
const VISIT_TABLES = ["visits", "results", "photos"];
const TABLES = [
  "memberships",
  "templateVersions",
  "jobs",
  ...SITE_TABLES,
  ...VISIT_TABLES,
];

// It keeps its list's place, which a cursor may name.
const NOTHING = { read: () => ({ rows: [] }), take: () => 1, addTo() {} };

// A job that enters the view brings about this many rows with it.
const ROWS_PER_JOB = 20;
const LONGEST_ROUTE = 200;

/** `held` is the {rev, day} that the phone has, if any; `goal` is what it will have. */
export async function listsToRead(db, viewer, { held, goal }) {
  const since = held?.rev ?? 0;
  const heldWindow = held && windowAround(held.day, viewer.office);

  // Most pulls find news in one table or two, and one query tells which.
  const changed = held
    ? await changedTables(db, TABLES, viewer, since)
    : TABLES;
  const ifChanged = (table, list) =>
    changed.includes(table) ? list() : NOTHING;

  const wasInView = ({ scopeRev, date }) =>
    held &&
    scopeRev <= since &&
    date >= heldWindow.from &&
    date <= heldWindow.to;

  const jobList = (read, officeHolds) => ({
    read,
    take: (room) => Math.ceil(room / ROWS_PER_JOB),
    async addTo(page, jobs) {
      for (const job of jobs) {
        if (job.inView) page.add("jobs", job);
        else if (held) page.addGone("jobs", job);
      }
      const entering = jobs.filter((job) => job.inView && !wasInView(job));
      const holds = viewer.office ? officeHolds : 0;
      await addJobNeeds(db, page, entering, { viewer, holds });
    },
  });

  const rowList = (table, read) => ({
    read,
    take: (room) => room,
    addTo(page, rows) {
      for (const row of rows) {
        // Only the office is told of deleted records that it has no job for.
        const isGone = VISIT_TABLES.includes(table)
          ? row.deletedAt
          : row.deletedAt && row.stillNeeded === 0;
        if (!isGone) page.add(table, row);
        else if (held) page.addGone(table, row);
      }
    },
  });

  const changesBy = (changes) => (table) =>
    ifChanged(table, () => rowList(table, changes(db, table, viewer, since)));
  const all = changesBy(allChanges);
  const needed = changesBy(neededChanges);

  const first = [
    ifChanged("memberships", () =>
      rowList("memberships", memberChanges(db, viewer, held ? since : -1)),
    ),
    ifChanged("jobs", () => ({
      ...jobList(ownJobsToday(db, viewer, since), since),
      take: () => LONGEST_ROUTE,
    })),
  ];
  const officeRecords = viewer.office
    ? ["templateVersions", ...SITE_TABLES].map(all)
    : [];
  const laterJobs = (read) => jobList(read, goal.rev);

  if (!held) {
    return [
      ...first,
      jobList(startedJobs(db, viewer), since),
      ...officeRecords,
      laterJobs(jobsDated(db, viewer, viewer.window)),
    ];
  }
  const newDay = held.day !== goal.day;
  return [
    ...first,
    ...(viewer.office ? officeRecords : SITE_TABLES.map(needed)),
    ifChanged("jobs", () => laterJobs(changedJobs(db, viewer, since))),
    ...(newDay
      ? [
          laterJobs(jobsDated(db, viewer, viewer.window, heldWindow)),
          laterJobs(jobsDated(db, viewer, heldWindow, viewer.window)),
        ]
      : []),
    ...VISIT_TABLES.map(needed),
  ];
}
