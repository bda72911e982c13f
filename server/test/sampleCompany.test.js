import assert from "node:assert/strict";
import { test } from "node:test";
import { prepareSampleCompany, SAMPLE_PEOPLE } from "../demo/sampleCompany.js";
import { startTestServer } from "./support/server.js";
import { pull, today } from "./support/work.js";

test("the sample company has today's routes, once, and a history", async (t) => {
  // The second call is the demo's next start.
  const guards = [
    prepareSampleCompany,
    async (app) => prepareSampleCompany(app),
  ];
  const server = await startTestServer({ guards });
  t.after(() => server.close());
  const signIn = (role, provider) => {
    const { name, subject } = SAMPLE_PEOPLE.find((each) => each.role === role);
    return server.signIn(name, { subject, provider });
  };

  const { jobs, templates } = await pull(await signIn("worker", "apple"));
  const route = jobs.filter(({ date }) => date === today());
  assert.deepEqual(
    route.map(({ routeOrder }) => routeOrder).sort(),
    [1, 2, 3, 4, 5],
  );
  const { templateId } = route.find(({ routeOrder }) => routeOrder === 1);
  assert.deepEqual(
    templates.find(({ id }) => id === templateId).steps.map(({ type }) => type),
    ["check", "reading", "photo", "note", "signature"],
  );

  const { visits, photos } = await pull(await signIn("dispatcher", "google"));
  assert.equal(visits.length, 8);
  assert.equal(visits.filter(({ flags }) => flags.length > 0).length, 1);
  assert.ok(photos.every(({ remoteUrl }) => remoteUrl));
});
