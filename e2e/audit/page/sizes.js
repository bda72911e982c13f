import { channels, luminance } from "./contrast.js";
import { describe, isField } from "./shown.js";

const TARGET = 56;
const PRIMARY = 64;
const TEXT = { body: 18, secondLevel: 16, label: 14 };
// A word or two that go with a picture: a tab's icon, a switch, a chart, a map.
const LABELLED =
  "[role=tab], [role=switch] [aria-hidden], [role=img], [aria-label='Route map']";
const NEAR_BLACK = 0.02;

function isBlack(colour) {
  const { rgb, alpha } = channels(colour);
  return alpha > 0 && luminance(rgb) < NEAR_BLACK && rgb[0] - rgb[2] < 8;
}

/** A black pill with words. */
const isPrimary = (control) =>
  control.role === "button" &&
  control.textContent &&
  isBlack(getComputedStyle(control).backgroundColor);

export function* targetFaults({ controls }) {
  for (const control of controls) {
    const box = control.getBoundingClientRect();
    const [width, height] = [box.width, box.height].map(Math.round);
    const size = `${describe(control)} is ${width} by ${height}`;
    if (Math.min(width, height) < TARGET) yield `target: ${size}`;
    else if (isPrimary(control) && height < PRIMARY) yield `primary: ${size}`;
  }
}

/** Body text is what is typed, and plain black words. Grey, coloured and bold words, and a pill's, are second-level. */
function leastSizeOf(text, { color, fontFamily }) {
  if (isField(text)) return TEXT.body;
  if (text.closest(LABELLED)) return TEXT.label;
  const isPlain =
    isBlack(color) &&
    !fontFamily.includes("Bold") &&
    !text.closest("[role=status][aria-label]");
  return isPlain ? TEXT.body : TEXT.secondLevel;
}

export function* textFaults({ texts }) {
  for (const text of texts) {
    const style = getComputedStyle(text);
    const size = parseFloat(style.fontSize);
    if (size < leastSizeOf(text, style)) {
      yield `text: ${describe(text)} is ${size} pt`;
    }
  }
}

export function* nameFaults({ layer, all, controls }) {
  const others = [layer, ...all].filter((each) =>
    each.matches("[aria-modal], [role=img], [role=progressbar]"),
  );
  for (const element of [...controls, ...others]) {
    if (others.includes(element) && element.closest("[aria-hidden]")) continue;
    const takesItsWords = !isField(element) && controls.includes(element);
    const name = element.ariaLabel ?? (takesItsWords ? element.innerText : "");
    if (!/[\p{L}\d]/u.test(name) || /\b(undefined|null|NaN)\b/.test(name)) {
      yield `name: a ${element.role ?? element.localName} is named “${name}”`;
    }
  }
}
