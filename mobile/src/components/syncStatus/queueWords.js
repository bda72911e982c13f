// Outbox items as a person would name them.
import { answerValue, describeMaterial, describeValue } from "@rules";
import { counted } from "@/utils/counted";

const NOUNS = {
  customer: "Customer",
  site: "Site",
  sitePart: "Part of a site",
  siteFact: "Site fact",
  template: "Checklist",
  visit: "Review",
  job: "Job",
  stepResult: "Answer",
  photo: "Photo",
  photoBytes: "Photo",
};

const STATUSES = {
  started: "Started",
  completed: "Completed",
  skipped: "Skipped",
  scheduled: "Reopened",
};

const isPosition = (payload) =>
  Object.keys(payload).some((field) => field.endsWith("Position"));

export function kindOf({ entity, op, payload }) {
  if (op === "delete") return `${NOUNS[entity]} deleted`;
  if (entity === "job" && payload.status) return STATUSES[payload.status];
  if (entity === "job" && isPosition(payload)) return "Location";
  return payload.stepId ? NOUNS[entity] : `${NOUNS[entity]} saved`;
}

const COUNTED = ["Answer", "Photo"];

/** "Started, 4 answers, 2 photos, completed" */
export function summaryOf(items) {
  const counts = new Map();
  for (const kind of items.map(kindOf)) {
    counts.set(kind, (counts.get(kind) ?? 0) + 1);
  }
  const words = [...counts]
    .map(([kind, count]) =>
      COUNTED.includes(kind) ? counted(count, kind) : kind,
    )
    .join(", ")
    .toLowerCase();
  return words.replace(/^./, (first) => first.toUpperCase());
}

/** The phone may no longer hold the record, as after leaving a company. */
export const titleOf = ({ name, items: [{ entity, payload }] }) =>
  name ?? NOUNS[payload.stepId ? "job" : entity];

const TYPED_FIELDS = [
  ...["text", "numberValue", "signerName", "cantDoReason", "skipReason"],
  ...["name", "phone", "notes", "address", "accessNotes", "value"],
];

/** What was entered, so that it can be passed on some other way. */
export function contentOf({ payload, step }) {
  const value = step && answerValue(step, payload, []);
  if (value != null) return describeValue(step, value);
  return [
    ...TYPED_FIELDS.map((field) => payload[field]),
    ...(payload.materials ?? []).map(describeMaterial),
  ]
    .filter((part) => part != null && part !== "")
    .join("\n");
}
