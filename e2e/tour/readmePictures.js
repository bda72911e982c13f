// Takes the README's pictures from the demo's sample company.
import { fileURLToPath } from "node:url";
import { checklistOn } from "../support/checklist.js";
import { takeTour } from "./index.js";

const ALL_STEPS = /Show all steps$/;
const SHARP = { deviceScaleFactor: 2 };

const save = ({ name, phone }) =>
  phone.screenshot(
    fileURLToPath(new URL(`../../docs/images/${name}.png`, import.meta.url)),
  );

async function worker({ app, phone, sample, stop, press }) {
  const list = checklistOn(phone);
  await app.signIn(phone, await sample("worker"));
  await phone.see("Marta Lindqvist");
  await stop("next-job", "Synced");

  await phone.goOffline();
  await press("Route", /^\d.*Theo Abernathy/, "Start", "Clear");
  await list.tap("Pool: Free chlorine", 1);
  await stop("reading", "Saved");
  await list.next();
  await list.tap("Pool: pH", 7.5);
  await list.tapFlagged("Pool: Alkalinity", 70);
  await list.tap("Pool: Water temperature", 82);
  await list.at("Pool: Saturation index");
  await stop("dose", "Suggested", ALL_STEPS, /^Chemicals added/);
}

async function office({ app, phone, sample, stop, press }) {
  await app.signIn(phone, await sample("owner"));
  await press("Office", "Customers", /Theo Abernathy/, "Site log");
  await stop("site-log", "Should be", "Reading:", "Pool: pH");
}

for (const walk of [worker, office]) await takeTour(walk, save, SHARP);
