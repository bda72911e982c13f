import {
  OPTIONAL,
  ONCE,
  check,
  choice,
  every,
  fault,
  is,
  must,
  problem,
  section,
  starter,
  when,
} from "./authoring.js";
import { afterPhoto, officeNote, withEvidence } from "./commonSteps.js";

const hasPlumbing = check("Sinks or toilets here?", {
  key: "cleaning.plumbing",
  ...ONCE,
});
const WITH_PLUMBING = when(is(hasPlumbing, true));

export const siteClean = starter({
  slug: "cleaning",
  trade: "cleaning",
  name: "Site clean",
  sections: [
    section(
      "Clean and restock",
      [
        hasPlumbing,
        must("Bins emptied?"),
        must("Surfaces dusted?"),
        must("Touch points disinfected?", {
          help: "Handles, switches and rails.",
        }),
        must("Fixtures cleaned?", {
          help: "Sinks, taps, toilets and mirrors.",
          ...WITH_PLUMBING,
        }),
        choice(
          "Soap and paper",
          ["Enough", "Restocked", problem("Out of stock")],
          WITH_PLUMBING,
        ),
        must("Floor vacuumed or mopped?"),
      ].map((step) => ({ ...step, allowCantDo: true })),
      {
        repeat: {
          kind: "room",
          noun: "Room",
          suggestions: ["Lobby", "Office", "Kitchen", "Restroom", "Hallway"],
        },
      },
    ),
    section(
      "Weekly extras",
      [
        must("Vents and ledges dusted?", every(7)),
        must("Inside glass cleaned?", every(7)),
        must("Skirting boards wiped?", every(7)),
      ],
      { help: "Anything not done today stays due." },
    ),
    section("Lock up", [
      ...withEvidence(
        fault("Any damage?", { key: "cleaning.damage" }),
        "damage",
        ["Leak", "Light is out", "Stain", "There before we came"],
      ),
      { ...afterPhoto, ...OPTIONAL },
      must("Lights off, windows shut?"),
      must("Doors locked, alarm set?"),
      officeNote("Order more supplies", "Needs a deep clean"),
    ]),
  ],
});
