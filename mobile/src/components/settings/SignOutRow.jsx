import { useState } from "react";
import { unsavedDraftWords, unsentWords } from "@/utils/accountWords";
import AttemptDialog from "../AttemptDialog";
import Button from "../Button";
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

// A restore ends every session, and only a signed-in phone learns what was lost.
const maybeUnsent = (count) => ({
  title: count > 0 ? unsentWords(count) : "Sign in again first",
  message:
    "The server may lack this phone's recent work, even work that showed as Synced. Signing in sends it. Signing out erases it for good.",
  confirmTitle: "Erase and sign out",
});

function workWarning({ pending, lapsed }) {
  if (lapsed) return maybeUnsent(pending);
  return pending > 0 ? someUnsent(pending) : null;
}

function questionFor({ pending, drafts, lapsed }) {
  const warning = workWarning({ pending, lapsed });
  if (drafts === 0) return warning ?? allSent;
  const unsaved = unsavedDraftWords(drafts);
  return warning
    ? { ...warning, message: `${warning.message} You also have ${unsaved}.` }
    : {
        ...someUnsent(pending),
        title: unsaved,
        message:
          "Signing out erases drafts. To keep them, save them first under Office, then Checklists.",
      };
}

/** `onAsk` should sync, as a phone learns only from the server that it has `lapsed`. */
export default function SignOutRow({
  pending,
  drafts,
  lapsed,
  onAsk,
  onSignIn,
  onSignOut,
}) {
  const [asking, setAsking] = useState(false);
  function ask() {
    setAsking(true);
    onAsk();
  }
  function signInInstead() {
    setAsking(false);
    onSignIn();
  }
  return (
    <>
      <Row icon={LogOut} title="Sign out" onPress={ask} />
      {asking && (
        <AttemptDialog
          {...questionFor({ pending, drafts, lapsed })}
          saferButton={
            lapsed && <Button title="Sign in again" onPress={signInInstead} />
          }
          onConfirm={onSignOut}
          onCancel={() => setAsking(false)}
        />
      )}
    </>
  );
}
