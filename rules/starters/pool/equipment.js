import { ONCE, choice, fault, must, plausible, reading } from "../authoring.js";
import { withEvidence } from "../commonSteps.js";

export const filterType = choice("Filter type", ["Sand", "Cartridge", "DE"], {
  key: "pool.filter-type",
  ...ONCE,
});

const GAUGE = {
  unit: "psi",
  picks: [8, 10, 12, 14, 16, 18, 20, 25],
  allowCantDo: true,
  ...plausible(0, 60),
};

export const cleanPressure = reading("Clean-filter pressure", {
  key: "pool.clean-pressure",
  help: "What the gauge reads just after a filter clean.",
  ...GAUGE,
  ...ONCE,
});

export const filterPressure = reading("Filter pressure", {
  key: "pool.pressure",
  ...GAUGE,
});

export const leakSteps = withEvidence(
  fault("Any leaks?", { key: "pool.leak" }),
  "leak",
  ["Pump lid", "Pump seal", "Filter clamp", "Valve", "Heater", "Pipe joint"],
);

export const fillHoseOff = must("Fill hose off?");
