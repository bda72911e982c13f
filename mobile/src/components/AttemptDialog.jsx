import Dialog from "./Dialog";
import Notice from "./Notice";
import useAttempt from "./useAttempt";

/** A dialog whose `onConfirm` may take a while or fail. It shows while it is mounted. */
export default function AttemptDialog({ onConfirm, children, ...props }) {
  const { attempt, busy, problem } = useAttempt();
  return (
    <Dialog
      visible
      danger
      busy={busy}
      onConfirm={() => attempt(onConfirm)}
      {...props}
    >
      {children}
      {problem && <Notice tone="red" message={problem} />}
    </Dialog>
  );
}
