import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import { join } from "node:path";
import { test } from "node:test";
import { expo, scratchFolder } from "./support/expo.js";

const platforms = ["ios", "android"];
const output = scratchFolder();
const read = (file) => readFileSync(join(output, file), "utf8");

expo([
  "export",
  ...platforms.flatMap((platform) => ["--platform", platform]),
  // Hermes's compiler is not shipped for every processor, and plain text can be searched.
  "--no-bytecode",
  "--output-dir",
  output,
]);

for (const platform of platforms) {
  const { bundle, assets } = JSON.parse(read("metadata.json")).fileMetadata[
    platform
  ];
  const code = read(bundle);
  const countOf = (type) => assets.filter(({ ext }) => ext === type).length;
  const pointsOf = (className) =>
    Number(
      code.match(new RegExp(`"${className}":[^}]*?[hH]eight:(\\d+)`))?.[1],
    );

  test(`the ${platform} bundle has the same sizes as the browser`, () => {
    assert.deepEqual(
      ["min-h-target", "min-h-main", "h-12"].map(pointsOf),
      [56, 64, 48],
    );
  });

  test(`the ${platform} bundle carries three fonts and no browser database`, () => {
    assert.equal(countOf("ttf"), 3);
    assert.equal(countOf("wasm"), 0);
  });
}
