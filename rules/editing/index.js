export {
  answersOffered,
  conditionWords,
  opsOffered,
  opWords,
  rowName,
  testOn,
} from "./conditionWords.js";
export {
  blankDraft,
  blankOption,
  contentOfDraft,
  draftOf,
  fieldsOfType,
  isStepRow,
  saveTheSame,
  typedNumber,
} from "./draft.js";
export { inMetric, metricChanges } from "./metric.js";
export {
  comesFromStarter,
  knownRepeats,
  stepsSharingHistory,
  stepsToShareWith,
} from "./otherChecklists.js";
export {
  addRow,
  blocksOf,
  changeRow,
  copyOfDraft,
  deleteHeading,
  deleteRow,
  duplicateRow,
  moveBlock,
  moveRow,
  outlineOf,
  rowWithSteps,
  stepsBefore,
} from "./outline.js";
export { valueAt, withValueAt } from "./paths.js";
export { draftProblems, rowProblems } from "./problems.js";
export { rowsUsingOption, rowsUsingSteps } from "./references.js";
export {
  allowMultiple,
  blankRow,
  shareHistory,
  uncheckedUnit,
  withCalculationInput,
  withType,
  withUnitChecked,
} from "./stepChanges.js";
