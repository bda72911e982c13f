/** Why work was kept and flagged, in words for the worker and the office. */
export const CONFLICTS = {
  reassigned: "The job was moved to another worker during the visit.",
  reopened: "The office reopened the job before this work arrived.",
  already_finished: "The job had already been finished on another phone.",
  site_changed: "The office changed the job's site after the visit began.",
  job_deleted: "The office deleted the job after the visit began.",
  member_removed: "This work arrived after its worker had left the company.",
  after_completion: "An answer was changed after the job was completed.",
};

const KEPT_ASIDE =
  "The work is kept for the office to read, but does not change the job.";

const OUTCOMES = {
  reassigned: "The work still counts, and the office can see who did it.",
  reopened: KEPT_ASIDE,
  already_finished: "Both visits are kept for the office to read.",
  site_changed: "The work is filed under the site that was visited.",
  job_deleted: "The work is kept for the office to read.",
  member_removed: KEPT_ASIDE,
  after_completion: "The record stands, and the new answer is kept beside it.",
};

/** A conflict's cause and what became of the work. Both sides read the same. */
export const describeConflict = (code) =>
  code in CONFLICTS ? `${CONFLICTS[code]} ${OUTCOMES[code]}` : null;

/** The office changed the job too, and both changes fit. Nothing is flagged. */
export const MERGED = "merged";

export const needsAttention = (visit) =>
  !visit.reviewedAt &&
  (visit.status === "skipped" ||
    visit.conflicts?.length > 0 ||
    visit.flags?.length > 0);
