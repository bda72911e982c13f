export * from "./checklist/index.js";
export * from "./starters/index.js";
