// Steps that several trades use.
import {
  OPTIONAL,
  is,
  materials,
  must,
  note,
  photo,
  plausible,
  reading,
  when,
} from "./authoring.js";

export const beforePhoto = photo("Before photo");
export const afterPhoto = photo("After photo");

export const gateLatched = must("Gate latched?", {
  help: "Answer Yes if there is no gate.",
});

export const officeNote = (...phrases) =>
  note("Notes for the office", { ...OPTIONAL, tellsOffice: true, phrases });

/** A keyed check, then the photo and the note that its Yes calls for. */
export const withEvidence = (found, subject, phrases) => [
  found,
  photo(`Photo of the ${subject}`, when(is(found, true))),
  note(`Describe the ${subject}`, { ...when(is(found, true)), phrases }),
];

export const airTemperature = reading("Air temperature", {
  key: "air-temperature",
  unit: "°F",
  ...plausible(-40, 130),
});

export const productsApplied = materials("Products applied", [], {
  regulated: true,
  help: "Copy the name, registration number and rate from the label. The amount is the total used.",
});

const ABOUT_THE_APPLICATOR = { offerLast: true, identifiesWorker: true };

export const applicator = [
  note("Applicator's name", {
    key: "applicator.name",
    ...ABOUT_THE_APPLICATOR,
  }),
  note("Licence number", {
    key: "applicator.licence",
    ...ABOUT_THE_APPLICATOR,
  }),
];
