/** What one of Tailwind's rems is worth. NativeWind's own 14 would shrink every size on a phone. */
export const rem = 16;

/** In points. `target` is the least a gloved thumb can hit; `main` is a screen's main action. */
export const sizes = { target: 56, main: 64, phone: 480 };

/** Size and line height, in points. */
export const typeScale = {
  label: [14, 18],
  small: [16, 22],
  body: [18, 25],
  heading: [22, 28],
  title: [30, 36],
  display: [48, 56],
};

// A phone picks a weight of a bundled font by its family name alone.
export const fontFamilies = {
  regular: "AtkinsonMedium",
  bold: "AtkinsonBold",
  heavy: "AtkinsonExtraBold",
};
