import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import {
  copyId,
  copyRange,
  dayAfter,
  jobFormSchema,
  moveFormSchema,
  placeInRoute,
  planCopies,
  weekOf,
} from "../index.js";

const MONDAY = "2027-03-08";
const NEXT_MONDAY = "2027-03-15";
const [siteId, templateId, assigneeId] = [1, 2, 3].map(() => randomUUID());

const job = (fields) => ({
  id: randomUUID(),
  ...{ siteId, templateId, assigneeId },
  date: MONDAY,
  ...fields,
});

const plan = (jobs, overrides) =>
  planCopies({
    jobs,
    days: 7,
    today: MONDAY,
    standing: [],
    madeIds: new Set(),
    siteIds: new Set([siteId]),
    templateIds: new Set([templateId]),
    ...overrides,
  });

test("a week runs from Monday to Sunday", () => {
  const week = { from: MONDAY, to: "2027-03-14" };
  assert.deepEqual(weekOf(MONDAY), week);
  assert.deepEqual(weekOf("2027-03-14"), week);
});

test("the job form keeps to the days that the phone holds", () => {
  const faults = (fields, heldDate) =>
    jobFormSchema({ today: MONDAY, heldDate })
      .safeParse(job(fields))
      .error?.issues.map(({ path }) => path[0]) ?? [];
  const longAgo = dayAfter(MONDAY, -31);

  assert.deepEqual(faults({ date: dayAfter(MONDAY, 60) }), []);
  assert.deepEqual(faults({ date: dayAfter(MONDAY, 61) }), ["date"]);
  assert.deepEqual(faults({ date: dayAfter(MONDAY, -30) }), []);
  assert.deepEqual(faults({ date: longAgo }), ["date"]);
  assert.deepEqual(faults({ date: longAgo }, longAgo), []);
  assert.deepEqual(faults({ windowEnd: "09:00" }), []);
  assert.deepEqual(faults({ windowStart: "10:00", windowEnd: "09:00" }), [
    "windowEnd",
  ]);
});

test("a move names a worker, a day or both", () => {
  const allows = (move) =>
    moveFormSchema({ today: MONDAY }).safeParse(move).success;
  assert.equal(allows({ assigneeId, date: null }), true);
  assert.equal(allows({ assigneeId: null, date: NEXT_MONDAY }), true);
  assert.equal(allows({ assigneeId: null, date: null }), false);
  assert.equal(allows({ assigneeId, date: dayAfter(MONDAY, 61) }), false);
  const orphaned = moveFormSchema({ today: MONDAY, needsWorker: true });
  const { error } = orphaned.safeParse({ assigneeId: null, date: NEXT_MONDAY });
  assert.match(error.issues[0].message, /still in the company/);
});

test("a week is copied by whole weeks, and only forward", () => {
  const range = (span, date, target) =>
    copyRange({ span, date, target, today: MONDAY });
  assert.deepEqual(range("week", "2027-03-10", "2027-03-21"), {
    ...weekOf(MONDAY),
    days: 7,
    problem: null,
  });
  assert.equal(range("day", "2027-03-10", "2027-03-21").days, 11);
  assert.equal(
    range("week", MONDAY, "2027-03-14").problem,
    "Choose a later week",
  );
  assert.match(
    range("week", dayAfter(MONDAY, -30), MONDAY).problem,
    /no longer holds/,
  );
  assert.match(
    range("day", MONDAY, dayAfter(MONDAY, 61)).problem,
    /next 60 days/,
  );
});

test("placing a stop renumbers only the stops that move", () => {
  const route = ["a", "b", "c", "d"].map((id, at) => ({
    id,
    routeOrder: at + 1,
  }));
  assert.deepEqual(placeInRoute(route, route[2], 1), [
    { id: "c", routeOrder: 2 },
    { id: "b", routeOrder: 3 },
  ]);
  assert.deepEqual(placeInRoute(route, { id: "new" }, 3), [
    { id: "new", routeOrder: 4 },
    { id: "d", routeOrder: 5 },
  ]);
});

test("a copy carries the plan and none of the work", () => {
  const window = { windowStart: "08:00", windowEnd: "10:00" };
  const done = job({ ...window, status: "completed", templateVersion: 1 });
  assert.deepEqual(plan([done]).copies, [
    {
      id: copyId(done, 7),
      ...{ siteId, templateId, assigneeId, ...window },
      date: NEXT_MONDAY,
    },
  ]);
  assert.notEqual(copyId(done, 7), copyId(done, 14));
});

test("work that is already on the day is not copied again", () => {
  const [morning, evening] = [job(), job()];
  const byHand = job({ date: NEXT_MONDAY });
  const first = plan([morning, evening], { standing: [byHand] });
  assert.equal(first.copies.length, 1);

  const [copy] = first.copies;
  const second = plan([morning, evening], {
    standing: [byHand, copy],
    madeIds: new Set([copy.id]),
  });
  assert.deepEqual(second, { copies: [], leftOut: { alreadyThere: 2 } });
});

test("one visit's copy does not stand in for a second visit to the site", () => {
  const [morning, evening] = [job(), job()];
  const [copy] = plan([morning]).copies;
  const { copies } = plan([morning, evening], {
    standing: [copy],
    madeIds: new Set([copy.id]),
  });
  assert.deepEqual(
    copies.map(({ id }) => id),
    [copyId(evening, 7)],
  );
});

test("each job that can't be copied is counted with its reason", () => {
  assert.deepEqual(
    plan([
      job({ siteId: randomUUID() }),
      job({ templateId: randomUUID() }),
      job({ date: dayAfter(MONDAY, -8) }),
      job({ date: dayAfter(MONDAY, 54) }),
    ]),
    {
      copies: [],
      leftOut: {
        siteDeleted: 1,
        checklistArchived: 1,
        inThePast: 1,
        tooFarAhead: 1,
      },
    },
  );
});
