// The operations and queries that stores hand to `run`, `read` and `useLiveQuery`.
export { clearAnswer, saveAnswer, saveDraft } from "./operations/answers.js";
export * from "./operations/parts.js";
export { addPhoto, deletePhoto, saveSignature } from "./operations/photos.js";
export * from "./operations/records.js";
export * from "./operations/review.js";
export * from "./operations/templateDrafts.js";
export * from "./operations/templates.js";
export * from "./operations/transitions.js";
export * from "./queries/directory.js";
export * from "./queries/stops.js";
export * from "./queries/syncStatus.js";
export * from "./queries/templates.js";
export * from "./queries/visits.js";
export { Refusal } from "./refusal.js";
