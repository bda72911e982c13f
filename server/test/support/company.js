import { after, before, beforeEach } from "node:test";
import { startCompany, startTestServer } from "./server.js";

/** One server for the file, and a new company on it for each test. */
export function companyForEachTest() {
  const world = {};
  before(async () => {
    world.server = await startTestServer();
  });
  beforeEach(async () => {
    world.server.clock.set(new Date());
    Object.assign(world, await startCompany(world.server));
  });
  after(() => world.server.close());
  return world;
}
