import { pull } from "../../server/test/support/work.js";
import { ok } from "./app.js";
import { checklistOn } from "./checklist.js";

export const invite = async ({ owner }, terms = {}) =>
  (await ok(owner.post("/invite-codes", terms))).code;

/** Taps a button in the dialog on top, whose name the screen beneath may share. */
export const confirm = (phone, name) =>
  phone.page
    .getByRole("dialog")
    .last()
    .getByRole("button", { name, exact: true })
    .tap();

export const tapRow = (phone, title) =>
  phone.page.getByRole("button", { name: title }).first().tap();

/** Whether all of a control shows with no scrolling. */
export async function isOnFirstScreen(control) {
  const { y, height } = await control.boundingBox();
  return y + height <= control.page().viewportSize().height;
}

export const SMALL_PHONE = { viewport: { width: 360, height: 640 } };

export async function signOut(phone) {
  await phone.tap("Sign out");
  await confirm(phone, "Sign out");
  await phone.see("Continue with Google");
}

/** Goes offline and leaves two items waiting: the next job's start and its first answer. */
export async function queueTwoItems(phone) {
  const list = checklistOn(phone);
  await phone.button("Start").waitFor();
  await phone.goOffline();
  await list.start();
  await list.tap("Skimmed", "Yes");
  await list.at("pH");
  await phone.tap("Leave the checklist");
  await phone.button("Pending (2)").waitFor();
}

/** The answers that the office has received. */
export const received = async ({ owner }) => (await pull(owner)).results;

export const databasesOn = async (phone) =>
  (await phone.page.evaluate(() => indexedDB.databases()))
    .map(({ name }) => name)
    .filter((name) => name.endsWith(".db"));

/** Gives the names in the browser's stand-in for the secure store, after removing any with this prefix. */
export const secretsOn = (phone, { remove } = {}) =>
  phone.page.evaluate(async (prefix) => {
    const done = (request) =>
      new Promise(
        (resolve) => (request.onsuccess = () => resolve(request.result)),
      );
    const database = await done(indexedDB.open("secrets"));
    const store = database
      .transaction("secrets", "readwrite")
      .objectStore("secrets");
    if (prefix)
      await done(store.delete(IDBKeyRange.bound(prefix, `${prefix}~`)));
    return done(store.getAllKeys());
  }, remove);

/** Overwrites the first page of the phone's database, with the app closed. */
export async function spoilDatabase(phone) {
  const [name] = await databasesOn(phone);
  await phone.page.goto("/privacy");
  await phone.page.evaluate(async (name) => {
    const opening = indexedDB.open(name);
    await new Promise((resolve) => (opening.onsuccess = resolve));
    const writing = opening.result.transaction("pages", "readwrite");
    writing.objectStore("pages").put(new Uint8Array(4096).fill(7), 0);
    await new Promise((resolve) => (writing.oncomplete = resolve));
  }, name);
}
