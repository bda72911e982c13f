const CONTROLS =
  "a, button, input, select, textarea, [tabindex='0']:not([data-focus-bracket]), " +
  "[role=button], [role=checkbox], [role=link], [role=radio], [role=switch], [role=tab]";

export const isControl = (element) => element.matches(CONTROLS);
export const isField = (element) => element.matches("input, textarea");

export const ownTextNodes = (element) =>
  [...element.childNodes].filter(
    ({ nodeType, data }) => nodeType === Node.TEXT_NODE && data.trim(),
  );

/** The element and all that hold it, innermost first. */
export function* lineageOf(element) {
  for (let each = element; each; each = each.parentElement) yield each;
}

const BEHIND_THE_OPEN_TAB = "-1";

function* drawnIn(parent) {
  for (const element of parent.children) {
    const { display, zIndex } = getComputedStyle(element);
    if (display === "none" || zIndex === BEHIND_THE_OPEN_TAB) continue;
    if (element.checkVisibility()) yield element;
    yield* drawnIn(element);
  }
}

/** What is drawn in the sheet or dialog on top, or else on the screen. */
export function shown() {
  const layer = [
    ...document.querySelectorAll("#root, [aria-modal=true]"),
  ].pop();
  const all = [...drawnIn(layer)];
  return {
    layer,
    all,
    controls: all.filter(isControl),
    texts: all.filter((each) => isField(each) || ownTextNodes(each).length > 0),
  };
}

export function describe(element) {
  const words = element.ariaLabel || element.textContent;
  return `“${words.replace(/\s+/g, " ").slice(0, 48)}”`;
}

/** React's record of each component around an element, for what the DOM does not say. */
export function* componentsAround(element) {
  const key = Object.keys(element).find((name) =>
    name.startsWith("__reactFiber"),
  );
  for (let fiber = element[key]; fiber; fiber = fiber.return) {
    yield { props: fiber.memoizedProps ?? {}, firstHook: fiber.memoizedState };
  }
}
