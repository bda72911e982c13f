export * from "./checklist/index.js";
export * from "./starters/index.js";
export * from "./accounts.js";
export * from "./invites.js";
