const FINISHED = { completed: "green", skipped: "amber" };

/** The next stop is the one black number on the map and in the list. */
export const stopTone = ({ job, isNext }) =>
  FINISHED[job.status] ?? (isNext ? "dark" : "neutral");
