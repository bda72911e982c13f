import {
  item,
  pull,
  pushAll,
  scheduleJob,
} from "../../../server/test/support/work.js";
import { checklistOn } from "../../support/checklist.js";

async function stops({ stop, look, peek, press, back }) {
  await stop("Next job", "Marta Lindqvist");
  await peek("Skip a job", "Gate locked", "Skip");
  await look("Sync status, all sent", "Everything is sent", "Synced");
  await stop("Route", "Theo Abernathy", "Route");
  await peek("Stops that share a pin", "Stops here", "Pins");
  await stop("Job detail", "Job detail", /^\d.*Theo Abernathy/);
  await back();
  await press("Next job");
}

async function fiveSteps({ phone, stop, peek, press, type }) {
  const list = checklistOn(phone);
  await stop("Yes or no", "Surface skimmed?", "Start");
  await peek("All steps", "Skip this job", /Show all steps$/);
  await press("Yes");
  await list.at("pH");
  await list.tapPad("8.1");
  await stop("Reading, out of range", "8.1");
  await press("Next");
  await phone.button("Take photo").waitFor();
  await stop("Photo", "After photo");
  await list.shoot();
  await stop("Photo, taken", "After photo");
  await peek("Delete a photo", "Keep it", "Delete photo");
  await stop("Note", "Notes for the office", "Next");
  await phone.page.getByRole("textbox").fill("The pump is noisy");
  await stop("Signature", "Signer's name", "Next");
  await list.drawSignature();
  await type("Signer's name", "Marta Lindqvist");
  await stop("Summary", /^Complete/, "Next");
  await stop("Next job, pending", /^Completed \d/, "Complete");
}

async function settings({ stop, peek, press, back }) {
  await stop("Settings", "Sun mode", "Settings");
  await peek("Sign out, work unsent", "Stay signed in", "Sign out");
  await peek("Leave company", /^Leave .*\?/, "Leave company");
  await stop("Delete account, offline", /^Connect to/, "Delete account");
  await back();
  await press("Next job");
}

/** The office moves the finished job away, and the server refuses its note. */
async function trouble({ app, phone, stop, peek, back }, { owner, worker }) {
  await stop("Sync status, waiting", "Still on this phone", "Pending");
  const { jobs } = await pull(worker);
  const { id } = jobs.find(
    ({ status, routeOrder }) => status === "scheduled" && routeOrder === 1,
  );
  await pushAll(owner, [item("job", id, { assigneeId: owner.user.id })]);
  await phone.goOnline();
  await phone.see("Conflicts");
  await stop("Sync status, refused", /^Discard$/);
  await peek("Discard a refused item", "Keep it", "Discard");

  await app.server.db.deleteFrom("sessionTokens").execute();
  await phone.tap("Retry");
  await stop("Sync status, lapsed", "Sign in to sync");
  await back();
  await stop("Next job, lapsed", "Sign in again");
  await phone.see(/^\d conflicts? to read$/);
  await stop("Sign out, lapsed", "server may lack", "Settings", "Sign out");
  await stop("Sign in again", "Continue with Google", "Sign in again");
}

/** A worker's stop with no signal, and what can go wrong in sending it. */
export default async function route(tour) {
  const { app, phone, sample } = tour;
  const crew = { owner: await sample("owner"), worker: await sample("worker") };
  const { sites } = await pull(crew.worker);
  const site = sites.find(({ address }) => address.includes("Quail"));
  await scheduleJob(crew, { site, routeOrder: 6 });
  await app.signIn(phone, crew.worker);
  await stops(tour);
  await phone.goOffline();
  await fiveSteps(tour);
  await settings(tour);
  await trouble(tour, crew);
}
