import Button from "../Button";
import { ClipboardList } from "../icons";
import Notice from "../Notice";

const COUNTS = "Your work still counts, and the office has been told.";
const KEPT = "Your work is kept, and the office can read it.";

// Other notices say their own outcome.
const OUTCOMES = {
  reassigned: COUNTS,
  job_deleted: KEPT,
  site_changed: "Your work is filed under the site that you visited.",
  reopened: `${KEPT} The job stays open.`,
  already_finished: KEPT,
  member_removed: KEPT,
  after_completion: "The record stands, and the new answer is kept beside it.",
};

/** With `onFinish`, the job's checklist is still open, and the notice stays. */
export default function Conflict({ notice, onFinish, onDismiss }) {
  const { customerName, code, message } = notice;
  return (
    <Notice
      tone="amber"
      title={customerName}
      message={[message, OUTCOMES[code]].filter(Boolean).join(" ")}
    >
      {onFinish ? (
        <Button
          title="Finish checklist"
          icon={ClipboardList}
          onPress={onFinish}
        />
      ) : (
        <Button guarded title="Got it" variant="quiet" onPress={onDismiss} />
      )}
    </Notice>
  );
}
