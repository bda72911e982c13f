import { useState } from "react";
import { CLOSING_TERMS } from "@rules";
import AttemptDialog from "../AttemptDialog";
import { Ban, DoorOpen } from "../icons";
import Row from "../Row";
import TextField from "../TextField";

const CLOSE_WORD = "close";

function LeaveDialog({ companyName, ...props }) {
  return (
    <AttemptDialog
      title={`Leave ${companyName}?`}
      message="Your work is sent first. Its jobs and customers then leave this phone, and you need a new code to come back."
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
export default function LeaveRow({ companyName, isOwner, onLeave }) {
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
          confirmTitle={title}
          onConfirm={onLeave}
          onCancel={() => setAsking(false)}
        />
      )}
    </>
  );
}
