// This folder runs in the page.
import { comeToRest } from "../../tour/rest.js";
import { contrastFaults } from "./contrast.js";
import { clippingFaults, coveringFaults } from "./layout.js";
import { componentsAround, shown } from "./shown.js";
import { nameFaults, targetFaults, textFaults } from "./sizes.js";
import { enlargeText } from "./textSize.js";

export { enlargeText };

const LARGER_TEXT = 1.3;
const LEAST_CONTRAST = { sun: 7, normal: 4.5 };
const LOOKS = 5;

/** A fault counts only if it stays: a list moves its rows some frames after they grow. */
async function lasting(find) {
  for (let look = 1; ; look += 1) {
    const faults = find(shown());
    if (faults.length === 0 || look === LOOKS) return faults;
    await comeToRest();
  }
}

const layoutFaults = (view) => [
  ...clippingFaults(view),
  ...coveringFaults(view),
];

const faultsIn = (mode) =>
  lasting((view) => [
    ...targetFaults(view),
    ...textFaults(view),
    ...nameFaults(view),
    ...contrastFaults(view, LEAST_CONTRAST[mode]),
    ...layoutFaults(view),
  ]);

/** The screens on show, and every name that their navigators know. */
function navigators() {
  const screens = [...componentsAround(shown().texts[0])]
    .map(({ props }) => props)
    .filter(({ route, navigation }) => route && navigation);
  return {
    open: screens.map(({ route }) => route.name),
    registered: screens.flatMap(
      ({ navigation }) => navigation.getState().routeNames,
    ),
  };
}

/** Measures in both modes and with larger text, and leaves all as it was. */
export async function measure(setSunMode) {
  // React draws a store's change before the next task.
  const switchTo = async (sunMode) => setSunMode(sunMode);
  const sun = await faultsIn("sun");
  await switchTo(false);
  const normal = await faultsIn("normal");
  await switchTo(true);
  const undo = enlargeText(LARGER_TEXT);
  const larger = await lasting(layoutFaults);
  undo();
  return { faults: { sun, normal, larger }, ...navigators() };
}
