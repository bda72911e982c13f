import { Circle, Play, SkipForward } from "./icons";
import StatusPill from "./StatusPill";

const PILLS = {
  scheduled: { text: "Scheduled", icon: Circle },
  started: { text: "Started", icon: Play, tone: "dark" },
  skipped: { text: "Skipped", icon: SkipForward, tone: "amber" },
  completed: { text: "Completed", tone: "green" },
};

export default function JobStatus({ status }) {
  return <StatusPill {...PILLS[status]} />;
}
