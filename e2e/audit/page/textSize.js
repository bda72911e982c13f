import { componentsAround, shown } from "./shown.js";

/** Gives `useWindowDimensions()` a new `fontScale` wherever it is a component's first hook. */
function setFontScale(components, fontScale) {
  for (const { firstHook } of components) {
    const state = firstHook?.memoizedState;
    if (state?.fontScale) firstHook.queue.dispatch({ ...state, fontScale });
  }
}

function changesTo(text, scale) {
  const caps = [...componentsAround(text)].map(
    ({ props }) => props.maxFontSizeMultiplier ?? scale,
  );
  const style = getComputedStyle(text);
  return ["fontSize", "lineHeight"].map((name) => ({
    text,
    name,
    before: text.style[name],
    after: `${parseFloat(style[name]) * Math.min(scale, ...caps)}px`,
  }));
}

/**
 * Does what a phone's text size setting does, since a browser has none: scales
 * each text, up to its own cap, and the rows of a list. Gives the undo.
 */
export function enlargeText(scale) {
  const { texts, all } = shown();
  const lists = all
    .filter(({ role }) => role === "list")
    .flatMap((list) => [...componentsAround(list)]);
  const changes = texts
    .filter((text) => text instanceof HTMLElement)
    .flatMap((text) => changesTo(text, scale));

  setFontScale(lists, scale);
  for (const { text, name, after } of changes) text.style[name] = after;
  return () => {
    setFontScale(lists, 1);
    for (const { text, name, before } of changes) text.style[name] = before;
  };
}
