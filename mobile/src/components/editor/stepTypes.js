import {
  Camera,
  CircleCheck,
  FlaskConical,
  Gauge,
  List,
  Signature,
  StickyNote,
} from "../icons";

export const stepTypes = {
  check: { icon: CircleCheck, label: "Yes or no", example: "Gate latched?" },
  reading: { icon: Gauge, label: "Reading", example: "Filter pressure" },
  choice: { icon: List, label: "Choice", example: "Filter type" },
  photo: { icon: Camera, label: "Photo", example: "After photo" },
  note: { icon: StickyNote, label: "Note", example: "Repairs needed" },
  materials: {
    icon: FlaskConical,
    label: "Materials",
    example: "Products used",
  },
  signature: {
    icon: Signature,
    label: "Signature",
    example: "Sign-off",
  },
};

export const stepTypeOptions = Object.entries(stepTypes).map(
  ([value, { icon, label, example }]) => ({
    value,
    icon,
    label,
    hint: `Such as “${example}”`,
  }),
);
