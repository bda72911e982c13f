import assert from "node:assert/strict";
import { startTestServer } from "../../server/test/support/server.js";
import { startPhone } from "./phone.js";

export { ok, startCompany } from "../../server/test/support/server.js";

/** Taps a provider's button, and gives the page that opens. */
export async function openProvider(phone, provider) {
  const name = new RegExp(`Continue with ${provider}`, "i");
  const [popup] = await Promise.all([
    phone.page.waitForEvent("popup"),
    phone.page.getByRole("button", { name }).tap(),
  ]);
  return popup;
}

/**
 * The real server with the built app. Given a test, it closes when that ends,
 * and fails the test if any phone met an uncaught error.
 */
export async function startApp(test, serverOptions) {
  const people = [];
  const phones = [];
  const server = await startTestServer({ ...serverOptions, app: true, people });

  /** Puts a person from the server's test support on the stand-in provider's page. */
  async function offer({ user }) {
    const identity = await server.db
      .selectFrom("identities")
      .selectAll()
      .where("userId", "=", user.id)
      .executeTakeFirstOrThrow();
    people.push({ subject: identity.subject, name: user.displayName });
    return identity;
  }

  /** Signs in from the Sign in screen, down the whole road. */
  async function signIn(phone, person) {
    const { provider, subject } = await offer(person);
    const popup = await openProvider(phone, provider);
    await popup.locator(`button[value="${subject}"]`).first().click();
    await phone.seeNo(/^Continue with/);
  }

  /** With no `person`, the phone stays on Sign in. */
  async function openPhone(person, options = {}) {
    const phone = await startPhone(server.url, options);
    phones.push(phone);
    if (person) await signIn(phone, person);
    return phone;
  }

  async function close() {
    await Promise.all(phones.map((phone) => phone.close()));
    await server.close();
    const errors = phones.flatMap((phone) => phone.errors);
    assert.deepEqual(errors, [], "The app threw an error");
  }

  test?.after(close);
  return { server, openPhone, signIn, offer, close };
}
