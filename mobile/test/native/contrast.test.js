import { palettes } from "@/styles/palettes";

// WCAG 2's relative luminance and contrast ratio.
function luminance(hex) {
  const [red, green, blue] = hex
    .match(/\w\w/g)
    .map((pair) => parseInt(pair, 16) / 255)
    .map((part) =>
      part <= 0.04045 ? part / 12.92 : ((part + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(...colours) {
  const [darker, lighter] = colours.map(luminance).sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

const lightGrounds = ["page", "card", "quiet"];
const tintedGrounds = ["greenGround", "amberGround", "redGround"];
const groundsOfInk = {
  ink: [...lightGrounds, ...tintedGrounds],
  soft: [...lightGrounds, ...tintedGrounds],
  green: ["page", "card", "greenGround"],
  amber: ["page", "card", "amberGround"],
  red: ["page", "card", "redGround"],
  onInk: ["ink"],
  onDisabled: ["disabled"],
  onBar: ["bar", "barRaised"],
  onBarSoft: ["bar"],
};

const pairsBelow = (least, palette, grounds) =>
  Object.entries(grounds).flatMap(([ink, names]) =>
    names
      .filter((ground) => !(contrast(palette[ink], palette[ground]) >= least))
      .map((ground) => `${ink} on ${ground}`),
  );

test("the measure agrees with WCAG's known ratios", () => {
  expect(contrast("#000000", "#ffffff")).toBeCloseTo(21);
  expect(contrast("#ffffff", "#767676")).toBeCloseTo(4.54);
});

test.each([
  ["sun", 7],
  ["normal", 4.5],
])("text in %s mode has a contrast of at least %d", (mode, least) => {
  expect(pairsBelow(least, palettes[mode], groundsOfInk)).toEqual([]);
});

test.each(["sun", "normal"])(
  "an input's outline can be seen in %s mode",
  (mode) => {
    expect(
      pairsBelow(3, palettes[mode], { outline: ["page", "card"] }),
    ).toEqual([]);
  },
);
