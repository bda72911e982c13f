import { addDays } from "date-fns";
import { PURGE_AFTER_DAYS } from "@rules";
import { shortDay } from "@/utils/dates";

/** Someone who has been here before is told why they have no company now. */
export default function joinGreeting({ user, removedFrom }) {
  if (user.deleteRequestedAt) {
    const day = addDays(user.deleteRequestedAt, PURGE_AFTER_DAYS);
    return {
      title: `Your account will be deleted on ${shortDay(day.toISOString())}`,
      subtitle: "To keep it, join or start a company.",
    };
  }
  if (removedFrom) {
    return {
      title: `You are no longer in ${removedFrom}`,
      subtitle: "To join a crew, ask for a new code.",
    };
  }
  return {
    title: "Join your crew",
    subtitle: "Use the code from your dispatcher.",
  };
}
