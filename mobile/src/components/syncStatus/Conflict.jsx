import Button from "../Button";
import { ClipboardList } from "../icons";
import Notice from "../Notice";

/** With `onFinish`, the job's checklist is still open, and the notice stays. */
export default function Conflict({ notice, onFinish, onDismiss }) {
  return (
    <Notice tone="amber" title={notice.customerName} message={notice.message}>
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
