import {
  complete,
  photo,
  pull,
  pushAll,
  scheduleJob,
  skip,
  start,
  today,
} from "../../../server/test/support/work.js";
import { ok } from "../../support/app.js";
import { uploadPhoto } from "../../support/office.js";

async function planning({ stop, look, peek, press, back }) {
  await stop("Day board", "Lena Brandt", "Day board");
  await look("Route order", "Route order", "Reorder");
  await look("Move stops", "To worker", "Move");
  await look("Copy forward", "This week", "Copy");
  await stop("Edit job", "Edit job", /Gus Halloran/);
  await peek("Delete job", "Delete this job?", "Delete job");
  await back();
  await stop("Skipped job", "Reopen job", /Marta Lindqvist/);
  await peek("Reopen from the board", "Reopen this job?", "Reopen job");
  await back();
  await stop("New job", "New job", "Add job");
  await peek("Choose a site", "Heron Way", "Site:");
  await peek("Choose a checklist", "Mowing visit", "Checklist:");
  await look("New job, with errors", "marked in red", "Schedule job");
  await press("Go back");
}

async function customers({ stop, look, peek, press, back }) {
  await stop("Customers", "Gus Halloran", "Customers");
  await stop("New customer", "Save customer", "Add a customer");
  await peek("Set the pin", /^Use /, /No pin yet/);
  await back();
  await stop("Customer", "Add a site", /Castellanos/);
  await peek("Delete customer", /^Delete .*\?/, "Delete customer");
  await look("Edit customer", "Save customer", "Edit customer");
  await stop("Edit site", "Save site", "Edit 77");
  await peek("Delete site", /^Delete 77/, "Delete site");
  await back();
  await stop("Site log", "Free chlorine", "Site log");
  await stop("Site facts", "Rename or retire", "Facts");
  await peek("Correct a fact", /^Save/, "Volume");
  await stop("Rename a part", /^Retire/, "Rename or retire");
  await peek("Retire a part", /^Retire .*\?/, "Retire");
  await press("Close", "Go back", "Go back", "Go back");
}

async function records({ stop, look, peek, back }) {
  await stop("Needs attention", "Theo Abernathy", "Needs attention");
  await stop("Job review", "Mark reviewed", /Theo Abernathy/);
  await peek("Enlarged photo", "After photo", "Enlarge");
  await peek("Report", /^Print/, "Report");
  await peek("Reopen a job", "Reopen this job?", "Reopen job");
  await back();
  await back();
  await look("Finished jobs", "Castellanos", "Finished jobs");
  await look("Export", "Export CSV", "Export");
}

/** A photo is added to a finished job, and someone leaves with stops still to do. */
async function looseEnds({ phone, stop, look, press, back }, company) {
  const { owner, worker } = company;
  const job = await scheduleJob(company, { customer: "Lois Tardy" });
  const takenAt = new Date(Date.now() + 60_000).toISOString();
  const [first, late] = [
    photo(job, "After photo"),
    photo(job, "After photo", { takenAt }),
  ];
  await pushAll(worker, [start(job), first, complete(job), late]);
  await uploadPhoto(worker, late);
  const { memberships } = await pull(owner);
  const leaver = memberships.find(
    ({ displayName }) => displayName === "Lena Brandt",
  );
  await ok(owner.delete(`/members/${leaver.userId}`));
  await press("Synced", "Retry", "Go back", "Needs attention", /Lois Tardy/);
  await phone.button("Enlarge photo 1").scrollIntoViewIfNeeded();
  await look("Job review, late photo", "Changed after completion");
  await back();
  await stop("Day board, needs a worker", "Needs a worker", "Day board");
  await look(
    "Day board, stops with no worker",
    "Today, Lena Brandt",
    /^Show .*Needs a worker/,
  );
}

async function crew({ stop, peek, press, back, dismiss }) {
  await stop("Members", "Wes Okafor", "Members");
  await stop("Member", "Make owner", /Wes Okafor/);
  await peek("Hand over", "the owner?", "Make owner");
  await peek("Remove a member", /^Remove .*\?/, "Remove");
  await dismiss();
  await stop("New invite", "Make code", "Invite someone");
  await stop("Invite", "Share link", "Make code");
  await peek("Revoke a code", /^Revoke .*\?/, "Revoke");
  await dismiss();
  await back();
  await press("Settings");
  await peek("Sign out", "Sign out?", "Sign out");
  await stop("Delete account, owner", "Dana Ruiz", "Delete account");
  await peek("Confirm deletion", "Keep my account", /Dana/, "Request deletion");
}

/** The owner's side: planning, customers, finished work and the crew. */
export default async function office(tour) {
  const { app, phone, sample, stop } = tour;
  const worker = await sample("worker");
  const { jobs } = await pull(worker);
  const first = jobs.find(
    ({ date, routeOrder }) => date === today() && routeOrder === 1,
  );
  await pushAll(worker, [skip(first, "Gate locked")]);
  const owner = await sample("owner");
  await app.signIn(phone, owner);
  await stop("Office", /to review/, "Office");
  await planning(tour);
  await customers(tour);
  await records(tour);
  await looseEnds(tour, { owner, worker });
  await crew(tour);
}
