import { useState } from "react";
import AttemptDialog from "../AttemptDialog";
import { Ban, DoorOpen } from "../icons";
import Row from "../Row";

const leaving = (name) => ({
  icon: DoorOpen,
  action: "Leave company",
  title: `Leave ${name}?`,
  message:
    "Your work is sent first. Its jobs and customers then leave this phone, and you need a new code to come back.",
});

const closing = (name) => ({
  icon: Ban,
  action: "Close company",
  title: `Close ${name}?`,
  message:
    "Everyone loses access to its jobs and records, for good. To keep it running without you, hand it over in Members and codes.",
});

/** An owner cannot leave, only close the company or hand it over. */
export default function LeaveRow({ companyName, isOwner, onLeave }) {
  const [asking, setAsking] = useState(false);
  const { icon, action, ...words } = (isOwner ? closing : leaving)(companyName);
  return (
    <>
      <Row
        icon={icon}
        tone="red"
        title={action}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <AttemptDialog
          {...words}
          confirmTitle={action}
          onConfirm={onLeave}
          onCancel={() => setAsking(false)}
        />
      )}
    </>
  );
}
