import { comeToRest } from "./rest.js";

const CONTROLS = ["button", "radio", "checkbox", "switch", "tab"];

const startingWith = (words) =>
  typeof words === "string"
    ? new RegExp(`^${words.replace(/[^\w ]/g, "\\$&")}`)
    : words;

/** What a leg of the tour is written in. */
export function guideOn(phone, visit) {
  const topLayer = () => phone.page.locator("#root, [aria-modal=true]").last();
  let tappedAt = performance.now();

  /** Taps controls by the start of their names, in the sheet or dialog on top if there is one. */
  async function press(...names) {
    for (const name of names.map(startingWith)) {
      const control = CONTROLS.map((role) =>
        topLayer().getByRole(role, { name }),
      ).reduce((all, each) => all.or(each));
      await control.first().tap();
      tappedAt = performance.now();
    }
  }

  /** A state: its name, words that show once it is there, and the taps that lead to it. */
  async function stop(name, words, ...taps) {
    await press(...taps);
    await phone.see(words);
    const ms = performance.now() - tappedAt;
    await phone.page.evaluate(comeToRest);
    await visit({ name, phone, ms });
    tappedAt = performance.now();
  }

  /** Closes the sheet or dialog on top. */
  async function dismiss() {
    const top = await topLayer().elementHandle();
    await phone.page.keyboard.press("Escape");
    await top.waitForElementState("hidden");
  }

  return {
    press,
    stop,
    dismiss,
    back: () => press("Go back"),
    type: (label, text) => phone.field(label).fill(text),
    /** A sheet or dialog that is closed again. */
    async peek(...state) {
      await stop(...state);
      await dismiss();
    },
    /** A screen that is left again. */
    async look(...state) {
      await stop(...state);
      await press("Go back");
    },
  };
}
