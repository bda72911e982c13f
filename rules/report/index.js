export * from "./exportRows.js";
export * from "./record.js";
export * from "./report.js";
export * from "./review.js";
export * from "./siteLog.js";
