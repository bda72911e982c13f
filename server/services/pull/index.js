import { dayAfter, isOffice, windowAround } from "../../../rules/index.js";
import { refusal } from "../../errors.js";
import { currentRevision } from "../../queries/revisions.js";
import { unknownStamps } from "../../queries/stamps.js";
import { findWorkspace } from "../../queries/workspaces.js";
import { rowsWhere } from "../../queries/workRows.js";
import { presentOrLastMembership } from "../sender.js";
import { utcDay } from "../utcDay.js";
import { memberView } from "../views.js";
import { decodeCursor, encodeCursor } from "./cursor.js";
import { addJobNeeds } from "./jobNeeds.js";
import { listsToRead } from "./lists.js";
import { takeOwnWork } from "./ownWork.js";
import { Page } from "./page.js";

// The first page is small, so that a new phone on a weak link can start work.
const FIRST_PAGE_ROWS = 400;
const PAGE_ROWS = 4000;

/** No time zone is more than a day from UTC, so further off is a wrong clock. */
function believableDay(claimed, now) {
  const day = utcDay(now);
  const plausible = claimed >= dayAfter(day, -1) && claimed <= dayAfter(day, 1);
  return plausible ? claimed : day;
}

function viewerOf({ userId, sessionId, membership }, today) {
  const office = isOffice(membership.role);
  const window = today && windowAround(today, office);
  const { workspaceId } = membership;
  return { workspaceId, userId, sessionId, office, today, window };
}

async function pullAsOutsider(db, userId) {
  const last = await presentOrLastMembership(db, userId);
  return {
    cursor: encodeCursor({ scope: "none" }),
    more: false,
    ...(last && { memberships: [memberView(last)] }),
  };
}

/** Fills the page, and gives where the next one starts, or null at the end. */
async function fillPage(page, lists, { list = 0, after }, size) {
  while (list < lists.length) {
    const room = size - page.size;
    if (room <= 0) return { list, after };
    const { read, take, addTo } = lists[list];
    const limit = take(room);
    const { rows, last } = await read(after, limit);
    await addTo(page, rows);
    if (rows.length < limit) [list, after] = [list + 1, undefined];
    else after = last;
  }
  return null;
}

/**
 * One page of what has changed in the caller's view. The workspace's revision
 * is read first and revisions commit in order, so whatever changes during a
 * download is sent again by the next one, and no snapshot is needed.
 */
export async function pullChanges({ db, now }, caller, query) {
  const { since, today, abridged } = query;
  const { membership } = caller;
  if (!membership) return pullAsOutsider(db, caller.userId);

  const { workspaceId } = membership;
  const { rev, stamp } = await currentRevision(db, workspaceId);
  const role = isOffice(membership.role) ? "office" : "worker";
  const scope = `${role} ${membership.id.slice(-12)}`;
  const sent = since ? decodeCursor(since) : null;
  const usable =
    sent?.scope === scope &&
    (sent.goal ?? sent.held)?.rev <= rev &&
    (sent.stamp === stamp ||
      (await unknownStamps(db, [sent.stamp])).length === 0) &&
    // The goal's day decides which customers are in view.
    (!sent.goal || believableDay(sent.goal.day, now()) === sent.goal.day);
  const cursor = usable ? sent : { scope };

  const { held } = cursor;
  const day = believableDay(today, now());
  const goal = cursor.goal ?? { rev, day };
  const correction = today && today !== day && { today: day };
  if (held?.rev === goal.rev && held.day === goal.day) {
    const same = encodeCursor({ scope, stamp, held });
    return { cursor: same, more: false, ...correction };
  }

  const page = new Page();
  const lists = await listsToRead(db, viewerOf(caller, goal.day), {
    held,
    goal,
  });
  const size = usable ? PAGE_ROWS : FIRST_PAGE_ROWS;
  const next = await fillPage(page, lists, cursor, size);
  const ownWork = abridged && held && takeOwnWork(page, caller);
  const rows = page.lists();
  // The page may hold rows that committed while it was being filled.
  const { stamp: newest } = await currentRevision(db, workspaceId);
  const reached = next ? { held, goal, ...next } : { held: goal };
  return {
    cursor: encodeCursor({ scope, stamp: newest, ...reached }),
    more: Boolean(next),
    stamp: newest,
    ...correction,
    ...(since && !usable && { reset: true }),
    // Its name and owner change only along with a membership.
    ...(rows.memberships && {
      workspace: await findWorkspace(db, workspaceId),
    }),
    ...(ownWork && { ownWork }),
    ...rows,
  };
}

/** One job of any age, with all that it needs. */
export async function readJob({ db }, caller, jobId) {
  const viewer = viewerOf(caller);
  const jobs = await rowsWhere(db, "jobs", "id", [jobId], (query) =>
    query.where("workspaceId", "=", viewer.workspaceId),
  );
  if (jobs.length === 0) throw refusal("not_found", "There is no such job.");
  const page = new Page();
  page.add("jobs", jobs[0]);
  await addJobNeeds(db, page, jobs, { viewer });
  return page.lists();
}
