import { describe, isField, lineageOf } from "./shown.js";

const WHITE = [255, 255, 255];

export function channels(colour) {
  const [red, green, blue, alpha = 1] = colour.match(/[\d.]+/g).map(Number);
  return { rgb: [red, green, blue], alpha };
}

const mix = (top, under, share) =>
  top.map((part, index) => part * share + under[index] * (1 - share));

/** What the eye gets from `colour` in this element, through every ground and opacity around it. */
function seen(element, colour) {
  const styles = [...lineageOf(element)].map((each) => getComputedStyle(each));
  function paint(depth, under) {
    const { rgb, alpha } = channels(
      depth < 0 ? colour : styles[depth].backgroundColor,
    );
    const ground = mix(rgb, under, alpha);
    if (depth < 0) return ground;
    return mix(paint(depth - 1, ground), under, Number(styles[depth].opacity));
  }
  return paint(styles.length - 1, WHITE);
}

// WCAG 2's relative luminance.
export function luminance(rgb) {
  const [red, green, blue] = rgb
    .map((part) => part / 255)
    .map((part) =>
      part <= 0.04045 ? part / 12.92 : ((part + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrastOf(element, ink) {
  const [darker, lighter] = [ink, "rgba(0, 0, 0, 0)"]
    .map((colour) => luminance(seen(element, colour)))
    .sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

function inkOf(element) {
  if (element instanceof SVGElement) return getComputedStyle(element).fill;
  const showsHint = isField(element) && element.placeholder && !element.value;
  return getComputedStyle(element, showsHint ? "::placeholder" : null).color;
}

export function* contrastFaults({ texts, all }, least) {
  const icons = all.filter((each) => each.matches("svg[stroke]"));
  const inks = [
    ...texts.map((text) => [text, inkOf(text), describe(text)]),
    ...icons.map((icon) => [icon, getComputedStyle(icon).stroke, "an icon"]),
  ];
  for (const [element, ink, name] of inks) {
    const ratio = contrastOf(element, ink);
    if (ratio < least) yield `contrast: ${name} has ${ratio.toFixed(1)}`;
  }
}
