import { useState } from "react";
import { CLOSING_TERMS } from "@rules";
import { unsavedDraftWords } from "@/utils/accountWords";
import AttemptDialog from "../AttemptDialog";
import { Ban, DoorOpen } from "../icons";
import Row from "../Row";
import TextField from "../TextField";

const CLOSE_WORD = "close";

const LEAVING_TERMS =
  "Your work is sent first. Its jobs and customers then leave this phone, and you need a new code to come back.";

function LeaveDialog({ companyName, drafts, ...props }) {
  const loss = `You have ${unsavedDraftWords(drafts)}. Leaving erases drafts.`;
  return (
    <AttemptDialog
      title={`Leave ${companyName}?`}
      message={drafts > 0 ? `${loss} ${LEAVING_TERMS}` : LEAVING_TERMS}
      {...props}
    />
  );
}

// Closing locks out a whole crew for good, which two stray taps must not do.
function CloseDialog({ companyName, onConfirm, ...props }) {
  const [typed, setTyped] = useState("");
  const [tried, setTried] = useState(false);
  const isSure = typed.trim().toLowerCase() === CLOSE_WORD;
  return (
    <AttemptDialog
      title={`Close ${companyName}?`}
      message={`${CLOSING_TERMS} Export what you need first, or make another member the owner instead.`}
      onConfirm={() => (isSure ? onConfirm() : setTried(true))}
      {...props}
    >
      <TextField
        label={`Type “${CLOSE_WORD}” to confirm`}
        value={typed}
        error={tried && !isSure && "Type the word first"}
        autoCapitalize="none"
        onChangeText={setTyped}
      />
    </AttemptDialog>
  );
}

const leaving = { icon: DoorOpen, title: "Leave company", Ask: LeaveDialog };
const closing = { icon: Ban, title: "Close company", Ask: CloseDialog };

/** An owner cannot leave, only close the company or hand it over. */
export default function LeaveRow({ companyName, isOwner, drafts, onLeave }) {
  const [asking, setAsking] = useState(false);
  const { icon, title, Ask } = isOwner ? closing : leaving;
  return (
    <>
      <Row
        icon={icon}
        tone="red"
        title={title}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <Ask
          companyName={companyName}
          drafts={drafts}
          confirmTitle={title}
          onConfirm={onLeave}
          onCancel={() => setAsking(false)}
        />
      )}
    </>
  );
}
