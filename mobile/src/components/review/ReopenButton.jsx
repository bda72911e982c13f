import { useState } from "react";
import AttemptDialog from "../AttemptDialog";
import Button from "../Button";
import { RotateCcw } from "../icons";

export default function ReopenButton({ onReopen }) {
  const [isAsking, setAsking] = useState(false);
  return (
    <>
      <Button
        title="Reopen job"
        variant="danger"
        icon={RotateCcw}
        onPress={() => setAsking(true)}
      />
      {isAsking && (
        <AttemptDialog
          title="Reopen this job?"
          message="It goes back to Scheduled with an empty checklist. This visit stays readable here, but leaves the site's log and the export."
          confirmTitle="Reopen"
          onConfirm={onReopen}
          onCancel={() => setAsking(false)}
        />
      )}
    </>
  );
}
