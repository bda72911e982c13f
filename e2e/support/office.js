import { readFile } from "node:fs/promises";
import { PNG } from "pngjs";
import { ok } from "../../server/test/support/server.js";

const JPEG = await readFile(
  new URL("../../server/demo/sample/pool.jpg", import.meta.url),
);

/** Sends real bytes for a photo's outbox item. */
export const uploadPhoto = (worker, { entityId }) =>
  ok(
    worker.post(`/photos/${entityId}`, JPEG, { "content-type": "image/jpeg" }),
  );

/** Reads finished work by tapping, from the Office tab. */
export function officeOn(phone) {
  const tapText = (text) => phone.text(text).first().tap();
  const answer = (title) =>
    phone.page
      .getByRole("group", { name: title, exact: true })
      .filter({ visible: true });

  return {
    tapText,
    answer,
    back: () => phone.button("Go back").filter({ visible: true }).last().tap(),

    async open(...rows) {
      await phone.openTab("Office");
      for (const row of rows) await tapText(row);
    },

    /** Taps a button that saves a file, and gives the file's text. */
    async download(button) {
      const [file] = await Promise.all([
        phone.page.waitForEvent("download"),
        phone.tap(button),
      ]);
      return readFile(await file.path(), "utf8");
    },

    /** How much of the inside of a picture, as it is on screen, differs from white. */
    async inkShare(title, picture) {
      const tile = answer(title).getByRole("button", {
        name: `Enlarge ${picture}`,
      });
      await tile.locator("img").evaluate((image) => image.decode());
      const { width, height, data } = PNG.sync.read(await tile.screenshot());
      const FRAME = 12;
      let inked = 0;
      for (let y = FRAME; y < height - FRAME; y += 1) {
        for (let x = FRAME; x < width - FRAME; x += 1) {
          if (data[(y * width + x) * 4] < 128) inked += 1;
        }
      }
      return inked / ((width - 2 * FRAME) * (height - 2 * FRAME));
    },
  };
}
