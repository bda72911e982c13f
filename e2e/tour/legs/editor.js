/** The topics behind "More", under a step of the weekly pool visit that has them. */
const TOPICS = {
  "Free chlorine": [
    "When to show",
    "How often",
    "Guidance",
    "Quick picks",
    "Typo guard",
    "Special ranges",
    "History",
  ],
  "Saturation index": ["Calculation"],
  Sanitiser: ["Problem answers"],
  "Any leaks": ["Problem answer"],
  "Chemicals added": ["Suggested doses"],
  "Notes for the office": ["Ready phrases"],
};

const step = (label) => new RegExp(`^Step \\d+: ${label}`);

async function library({ stop, look, peek, press, dismiss }) {
  await stop("Checklists", "Weekly pool visit", "Office", "Checklists");
  await stop("Checklist actions", "Archive", "More for");
  await stop("Copy a checklist", "Checklist to copy", "Make a copy");
  await dismiss();
  await stop("New checklist", "From a starter", "New checklist");
  await look("Starters", "Spa service", "From a starter");
  await stop("Editor, empty", "No steps", "New checklist", "From nothing");
  await peek("Editor's problems", /^Fix before/, "Save");
  await press("Go back");
}

async function rows({ stop, look, peek, press, back }) {
  await stop("Editor", "Checklist name", "Weekly pool visit");
  await peek("Add a step", "Signature", /^Add$/);
  await look("Reorder steps", "Sections", "Reorder");
  await peek("Legal record", "Years to keep", "Legal record");
  await peek("Convert to metric", "metric?", "Convert to metric");
  await stop("Edit a section", "Section title", "Section:");
  await peek("Delete a section", /^Keep its/, /^Delete$/);
  await back();

  for (const [label, topics] of Object.entries(TOPICS)) {
    await stop(`Edit step, ${label}`, "Duplicate", step(label), /^More$/);
    for (const topic of topics) await peek(topic, topic, topic);
    await back();
  }
  await press(step("Chemicals added"));
  await stop("Edit a product", /^Delete this/, "Liquid chlorine");
  await press(/^More$/, "Suggested doses");
  await peek("Edit a dose", "Delete this dose", "Liquid chlorine");
  await back();
  await look("Edit a photo step", "Duplicate", step("After photo"));
  await press(step("Sanitiser"));
  await peek("Delete an option", "depend", /^(Remove|Delete) option 1/i);
  await peek("Delete a step", "Delete step", /^Delete$/);
}

/** The list of checklists, and every form of the editor. */
export default async function editor(tour) {
  await tour.app.signIn(tour.phone, await tour.sample("dispatcher"));
  await library(tour);
  await rows(tour);
}
