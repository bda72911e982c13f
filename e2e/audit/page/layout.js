import { channels } from "./contrast.js";
import {
  describe,
  isControl,
  isField,
  lineageOf,
  ownTextNodes,
} from "./shown.js";

const SLACK = 1;
const LEAST_WINDOW = 112;
const TOAST = "[data-testid=toastAnimatedContainer]";

const AXES = [
  { overflow: "overflowX", from: "left", to: "right" },
  { overflow: "overflowY", from: "top", to: "bottom" },
];

const boxOf = (element) => element.getBoundingClientRect();
const scrolls = (overflow) => overflow === "auto" || overflow === "scroll";

const hasGround = (element) =>
  channels(getComputedStyle(element).backgroundColor).alpha > 0;

/** Whether it reaches out of something that hides it, frames it or is the window, with no way to scroll to it. */
function sticksOut(element, { overflow, from, to }) {
  let box = boxOf(element);
  for (const holder of lineageOf(element.parentElement)) {
    const style = getComputedStyle(holder);
    const frame = boxOf(holder);
    if (scrolls(style[overflow])) {
      box = frame;
      continue;
    }
    const bounds = style[overflow] !== "visible" || hasGround(holder);
    const spills =
      frame[from] - box[from] > SLACK || box[to] - frame[to] > SLACK;
    if (bounds && spills) return true;
    if (style.position === "fixed") break;
  }
  return false;
}

// A line's letters may be taller than its height, by less than this share of their size.
const OVERHANG = 0.3;

/** A second line that only gives context, such as an address under a name, may end in an ellipsis. */
const mayTrailOff = (text) => text.matches(".font-regular.text-small");

function isCutShort(text) {
  if (isField(text) || text instanceof SVGElement) return false;
  const overhang = parseFloat(getComputedStyle(text).fontSize) * OVERHANG;
  return (
    text.scrollWidth > text.clientWidth + SLACK ||
    text.scrollHeight > text.clientHeight + overhang
  );
}

function brokenWordIn(text) {
  const range = new Range();
  for (const node of ownTextNodes(text)) {
    for (const { 0: word, index } of node.data.matchAll(/[\p{L}\d]+/gu)) {
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      const lines = [...range.getClientRects()].map(({ top }) => top);
      if (new Set(lines).size > 1) return word;
    }
  }
}

export function* clippingFaults({ controls, texts }) {
  for (const element of new Set([...controls, ...texts])) {
    if (AXES.some((axis) => sticksOut(element, axis))) {
      yield `clipped: ${describe(element)} does not fit`;
    }
  }
  for (const text of texts) {
    if (isCutShort(text)) {
      if (!mayTrailOff(text)) yield `clipped: ${describe(text)} is cut short`;
      continue;
    }
    const word = brokenWordIn(text);
    if (word) yield `clipped: the word “${word}” is broken`;
  }
}

const scrollersAround = (element) =>
  [...lineageOf(element.parentElement)].filter((holder) =>
    AXES.some(({ overflow }) => scrolls(getComputedStyle(holder)[overflow])),
  );

/** The middle of the part in view, and a point near the middle of each of its sides. */
function pointsOn(element, scrollers) {
  const boxes = [element, ...scrollers].map(boxOf);
  const [xs, ys] = AXES.map(({ from, to }) => {
    const start = Math.max(...boxes.map((box) => box[from]));
    const end = Math.min(...boxes.map((box) => box[to]));
    return [(start + end) / 2, start + 3, end - 3];
  });
  return [...xs.map((x) => [x, ys[0]]), ...ys.slice(1).map((y) => [xs[0], y])];
}

// A toast lies over the screen by design, and goes by itself.
const canCover = (element) =>
  !element.closest(TOAST) &&
  (isControl(element) ||
    hasGround(element) ||
    ownTextNodes(element).length > 0);

function coverAt(element, point) {
  for (const above of document.elementsFromPoint(...point)) {
    if (above.contains(element) || element.contains(above)) return null;
    if (canCover(above)) return above;
  }
}

/** Scrolls each thing into view, as a user would, and then puts every list back. */
export function* coveringFaults({ controls, texts }) {
  const places = new Map();
  for (const element of new Set([...controls, ...texts])) {
    const scrollers = scrollersAround(element);
    for (const scroller of scrollers) {
      const { scrollLeft, scrollTop, scrollHeight, clientHeight } = scroller;
      if (places.has(scroller)) continue;
      places.set(scroller, { scrollLeft, scrollTop });
      if (clientHeight < Math.min(LEAST_WINDOW, scrollHeight - SLACK)) {
        yield `covered: ${describe(scroller)} has ${clientHeight} pt to scroll in`;
      }
    }
    if (scrollers.length > 0) {
      element.scrollIntoView({ block: "nearest", inline: "nearest" });
    }
    const cover = pointsOn(element, scrollers)
      .map((point) => coverAt(element, point))
      .find(Boolean);
    if (cover) yield `covered: ${describe(element)} by ${describe(cover)}`;
  }
  for (const [scroller, place] of places) Object.assign(scroller, place);
}
