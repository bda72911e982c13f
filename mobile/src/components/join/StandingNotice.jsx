import { addDays } from "date-fns";
import { PURGE_AFTER_DAYS } from "@rules";
import { unsentWords } from "@/utils/accountWords";
import { shortDay } from "@/utils/dates";
import Notice from "../Notice";

/** Why someone who has been here before has no company now. */
export default function StandingNotice({ user, removedFrom, pending }) {
  const unsent =
    pending > 0 &&
    `${unsentWords(pending)} yet. This phone keeps trying, even if you join another company.`;
  if (user.deleteRequestedAt) {
    const day = addDays(user.deleteRequestedAt, PURGE_AFTER_DAYS);
    return (
      <Notice
        tone="amber"
        title={`Your account will be deleted on ${shortDay(day.toISOString())}`}
        message="To keep it, join or start a company before then."
      />
    );
  }
  if (removedFrom) {
    return (
      <Notice
        tone="amber"
        title={`You are no longer in ${removedFrom}`}
        message={unsent || "To go back, ask the office for a new code."}
      />
    );
  }
  return unsent ? <Notice tone="amber" message={unsent} /> : null;
}
