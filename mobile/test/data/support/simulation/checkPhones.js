import assert from "node:assert/strict";
import { isDeepStrictEqual } from "node:util";
import { isOffice } from "../../../../../rules/index.js";
import { ok, send } from "../../../../../server/test/support/client.js";
import * as data from "../../../../src/services/database/index.js";
import { rowsOf } from "../crew.js";
import { tokensOn } from "./mishaps.js";

const COMPARED = [
  ...["customers", "sites", "siteParts", "memberships"],
  ...["visits", "results", "photos"],
];

// The server spells out a missing value as null, and the phone leaves it out.
const withoutNulls = (value) =>
  JSON.parse(JSON.stringify(value, (key, each) => each ?? undefined));

const byId = (rows) =>
  Object.fromEntries(rows.map((row) => [row.versionId ?? row.id, row]));

function differences(held, fresh, path) {
  if (isDeepStrictEqual(held, fresh)) return [];
  if (typeof held !== "object" || typeof fresh !== "object") {
    return `${path}: ${JSON.stringify(held)}, but ${JSON.stringify(fresh)} on a new phone`;
  }
  const isTable =
    Array.isArray(held) && held[0]?.id && held.length !== fresh.length;
  const [a, b] = isTable ? [held, fresh].map(byId) : [held, fresh];
  return Object.keys({ ...a, ...b }).flatMap((key) =>
    differences(a[key], b[key], `${path}.${key}`),
  );
}

async function allShown(phone) {
  const shown = {};
  for (const { id: jobId } of await rowsOf(phone, "jobs")) {
    const stop = await phone.read(data.jobStop, { jobId });
    shown[jobId] = {
      stop,
      memory: await phone.read(data.siteMemory, stop.job),
    };
  }
  for (const table of COMPARED) shown[table] = await rowsOf(phone, table);
  // Only the office sees `archived`, and only on a template's current version.
  shown.versions = (await rowsOf(phone, "templates")).map(
    ({ archived, ...version }) => version,
  );
  if (isOffice(phone.state.membership.role)) {
    shown.templates = await phone.read(data.listTemplates);
  }
  return withoutNulls(shown);
}

function assertOnlyOwn(shown, userId, jobs) {
  const own = jobs.filter((job) => job.assigneeId === userId && !job.deletedAt);
  const stops = Object.values(shown).flatMap((each) => each.stop ?? []);
  const needed = [...own, ...shown.visits].map(({ siteId }) => siteId);
  const strangers = [
    ...stops.filter(({ job }) => !own.some(({ id }) => id === job.id)),
    ...[...shown.visits, ...shown.memberships].filter(
      (row) => row.userId !== userId,
    ),
    ...shown.sites.filter(({ id }) => !needed.includes(id)),
    ...shown.customers.filter(
      ({ id }) => !shown.sites.some((site) => site.customerId === id),
    ),
  ];
  assert.deepEqual(strangers, [], "A worker holds what is not theirs");
}

async function assertHoldsNothing(phone) {
  assert.equal(phone.state.status, "unjoined");
  await phone.relaunch();
  await phone.idle();
  assert.deepEqual([...phone.hardware.databases.keys()], []);
}

/** `jobs` are the server's. */
export async function checkPhones(world, jobs) {
  const downloads = new Map();
  async function freshDownload(phone) {
    const tokens = tokensOn(phone);
    const me = await ok(send(`${world.url}/me`, tokens));
    return allShown(await world.addPhone(phone.person, { ...me, ...tokens }));
  }

  for (const phone of world.phones) {
    const { person } = phone;
    assert.deepEqual(phone.errors, [], "The app logged a fault of its own");
    if (phone === world.drifter && world.isDrifterRemoved) {
      await assertHoldsNothing(phone);
      continue;
    }
    const shown = await allShown(phone);
    if (!isOffice(phone.state.membership.role)) {
      assertOnlyOwn(shown, person.user.id, jobs);
    }
    if (!downloads.has(person))
      downloads.set(person, await freshDownload(phone));
    const name = `phone ${world.phones.indexOf(phone)}`;
    const found = differences(shown, downloads.get(person), name);
    assert.ok(
      isDeepStrictEqual(shown, downloads.get(person)),
      found.join("\n"),
    );
  }
}
