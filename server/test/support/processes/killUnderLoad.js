// Kills server processes while several clients write, then looks for every
// write that was acknowledged.
import assert from "node:assert/strict";
import { randomInt } from "node:crypto";
import { EventEmitter, once } from "node:events";
import { setTimeout as pause } from "node:timers/promises";
import { send } from "../client.js";
import { signIn, startCompany } from "../people.js";
import { auditJob, planJob } from "./jobUnderLoad.js";
import { startCluster } from "./cluster.js";

const CLIENTS = 6;
const RETRY_MS = 20;
const GIVE_UP_MS = 60_000;

/** Spreads requests over the processes, and repeats one until it is answered. */
function createSender({ urls, crashes }) {
  let sent = 0;
  return async function sendUntilAnswered(path, request) {
    const deadline = Date.now() + GIVE_UP_MS;
    while (Date.now() < deadline && crashes.length === 0) {
      const url = urls[sent++ % urls.length];
      const reply = await send(url + path, request).catch(() => null);
      if (reply?.status < 500) return reply;
      await pause(RETRY_MS);
    }
    assert.fail(`${path} was never answered. ${crashes}`);
  };
}

/** Gives the verdicts. Asking with `seen` makes them say which were repeats. */
async function write(sender, company, { who, items, photoId, bytes }) {
  const { status, body } = await sender(
    items ? "/sync/push?seen=" : `/photos/${photoId}`,
    {
      method: "POST",
      token: company[who].token,
      body: bytes ?? { items },
      headers: bytes && { "content-type": "image/jpeg" },
    },
  );
  assert.equal(status, 200, JSON.stringify(body));
  const verdicts = body.results ?? [{ status: "applied" }];
  for (const { status } of verdicts) assert.match(status, /applied|conflict/);
  return verdicts;
}

async function inTurns(queue, act) {
  const client = async () => {
    for (const entry of queue) await act(entry);
  };
  await Promise.all(Array.from({ length: CLIENTS }, client));
}

async function run(cluster, { kills, onPostgres }) {
  const company = await startCompany({
    signIn: (name, identity) => signIn(cluster.urls[0], name, identity),
  });
  const sender = createSender(cluster);
  const counts = { kills: 0, databaseCrashes: 0, acknowledged: 0, repeats: 0 };
  const progress = new EventEmitter();
  const jobs = [];

  function* jobsUntilTheLastKill() {
    while (counts.kills < kills) {
      jobs.push(planJob(company));
      yield jobs.at(-1);
    }
  }
  async function workThrough({ requests }) {
    for (const request of requests) {
      const verdicts = await write(sender, company, request);
      counts.acknowledged += verdicts.length;
      counts.repeats += verdicts.filter(({ repeated }) => repeated).length;
    }
    progress.emit("job");
  }
  async function strike(act) {
    for (let left = randomInt(2, 6); left > 0; left--) {
      await once(progress, "job");
    }
    await pause(randomInt(30));
    await act();
  }
  async function killAll() {
    for (; counts.kills < kills; counts.kills++) {
      if (onPostgres && counts.kills % 2 === 0) {
        await strike(cluster.crashDatabase);
        counts.databaseCrashes++;
      }
      await strike(() => cluster.kill(counts.kills % cluster.urls.length));
    }
  }
  await Promise.all([inTurns(jobsUntilTheLastKill(), workThrough), killAll()]);

  const { token } = company.owner;
  const audit = (job) => auditJob(job, (path) => sender(path, { token }));
  const found = { lost: 0, doubled: 0 };
  await inTurns(jobs.values(), async (job) => {
    const { lost } = await audit(job);
    // As a phone does that never got the replies. It comes after the first
    // look, because it would put back what was lost.
    const pushes = job.requests.filter(({ items }) => items);
    for (const request of pushes) await write(sender, company, request);
    const { doubled } = await audit(job);
    found.lost += lost;
    found.doubled += doubled;
  });
  return { ...counts, ...found, photos: jobs.length, crashes: cluster.crashes };
}

/**
 * One process on SQLite, or two on PostgreSQL, which then crashes before every
 * other kill. `repeats` counts writes whose commit a kill parted from its reply.
 */
export async function killUnderLoad({ kills, onPostgres, flaw }) {
  const size = onPostgres ? 2 : 1;
  const cluster = await startCluster({ onPostgres, size, flaw });
  try {
    return await run(cluster, { kills, onPostgres });
  } finally {
    await cluster.close();
  }
}
