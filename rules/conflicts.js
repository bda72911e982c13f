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

/** The office changed the job too, and both changes fit. Nothing is flagged. */
export const MERGED = "merged";

export const needsAttention = (visit) =>
  !visit.reviewedAt &&
  (visit.status === "skipped" ||
    visit.conflicts?.length > 0 ||
    visit.flags?.length > 0);
