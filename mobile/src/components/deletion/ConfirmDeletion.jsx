import { useState } from "react";
import { unsentWords } from "@/utils/accountWords";
import AttemptDialog from "../AttemptDialog";

const firstAsk = {
  title: "Delete your account?",
  message:
    "Unsent work goes to the office first. Then you are signed out, and this phone is wiped.",
  confirmTitle: "Delete account",
};

const secondAsk = (unsent) => ({
  title: unsentWords(unsent),
  message:
    "What is unsent is lost if you go on. Sync status, in Settings, says why.",
  confirmTitle: "Delete anyway",
});

/** `onSend` answers how many items are still unsent. If any are, it asks again. */
export default function ConfirmDeletion({ onSend, onDelete, onCancel }) {
  const [unsent, setUnsent] = useState(0);
  async function confirm() {
    const left = await onSend();
    if (left > unsent) setUnsent(left);
    else await onDelete();
  }
  return (
    <AttemptDialog
      {...(unsent > 0 ? secondAsk(unsent) : firstAsk)}
      cancelTitle="Keep my account"
      onConfirm={confirm}
      onCancel={onCancel}
    />
  );
}
