import assert from "node:assert/strict";
import { describe, test } from "node:test";
import { audit } from "./audit/index.js";
import { PLANTED } from "./audit/planted.js";
import { startApp } from "./support/app.js";
import { LEGS, takeLeg } from "./tour/index.js";

const SMALL_PHONE = { viewport: { width: 360, height: 640 } };

const inWords = (faults) =>
  Object.entries(faults).flatMap(([setting, found]) =>
    found.map((fault) => `${setting}, ${fault}`),
  );

describe("with gloves and in the sun", () => {
  const visited = new Set();
  const registered = new Set();

  for (const leg of Object.keys(LEGS)) {
    test(`every state of the tour's ${leg} leg keeps the rules`, async () => {
      const found = [];
      async function visit({ name, phone }) {
        const { faults, ...screens } = await audit(phone);
        found.push(...inWords(faults).map((fault) => `${name}: ${fault}`));
        for (const screen of screens.open) visited.add(screen);
        for (const screen of screens.registered) registered.add(screen);
      }
      await takeLeg(leg, visit, SMALL_PHONE);
      assert.deepEqual(found, []);
    });
  }

  test("the tour reaches every screen that a navigator registers", () => {
    assert.ok(registered.has("NextJob") && registered.has("Customers"));
    assert.deepEqual(
      [...registered].filter((screen) => !visited.has(screen)),
      [],
    );
  });

  test("each measure finds a fault that is planted for it", async (t) => {
    const { openPhone } = await startApp(t);
    const phone = await openPhone(null, SMALL_PHONE);
    const button = phone.button("Continue with Apple").first();
    for (const [expected, attributes] of PLANTED) {
      await button.evaluate((model, { label, ...styles }) => {
        document.querySelector("#planted")?.remove();
        const copy = Object.assign(model.cloneNode(true), { id: "planted" });
        copy.ariaLabel = label ?? "Planted";
        copy.style.cssText += styles.button ?? "";
        copy.querySelector("[dir]").style.cssText += styles.text ?? "";
        model.after(copy);
      }, attributes);
      const { faults } = await audit(phone);
      assert.match(inWords(faults)[0] ?? "none", expected);
    }
  });
});
