// Measures what a phone shows against the rules in LOOK.md.
import { readFile } from "node:fs/promises";
import { fileURLToPath } from "node:url";

const ROOT = new URL("../../", import.meta.url);
const BUILD = new URL("mobile/dist/", ROOT);

/** The number under which the built app keeps the module that Settings' switch calls. */
async function findPreferences() {
  const read = (path) => readFile(new URL(path, BUILD), "utf8");
  const [, script] = (await read("index.html")).match(/src="\/(.+?\.js)"/);
  const [, id] = (await read(script)).match(/"setSunMode".*\},(\d+),\[/);
  return Number(id);
}

const preferences = await findPreferences();
const prepared = new WeakSet();

/** Lets the page import modules from this suite's folder. */
async function serveMeasures({ page }) {
  if (prepared.has(page)) return;
  prepared.add(page);
  await page.route("/e2e/**", (route) => {
    const { pathname } = new URL(route.request().url());
    route.fulfill({ path: fileURLToPath(new URL(`.${pathname}`, ROOT)) });
  });
}

/**
 * Gives the `faults` of the state on show under `sun`, `larger` (text) and `normal`,
 * the names of the `open` screens, and those `registered` beside them.
 */
export async function audit(phone) {
  await serveMeasures(phone);
  return phone.page.evaluate(async (id) => {
    const { measure } = await import("/e2e/audit/page/index.js");
    return measure(window.__r(id).setSunMode);
  }, preferences);
}
