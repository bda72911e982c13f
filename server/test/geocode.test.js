import assert from "node:assert/strict";
import { after, before, describe, test } from "node:test";
import { addAddresses } from "../services/geocoding/addAddresses.js";
import { pinWaitingSites } from "../services/geocoding/index.js";
import {
  ok,
  refused,
  startCompany,
  startTestServer,
} from "./support/server.js";
import { addSite, item, pull, pushAll } from "./support/work.js";

// Invented. A row's latitude is its place in this list, which names it below.
const TABLE = [
  "12|Heron Way||Palo Seco|AZ|85001",
  "40|North 4th Street||Palo Seco|AZ|85001",
  "7|T Street Southeast||Saint Brin|DC|20099",
  "7|E Street||Saint Brin|DC|20099",
  "5|Main Street||Palo Seco|AZ|85001",
  "5|Main Street||North Fenn|AZ|85002",
  "88|Cañon Court|#A-1|Palo Seco|AZ|85001",
  "88|Cañon Court|LOT 2|Palo Seco|AZ|85001",
  "3|O'Dell Road|||VT|05999",
  "12 1/2|Heron Way||Palo Seco|AZ|85001",
  "12 B|Heron Way||Palo Seco|AZ|85001",
  "60|County Road 9||Palo Seco|New Mexico|87999-1234",
  "1|Twin Lane|||VT|",
  "1|Twin Lane|||VT|",
  "9|Oak Street North||Fenn|AZ|85003",
].map((row, lat) => {
  const [number, street, unit, town, region, postcode] = row.split("|");
  return { number, street, unit, town, region, postcode, lat, lng: -100 };
});

const FOUND = {
  "12 Heron Way, Palo Seco, AZ 85001": 0,
  "  12  HERON WY palo seco arizona 85001-4321, USA ": 0,
  "12 heron way 85001": 0,
  "12 Heron Way": 0,
  "12 Heron Way Apt. #4B\nPalo Seco, AZ": 0,
  "Suite 200, 12 Heron Way, Palo Seco": 0,
  "40 N. Fourth St. Palo Seco": 1,
  "40 n 4 st": 1,
  "7 T St., S.E., St. Brin, D.C.": 2,
  "7 e st saint brin": 3,
  "5 Main St Palo Seco": 4,
  "5 main st n fenn": 5,
  "5 Main St 85002": 5,
  "88 Canon Ct unit a1": 6,
  "88 Cañon Ct Lot 2 Palo Seco": 7,
  "3 O’Dell Rd, Brinton, VT 05999": 8,
  "12½ Heron Way": 9,
  "12-B Heron Way": 10,
  "60 County Rd 9, Palo Seco, NM 87999": 11,
};

const NOT_FOUND = {
  "another number": "14 Heron Way, Palo Seco",
  "a number with another letter": "12C Heron Way",
  "another kind of street": "12 Heron Court, Palo Seco",
  "no kind of street": "12 Heron, Palo Seco",
  "another direction": "40 S 4th St",
  "a direction that the table lacks": "12 Heron Way West, Palo Seco",
  "a direction for a lettered street": "7 East Street, Saint Brin",
  "another town": "12 Heron Way, Fenn",
  "another state": "12 Heron Way, Palo Seco, NM",
  "another postcode": "12 Heron Way, Palo Seco, AZ 85002",
  "two towns have it": "5 Main St",
  "two houses that the file does not tell apart": "1 Twin Lane",
  "a town that nothing confirms": "3 O'Dell Road, Brinton",
  "a longer street in the same postcode": "3 O'Dell Road Extension 05999",
  "a direction that belongs to the town": "9 Oak St, North Fenn",
  "a direction that belongs to the street": "5 Main St North, Fenn",
  "a longer road number": "60 County Road 9 1",
  "doors far apart, and no unit": "88 Cañon Court",
  "only a town": "Palo Seco, AZ",
  "no words": "?! %_'",
};

const pinAt = (lat) => ({ lat, lng: -100 });

describe("POST /geocode", () => {
  let server;
  let geocode;
  before(async () => {
    server = await startTestServer();
    const { dispatcher } = await startCompany(server);
    await addAddresses(server.db, TABLE);
    geocode = (address) => dispatcher.post("/geocode", { address });
  });
  after(() => server.close());

  for (const [address, row] of Object.entries(FOUND)) {
    test(`finds ${JSON.stringify(address)}`, async () =>
      assert.deepEqual(await ok(geocode(address)), pinAt(row)));
  }

  for (const [reason, address] of Object.entries(NOT_FOUND)) {
    test(`finds nothing: ${reason}`, () =>
      refused(geocode(address), 404, "address_not_found"));
  }

  test("refuses an empty address", () =>
    refused(geocode(" "), 400, "invalid_request"));
});

test("a site gets its pin when it arrives, or when its address is imported", async (t) => {
  const server = await startTestServer();
  t.after(() => server.close());
  const { owner } = await startCompany(server);
  const pinless = (address) =>
    addSite(owner, { address, lat: null, lng: null });
  let since;
  async function pulledPins() {
    const { sites, cursor } = await pull(owner, { since });
    since = cursor;
    return Object.fromEntries(sites.map(({ address, lat }) => [address, lat]));
  }

  const lookUp = owner.post("/geocode", { address: "40 N 4th St" });
  await refused(lookUp, 404, "no_address_table");
  const early = await pinless("40 N 4th St");
  await pinless("2 Unknown Row");
  await pulledPins();

  await addAddresses(server.db, TABLE);
  assert.equal(await pinWaitingSites(server.app.context), 1);
  assert.deepEqual(await pulledPins(), { "40 N 4th St": 1 });

  await pinless("7 T St SE");
  await addSite(owner, { address: "7 E St", lat: 50, lng: 50 });
  assert.deepEqual(await pulledPins(), { "7 T St SE": 2, "7 E St": 50 });

  await pushAll(owner, [item("site", early.id, { lat: null, lng: null })]);
  assert.deepEqual(await pulledPins(), { "40 N 4th St": null });
});
