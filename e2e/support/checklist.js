const PAD_KEYS = { ".": "Decimal point", "-": "Minus" };

const SIGNATURE = [
  [0.15, 0.6],
  [0.25, 0.2],
  [0.35, 0.65],
  [0.5, 0.3],
  [0.6, 0.6],
  [0.85, 0.35],
];

/**
 * Works a checklist by tapping. Each method that takes a step's `title` waits
 * for that step first. A part's steps are titled as "Spa: pH".
 */
export function checklistOn(phone) {
  const byRole = (role, name) =>
    phone.page.getByRole(role, { name, exact: typeof name === "string" });

  const at = (title) => byRole("heading", title).first().waitFor();
  const next = () => phone.tap("Next");

  async function tapPad(text) {
    for (const key of String(text)) await phone.tap(PAD_KEYS[key] ?? key);
  }

  async function drawSignature() {
    const pad = byRole("img", "Signature pad");
    await pad.hover();
    const { x, y, width, height } = await pad.boundingBox();
    const { mouse } = phone.page;
    const [first, ...rest] = SIGNATURE.map(([across, down]) => [
      x + across * width,
      y + down * height,
    ]);
    await mouse.move(...first);
    await mouse.down();
    for (const point of rest) await mouse.move(...point, { steps: 2 });
    await mouse.up();
  }

  async function shoot(count = 1) {
    for (let number = 1; number <= count; number += 1) {
      await phone.tap("Take photo");
      await phone.button(`Delete photo ${number}`).waitFor();
    }
  }

  /** Waits for a step, does something there, and taps Next. */
  const thenNext =
    (action) =>
    async (title, ...input) => {
      await at(title);
      await action(...input);
      await next();
    };

  return {
    at,
    next,
    tapPad,
    drawSignature,
    shoot,
    back: () => phone.tap("Back"),
    start: () => phone.tap("Start"),
    option: (name) => byRole("radio", String(name)),
    reading: () => byRole("group", "Reading"),

    /** Yes or No, a single choice or a quick pick. A normal one moves on by itself. */
    async tap(title, answer) {
      await at(title);
      await byRole("radio", String(answer)).tap();
    },
    /** The same for an answer that is flagged, and so waits for Next. */
    tapFlagged: thenNext((answer) => byRole("radio", String(answer)).tap()),
    tick: thenNext(async (...answers) => {
      for (const answer of answers) {
        await byRole("checkbox", answer).tap();
        await byRole("checkbox", answer)
          .and(phone.page.locator("[aria-checked=true]"))
          .waitFor();
      }
    }),
    type: thenNext(tapPad),
    write: thenNext((text) => phone.page.getByRole("textbox").fill(text)),
    photograph: thenNext(shoot),
    sign: thenNext(async (name) => {
      await drawSignature();
      await phone.field("Signer's name").fill(name);
    }),
    pass: thenNext(() => {}),

    /** Waits until the header says that this has been committed. */
    saved: (label, answer) =>
      byRole("status", `Saved. ${label}: ${answer}`).waitFor(),

    openOverview: () => byRole("button", /Show all steps$/).tap(),

    /** Confirms the summary, and waits for Next job. */
    async complete() {
      await phone.tap("Complete");
      await phone.see(/^Completed \d/);
    },
  };
}

/** Answers the five steps of the server tests' FIVE_STEPS, up to the summary. */
export async function answerFiveSteps(phone, { ph = "7.4" } = {}) {
  const list = checklistOn(phone);
  await list.tap("Skimmed", "Yes");
  await list.type("pH", ph);
  await list.photograph("After photo");
  await list.write("Notes", "Pump is noisy");
  await list.sign("Customer sign-off", "Ada Marsh");
}

// The storage takes the first page of a commit and refuses the rest.
export const setDiskFull = (phone, isFull) =>
  phone.page.evaluate((isFull) => {
    window.put ??= IDBObjectStore.prototype.put;
    IDBObjectStore.prototype.put = function (...input) {
      if (isFull && this.transaction.hasPage) {
        throw new DOMException("Disk full", "QuotaExceededError");
      }
      this.transaction.hasPage = true;
      return window.put.apply(this, input);
    };
  }, isFull);
