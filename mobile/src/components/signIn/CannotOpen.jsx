import { useState } from "react";
import AttemptDialog from "../AttemptDialog";
import Button from "../Button";
import EmptyState from "../EmptyState";
import { Copy, Lock, RotateCcw, TriangleAlert } from "../icons";
import Screen from "../Screen";
import useAttempt from "../useAttempt";

const knownCauses = {
  other_tab: { icon: Copy, title: "Open in another tab" },
  bad_server_url: { icon: TriangleAlert, title: "No safe server address" },
};

const unreadable = {
  icon: Lock,
  title: "Your saved work won't open",
  message:
    "Nothing has been erased. Unlock the phone, check that it has free space, then try again.",
};

export default function CannotOpen({ failure, onRetry, onErase }) {
  const { attempt, busy } = useAttempt();
  const [erasing, setErasing] = useState(false);
  const known = knownCauses[failure.code];
  const words = known ? { ...known, message: failure.message } : unreadable;
  const footer = (
    <>
      <Button
        title="Try again"
        icon={RotateCcw}
        busy={busy}
        onPress={() => attempt(onRetry)}
      />
      {!known && (
        <Button
          title="Erase and sign out"
          variant="danger"
          onPress={() => setErasing(true)}
        />
      )}
    </>
  );
  return (
    <Screen title="Field Service" footer={footer}>
      <EmptyState tone="amber" {...words} />
      {erasing && (
        <AttemptDialog
          title="Erase this phone's copy?"
          message="Work that has not been sent is lost for good. The rest comes back when you sign in."
          confirmTitle="Erase"
          onConfirm={onErase}
          onCancel={() => setErasing(false)}
        />
      )}
    </Screen>
  );
}
