import { checklistOn, setDiskFull } from "../../support/checklist.js";

const ALL_STEPS = /Show all steps$/;

async function startAt({ press }, customer) {
  await press("Route", new RegExp(`^\\d.*${customer}`), "Start");
}

async function leave({ press }) {
  await press("Leave the checklist", "Go back");
}

async function firstVisit(tour) {
  const { stop, peek } = tour;
  await startAt(tour, "Priya Raman");
  await stop("Parts", "Add by name");
  await stop("Parts, added", "At this site", "Pool");
  await stop("Reading, no picks", "Pool: Volume", "Next");
  await peek("Can't do", "No access", "Can't do");
  await stop("Summary, unfinished", "Still to do", ALL_STEPS, "Summary");
  await leave(tour);
}

async function returnVisit(tour) {
  const { phone, stop, peek, press, dismiss } = tour;
  const list = checklistOn(phone);
  await startAt(tour, "Castellanos");
  await stop("Choice", "How does the water look?");
  await stop("Reading with picks", "Pool: Free chlorine", "Clear");
  await list.tapPad("1");
  await list.next();
  await list.at("Pool: pH");
  await list.tapPad("74");
  await stop("Typo question", "Did you mean", "Next");
  await press("Use 7.4");
  await list.at("Pool: Alkalinity");

  await stop("All steps, with facts", "On file", ALL_STEPS);
  await stop("Reading on file", /on file since/, "Pool: Stabiliser");
  await peek("Help", "Pool: Stabiliser", "Help");
  await press(ALL_STEPS, /^Saturation index/);
  await stop("Calculated", "Pool: Saturation index");
  await press(ALL_STEPS, /^Chemicals added/);
  await stop("Materials", "Suggested");
  await stop("Choose a product", "Another product", "Add a product");
  await stop("Amount", "Amount", "Liquid chlorine");
  await press(/^8$/);
  await peek("Discard an amount", "Keep editing", "Close");
  await stop("Materials, added", /^8 fl oz/, "Save");
  await stop("Another product", /^Unit/, "Add a product", "Another product");
  await dismiss();
  await press(ALL_STEPS, /Pool, Spa/);
  await peek("Remove a part", "Remove Spa?", "Remove Spa");
}

async function fullPhone({ phone, stop, press }) {
  await press(ALL_STEPS, "Surface skimmed");
  await setDiskFull(phone, true);
  await stop("Not saved", "Not saved", "Yes");
  await stop("Leave unsaved", "Leave anyway", "Leave the checklist");
}

/** The steps of a trade's own checklist, at a new site and at a known one. */
export default async function checklist(tour) {
  await tour.app.signIn(tour.phone, await tour.sample("worker"));
  await firstVisit(tour);
  await returnVisit(tour);
  await fullPhone(tour);
}
