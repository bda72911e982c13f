import { useState } from "react";
import Button from "../Button";
import EmptyState from "../EmptyState";
import {
  Building,
  CalendarDays,
  CircleCheck,
  Download,
  RefreshCw,
  WifiOff,
} from "../icons";
import Notice from "../Notice";

function tally(done) {
  const skipped = done.filter(({ job }) => job.status === "skipped").length;
  const completed = `${done.length - skipped} completed`;
  return skipped > 0 ? `${completed}, ${skipped} skipped.` : `${completed}.`;
}

function wordsFor({ downloaded, done }, isOffice) {
  if (done.length > 0) {
    return {
      icon: CircleCheck,
      tone: "green",
      title: "All done for today",
      message: tally(done),
    };
  }
  if (!downloaded) {
    return {
      icon: Download,
      title: "Your route hasn't downloaded yet",
      message: "It needs signal once. After that it works without.",
    };
  }
  return {
    icon: CalendarDays,
    title: "No jobs assigned today",
    message: isOffice
      ? "Your own stops show here. The crew's are planned and reviewed in Office."
      : "Jobs show here as soon as they are assigned to you.",
  };
}

/** `onOpenOffice` is given for owners and dispatchers. */
export default function NoJob({ day, unreachable, onRefresh, onOpenOffice }) {
  const [refresh, setRefresh] = useState(null);
  async function refreshNow() {
    setRefresh("running");
    await onRefresh();
    setRefresh("tried");
  }
  return (
    <EmptyState {...wordsFor(day, Boolean(onOpenOffice))}>
      {onOpenOffice && (
        <Button title="Go to Office" icon={Building} onPress={onOpenOffice} />
      )}
      <Button
        tall
        title="Refresh"
        icon={RefreshCw}
        variant={onOpenOffice || day.done.length > 0 ? "quiet" : "main"}
        busy={refresh === "running"}
        onPress={refreshNow}
      />
      {refresh === "tried" && unreachable && (
        <Notice
          tone="amber"
          icon={WifiOff}
          message="The office can't be reached. The app keeps trying."
        />
      )}
    </EmptyState>
  );
}
