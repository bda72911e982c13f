import { invite, secretsOn } from "../../support/accounts.js";

async function join({ phone, sample, stop, look, peek, back, press, type }) {
  await stop("Join", "Join your crew");
  await type("Invite code", "ZZZZZZ");
  await stop("Join, bad code", "Code not valid");
  await type("Invite code", await invite({ owner: await sample("owner") }));
  await stop("Join, good code", "Blue Heron");
  await phone.goOffline();
  await type("Invite code", "");
  await stop("Join, offline", "Connect to join");
  await phone.goOnline();

  await stop("Try a checklist", "Mowing visit", "Try a checklist");
  await stop("Practice", /^1 of/, "Mowing visit");
  await press("Leave the checklist");
  await back();
  await stop("Settings, no company", "Sun mode", "Settings");
  await peek("Change your name", "Your name", "Nia");
  await look(
    "Delete account, no company",
    "Request deletion",
    "Delete account",
  );
  await back();
}

async function emptyCompany({ stop, look, peek, press, back, type }) {
  await stop("Start a company", "Company name", "Start a company");
  await type("Company name", "Newcomb Window Care");
  await peek("Discard changes", "Keep editing", "Go back");
  await stop("Office, first day", /^Step 1 of/, "Create company");
  await look("Needs attention, empty", /^Nothing/, "Needs attention");
  await look("Day board, empty", /^No jobs/, "Day board");
  await look("Finished jobs, empty", /^No /, "Finished jobs");
  await look("Customers, empty", /^No customers/, "Customers");
  await stop("Checklists, empty", /^No checklists/, "Checklists");
  await back();
  await stop("Next job, empty", "No jobs assigned today", "Next job");
  await stop("Route, empty", /^Today/, "Route");
  await press("Settings");
  await peek("Close company", /to confirm/, "Close company");
}

async function lockedOut({ phone, stop, peek }) {
  await secretsOn(phone, { remove: "key." });
  await phone.page.reload();
  await stop("Cannot open", "won't open");
  await peek("Erase this phone", "lost for good", "Erase");
}

/** From the first screen to an empty company of one's own. */
export default async function newcomer(tour) {
  const { app, phone, stop } = tour;
  await stop("Sign in", "Continue with Google");
  await app.signIn(phone, await app.server.signIn("Nia Newcomb"));
  await join(tour);
  await emptyCompany(tour);
  await lockedOut(tour);
}
