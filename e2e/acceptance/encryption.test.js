import assert from "node:assert/strict";
import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { test } from "node:test";
import { ok } from "../support/app.js";
import { startWorkday } from "../support/workday.js";

// The browser compresses what it stores, which would hide a repetitive name.
const CUSTOMER = "Zebulon Quackwright";
const CONTENT = {
  name: "Proof of visit",
  steps: [{ type: "photo", label: "After photo", required: true }],
};
const SAMPLE = 24;

/**
 * Short runs from the image data, since a database cuts a photo into pages.
 * Flat colour gives runs of zeros that any file holds, so these are the most
 * varied runs, from past the header that all JPEGs share.
 */
function samplesOf(bytes) {
  const runs = [];
  for (let at = 50 * SAMPLE; at + SAMPLE <= bytes.length; at += SAMPLE) {
    runs.push(bytes.subarray(at, at + SAMPLE));
  }
  runs.sort((a, b) => new Set(b).size - new Set(a).size);
  assert.ok(new Set(runs[4]).size > SAMPLE / 2, "The photo is blank");
  return runs.slice(0, 5);
}

const spellingsOf = (text) =>
  ["utf8", "utf16le"].map((code) => Buffer.from(text, code));

function findIn(folder, secrets) {
  const files = readdirSync(folder, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => readFileSync(join(entry.parentPath, entry.name)));
  return Object.keys(secrets).filter((name) =>
    secrets[name].some((needle) => files.some((file) => file.includes(needle))),
  );
}

/** Runs in the page, and stores both the way the app's database stores its pages. */
function storeUnencrypted({ name, photo }) {
  const opening = indexedDB.open("control");
  opening.onupgradeneeded = () => opening.result.createObjectStore("blocks");
  return new Promise((resolve) => {
    opening.onsuccess = () => {
      const writing = opening.result.transaction("blocks", "readwrite");
      writing.objectStore("blocks").put(new TextEncoder().encode(name), 1);
      writing.objectStore("blocks").put(new Uint8Array(photo), 2);
      writing.oncomplete = () => resolve();
    };
  });
}

test("check 11: the stored files hold no customer's name and no photo in the clear", async (t) => {
  const { company, phone, list, atOffice } = await startWorkday(t, [
    { customer: CUSTOMER, content: CONTENT },
  ]);
  await list.start();
  await list.photograph("After photo");
  await list.complete();
  const { photos } = await atOffice();
  const photo = await ok(company.dispatcher.get(`/photos/${photos[0].id}`));
  const secrets = {
    name: spellingsOf(CUSTOMER),
    photo: samplesOf(photo).flatMap((sample) => [
      sample,
      ...spellingsOf(sample.toString("base64")),
    ]),
  };

  await phone.quit();
  assert.deepEqual(findIn(phone.profile, secrets), []);

  // The name is in those files all the same: the app shows it with no network.
  await phone.relaunch({ offline: true });
  await phone.see(CUSTOMER);

  await phone.page.evaluate(storeUnencrypted, {
    name: CUSTOMER,
    photo: [...photo],
  });
  await phone.quit();
  assert.deepEqual(findIn(phone.profile, secrets), ["name", "photo"]);
});
