import { useState } from "react";
import { unsavedDraftWords, unsentWords } from "@/utils/accountWords";
import AttemptDialog from "../AttemptDialog";
import { LogOut } from "../icons";
import Row from "../Row";

const allSent = {
  danger: false,
  title: "Sign out?",
  message:
    "Nothing is waiting to be sent. This phone's copy is wiped, and you need a connection to sign in again.",
  confirmTitle: "Sign out",
};

const someUnsent = (count) => ({
  title: unsentWords(count),
  message:
    "Signing out wipes this phone, and what is unsent is lost for good. To keep it, stay signed in until the badge says Synced.",
  confirmTitle: "Erase and sign out",
  cancelTitle: "Stay signed in",
});

function questionFor(pending, drafts) {
  const question = pending > 0 ? someUnsent(pending) : allSent;
  if (drafts === 0) return question;
  const unsaved = unsavedDraftWords(drafts);
  return pending > 0
    ? { ...question, message: `${question.message} You also have ${unsaved}.` }
    : {
        ...someUnsent(pending),
        title: unsaved,
        message:
          "Signing out erases drafts. To keep them, save them first under Office, then Checklists.",
      };
}

export default function SignOutRow({ pending, drafts, onSignOut }) {
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Row icon={LogOut} title="Sign out" onPress={() => setAsking(true)} />
      {asking && (
        <AttemptDialog
          {...questionFor(pending, drafts)}
          onConfirm={onSignOut}
          onCancel={() => setAsking(false)}
        />
      )}
    </>
  );
}
