import assert from "node:assert/strict";
import { test } from "node:test";
import { addAddresses } from "../server/services/geocoding/addAddresses.js";
import { addSite, pull, scheduleJob } from "../server/test/support/work.js";
import { startApp, startCompany } from "./support/app.js";
import { plannerOn, untilSynced } from "./support/planning.js";

const HERON_WAY = {
  number: "12",
  street: "Heron Way",
  town: "Palo Seco",
  lat: 33.1,
  lng: -112.1,
};

const pinsAt = async (person) =>
  Object.fromEntries(
    (await pull(person)).sites.map(({ address, lat }) => [
      address,
      lat ?? null,
    ]),
  );

test("a pin is looked up or set by hand, and never outlives its address unasked", async (t) => {
  const { server, openPhone } = await startApp(t);
  const { owner, dispatcher } = await startCompany(server);
  const phone = await openPhone(owner, {
    permissions: ["geolocation"],
    geolocation: { latitude: 33.3, longitude: -112.3, accuracy: 8 },
  });
  const office = plannerOn(phone);
  const address = phone.field("Address");

  await office.open("Customers and sites");
  await phone.tap("Add a customer");
  await phone.tap("Save customer");
  await phone.see("This can't be empty");
  await phone.field("Name").fill("Ada Marsh");
  await address.fill("12 heron");
  await phone.see("Your server has no address list");
  await addAddresses(server.db, [HERON_WAY]);
  await address.fill("13 heron way");
  await phone.see("Address not found");
  await address.fill("12 heron way");
  await phone.see("Pin found");
  await phone.tap("Go back");
  await phone.tap("Keep editing");
  await phone.tap("Save customer");

  await phone.tap("Add a site");
  await address.fill("The lake house");
  await office.row("Address not found").tap();
  await phone.field("Coordinates").fill("by the lake");
  await phone.tap("Use these coordinates");
  await phone.see("No coordinates here");
  await phone.field("Coordinates").fill("33,2° N 112,2° W");
  await phone.tap("Use these coordinates");
  await phone.tap("Save site");

  await phone.goOffline();
  await phone.tap("Add a site");
  await address.fill("The barn");
  await office.row("Can't look it up now").tap();
  await phone.tap("Use where I am now");
  await phone.see("33.30000, -112.30000");
  await phone.tap("Save site");

  await phone.tap("Edit The lake house");
  await address.fill("The boat house");
  await phone.tap("Keep the old pin");
  await phone.tap("Save site");
  await phone.tap("Edit 12 heron way");
  await address.fill("99 Elm Street");
  await phone.see("the old pin will not be kept");
  await phone.tap("Save site");
  await phone.button("Edit 99 Elm Street").waitFor();

  await phone.goOnline();
  await phone.tap("Go back");
  await phone.tap("Go back");
  await untilSynced(phone);
  assert.deepEqual(await pinsAt(dispatcher), {
    "99 Elm Street": null,
    "The boat house": 33.2,
    "The barn": 33.3,
  });
});

test("a customer is found by any detail, and is deleted with its scheduled jobs", async (t) => {
  const { server, openPhone } = await startApp(t);
  const company = await startCompany(server);
  const { owner } = company;
  await scheduleJob(company, {
    site: await addSite(owner, { name: "José Núñez", address: "4 Oak Lane" }),
  });
  await addSite(owner, { name: "Ben Cole", phone: "(480) 555-0101" });
  const phone = await openPhone(owner);
  const office = plannerOn(phone);

  await office.open("Customers and sites");
  for (const [text, found, other] of [
    ["480-555", "Ben Cole", "José Núñez"],
    [" NUNEZ oak", "José Núñez", "Ben Cole"],
  ]) {
    await phone.field("Search customers").fill(text);
    await phone.see(found);
    await phone.seeNo(other);
  }
  await office.row("José Núñez").tap();
  await phone.tap("Delete customer");
  await phone.see("This also deletes 1 scheduled job.");
  await phone.tap("Delete");
  await phone.see("No match");

  await phone.tap("Go back");
  await untilSynced(phone);
  const { customers, jobs } = await pull(company.dispatcher);
  assert.deepEqual(
    [customers.map(({ name }) => name), jobs],
    [["Ben Cole"], []],
  );
});
