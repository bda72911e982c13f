import assert from "node:assert/strict";
import { ROUTES } from "../../server/demo/sample/company.js";
import { openProvider } from "./app.js";
import { checklistOn } from "./checklist.js";
import { startPhone } from "./phone.js";

const [{ customer }] = ROUTES["sample-wes"];

async function as(url, subject, use) {
  const phone = await startPhone(url, {});
  try {
    const popup = await openProvider(phone, "google");
    await popup.locator(`button[value="${subject}"]`).first().click();
    await use(phone);
    assert.deepEqual(phone.errors, []);
  } finally {
    await phone.close();
  }
}

/** In a running demo, the worker does the first stop offline and the office reads it. */
export async function workSampleJob(url) {
  await as(url, "sample-wes", async (phone) => {
    const list = checklistOn(phone);
    await phone.see(customer.name);
    await phone.button("Synced").waitFor();
    await phone.goOffline();
    await list.start();
    await list.tap("Surface skimmed?", "Yes");
    await list.type("pH", "7.4");
    await list.photograph("After photo");
    await list.write("Notes for the office", "Pump is noisy");
    await list.sign("Customer sign-off", customer.name);
    await list.complete();
    await phone.see(/^Pending \(\d+\)$/);
    await phone.goOnline();
    await phone.button("Synced").waitFor();
  });
  await as(url, "sample-dana", async (office) => {
    await office.openTab("Office");
    await office.text("Finished jobs").tap();
    await office.text(customer.name).first().tap();
    await office.see("Pump is noisy");
  });
}
