/** Works the Office's planning screens by tapping. */
export function plannerOn(phone) {
  const byRole = (role, name) =>
    phone.page.getByRole(role, { name, exact: typeof name === "string" });

  /** A row or a picker, by the words that it starts with. */
  const row = (words) => byRole("button", new RegExp(`^${words}`));

  /** A date or time input. */
  const when = (label) =>
    phone.page.getByLabel(label, { exact: true }).filter({ visible: true });

  async function choose(label, option) {
    await row(`${label}:`).tap();
    await byRole("radio", option).tap();
  }

  async function saveCustomer(name, address) {
    await phone.field("Name").fill(name);
    await phone.field("Address").fill(address);
    await phone.tap("Save customer");
  }

  async function open(screen) {
    await phone.openTab("Office");
    await row(screen).tap();
  }

  return { byRole, row, when, choose, saveCustomer, open };
}

/** Signs in on a phone whose clock runs on from the server's. */
export async function openPhoneAtServerTime(app, person, options) {
  const phone = await app.openPhone(null, options);
  await phone.context.clock.setSystemTime(app.server.clock.now());
  await phone.page.reload();
  await app.signIn(phone, person);
  return phone;
}

/** Waits for the outbox to empty, on the Next job tab. */
export async function untilSynced(phone) {
  await phone.openTab("Next job");
  await phone.button("Synced").waitFor();
}
