import { counted } from "@/utils/counted";
import { Copy } from "../icons";
import Notice from "../Notice";

const REASONS = {
  alreadyThere: "already copied or planned",
  siteDeleted: "at a deleted site",
  checklistArchived: "with an archived checklist",
  inThePast: "that would land before today",
  tooFarAhead: "that would land too far ahead",
};

export default function CopyOutcome({ copies, leftOut }) {
  const reasons = Object.entries(leftOut).map(
    ([reason, count]) => `${counted(count, "job")} ${REASONS[reason]}`,
  );
  return (
    <>
      {reasons.length > 0 && (
        <Notice tone="amber" title="Left out" message={reasons.join("\n")} />
      )}
      {copies.length > 0 && (
        <Notice
          icon={Copy}
          message="Copies keep their worker, order and time window, and take each checklist's newest version."
        />
      )}
    </>
  );
}
