// Saves a picture of every state: node e2e/tour/screenshots.js FOLDER [LEG...]
import { join } from "node:path";
import { LEGS, takeLeg } from "./index.js";

const [folder, ...named] = process.argv.slice(2);
if (!folder || named.some((leg) => !LEGS[leg])) {
  const legs = Object.keys(LEGS).join(", ");
  console.error(`Give a folder, then any of these legs: ${legs}.`);
  process.exit(2);
}

for (const leg of named.length > 0 ? named : Object.keys(LEGS)) {
  await takeLeg(leg, ({ name, phone }) => {
    const file = name.toLowerCase().replace(/\W+/g, "-");
    return phone.screenshot(join(folder, leg, `${file}.png`));
  });
}
