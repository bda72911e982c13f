const { fontFamilies, sizes, typeScale } = require("./src/styles/metrics.js");
const { palettes } = require("./src/styles/palettes.js");

const mapValues = (table, change) =>
  Object.fromEntries(
    Object.entries(table).map(([name, value]) => [name, change(value, name)]),
  );
const px = (points) => `${points}px`;

module.exports = {
  content: { relative: true, files: ["./src/**/*.{js,jsx}"] },
  presets: [require("nativewind/preset")],
  // Tailwind's own colours, sizes of type and weights are replaced, so that nothing can bypass sun mode.
  theme: {
    colors: {
      transparent: "transparent",
      ...mapValues(palettes.sun, (_, name) => `var(--${name})`),
    },
    fontFamily: fontFamilies,
    fontSize: mapValues(typeScale, (sizeAndLeading) => sizeAndLeading.map(px)),
    fontWeight: {},
    extend: {
      spacing: mapValues(sizes, px),
      borderRadius: {
        field: "16px",
        card: "24px",
        sheet: "32px",
        panel: "56px",
      },
    },
  },
};
