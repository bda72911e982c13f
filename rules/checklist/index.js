export { answerValue, takesPictures } from "./answers.js";
export { CALCULATIONS } from "./calculations.js";
export { CHEMICALS } from "./chemicals.js";
export { CONDITION_OPS } from "./conditions.js";
export {
  afterLabel,
  describeAnswer,
  describeMaterial,
  describeValue,
} from "./describe.js";
export { evaluateChecklist, sectionRuns } from "./evaluate.js";
export { concernsOf, flagsOf } from "./flags.js";
export { isAnswered, slotId } from "./items.js";
export { latestMemory, memoryFromVisit, reliedBasis } from "./memory.js";
export {
  formatAmount,
  formatNumber,
  formatRange,
  isImplausible,
  isOutside,
  likelyMeant,
  parseReading,
} from "./numbers.js";
export {
  nextPartName,
  numberedPartNames,
  optionInName,
  withPartRemoved,
} from "./parts.js";
export {
  answerFields,
  basisSchema,
  materialRowSchema,
  memoryEntrySchema,
} from "./recordSchemas.js";
export { saturationIndex } from "./saturationIndex.js";
export { STEP_TYPES } from "./schemaFields.js";
export { templateProblems } from "./templateProblems.js";
export {
  sectionSchema,
  stepSchema,
  templateContentSchema,
} from "./templateSchema.js";
export { visitLines } from "./visitLines.js";
