// Pushing, pulling and scheduling over HTTP, as a person from people.js.
import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { localDay } from "../../../rules/planning.js";
import { ok } from "./client.js";

export const today = () => localDay(new Date());

export const item = (entity, entityId, payload, op = "upsert") => ({
  id: randomUUID(),
  entity,
  entityId,
  op,
  payload,
});

/** Gives each item's result, whatever it is. */
export const push = async (person, items) =>
  (await ok(person.post("/sync/push", { items }))).results;

export const outcomes = (results) =>
  results.map(({ status, code }) => code ?? status);

/** Fails unless every item is stored. */
export async function pushAll(person, items) {
  const results = await push(person, items);
  for (const result of results) {
    assert.match(result.status, /applied|conflict/, JSON.stringify(result));
  }
  return results;
}

const LISTS = [
  ...["customers", "sites", "siteParts", "siteMemories", "templates", "jobs"],
  ...["visits", "results", "photos", "memberships", "gone"],
];

/** Every page of a pull as one reply, with all its lists and each row once. */
export async function pull(person, { since, today: day = today() } = {}) {
  const pages = [];
  let cursor = since;
  do {
    const query = new URLSearchParams({ today: day, since: cursor ?? "" });
    pages.push(await ok(person.get(`/sync/pull?${query}`)));
    cursor = pages.at(-1).cursor;
  } while (pages.at(-1).more);

  const merged = (list) => [
    ...new Map(
      pages
        .flatMap((page) => page[list] ?? [])
        .map((row) => [row.versionId ?? row.id, row]),
    ).values(),
  ];
  const lists = Object.fromEntries(LISTS.map((list) => [list, merged(list)]));
  return { ...lists, cursor, pages };
}

export const FIVE_STEPS = {
  name: "Pool check",
  steps: [
    { type: "check", label: "Skimmed", required: true },
    { type: "reading", label: "pH", required: true, min: 7.2, max: 7.8 },
    { type: "photo", label: "After photo", required: true },
    { type: "note", label: "Notes", required: false },
    { type: "signature", label: "Customer sign-off", required: true },
  ],
};

export const saveTemplate = (office, content = FIVE_STEPS, id = randomUUID()) =>
  ok(office.put(`/templates/${id}`, content));

/** A new customer with one site. Gives the site. */
export async function addSite(
  office,
  { name = "Ada Marsh", phone, ...fields } = {},
) {
  const site = {
    id: randomUUID(),
    customerId: randomUUID(),
    address: "12 Heron Way",
    lat: 33.45,
    lng: -112.07,
    ...fields,
  };
  await pushAll(office, [
    item("customer", site.customerId, { name, phone }),
    item("site", site.id, site),
  ]);
  return site;
}

/**
 * Gives the job with its `site` and `template`. Either may be passed in;
 * otherwise it is new, with `customer` as the name and `content` as the steps.
 */
export async function scheduleJob(company, options = {}) {
  const { customer, content, worker = company.worker, ...rest } = options;
  const {
    site = await addSite(company.owner, { name: customer }),
    template = await saveTemplate(company.owner, content),
    ...fields
  } = rest;
  const job = {
    id: randomUUID(),
    siteId: site.id,
    templateId: template.id,
    assigneeId: worker.user.id,
    date: today(),
    routeOrder: 1,
    ...fields,
  };
  await pushAll(company.owner, [item("job", job.id, job)]);
  return { ...job, site, template };
}

export const stepOf = (job, label) =>
  job.template.steps.find((step) => step.label === label) ??
  assert.fail(`No step is labelled "${label}"`);

const now = () => new Date().toISOString();

// The outbox items of a visit to a job from scheduleJob.

export const start = (job, fields) =>
  item("job", job.id, { status: "started", startedAt: now(), ...fields });

export const complete = (job, fields) =>
  item("job", job.id, { status: "completed", completedAt: now(), ...fields });

export const skip = (job, skipReason, fields) =>
  item("job", job.id, {
    status: "skipped",
    skippedAt: now(),
    skipReason,
    ...fields,
  });

export const answer = (job, label, fields, id = randomUUID()) =>
  item("stepResult", id, {
    jobId: job.id,
    stepId: stepOf(job, label).id,
    recordedAt: now(),
    ...fields,
  });

export const photo = (job, label, fields) =>
  item("photo", randomUUID(), {
    jobId: job.id,
    stepId: stepOf(job, label).id,
    width: 1600,
    height: 1200,
    takenAt: now(),
    ...fields,
  });
