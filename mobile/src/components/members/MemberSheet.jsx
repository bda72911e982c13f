import { useState } from "react";
import { REMOVED_MEMBER_GRACE_DAYS } from "@rules";
import { shortDay } from "@/utils/dates";
import AttemptDialog from "../AttemptDialog";
import Button from "../Button";
import Choice from "../Choice";
import Sheet from "../Sheet";
import Text from "../Text";
import useAttempt from "../useAttempt";
import roleOptions from "./roleOptions";

const ROLE_HINTS = {
  worker: "Sees only their own jobs.",
  dispatcher: "Sees every customer, plans routes and invites workers.",
};

export default function MemberSheet({
  member,
  isOwner,
  onRole,
  onHandOver,
  onRemove,
  onClose,
}) {
  const { attempt, busy, problem } = useAttempt();
  const [asking, setAsking] = useState(null);
  const name = member.displayName;
  const questions = {
    handOver: {
      title: `Make ${name} the owner?`,
      message:
        "You become a dispatcher, and open codes for dispatchers end. Only they can hand it back.",
      confirmTitle: "Hand over",
      onConfirm: onHandOver,
    },
    remove: {
      title: `Remove ${name}?`,
      message: `Their open jobs will need a new worker. Work still on their phone can arrive for ${REMOVED_MEMBER_GRACE_DAYS} days.`,
      confirmTitle: "Remove",
      onConfirm: onRemove,
    },
  };

  const footer = (
    <>
      {isOwner && (
        <Button
          title="Make owner"
          variant="quiet"
          onPress={() => setAsking("handOver")}
        />
      )}
      <Button
        title="Remove from company"
        variant="danger"
        onPress={() => setAsking("remove")}
      />
    </>
  );

  return (
    <Sheet visible title={name} onClose={onClose} footer={footer}>
      <Text tone="soft">Joined on {shortDay(member.joinedAt)}</Text>
      {isOwner && (
        <Choice
          layout="split"
          label="Role"
          hint={busy ? "Saving…" : ROLE_HINTS[member.role]}
          error={problem}
          options={roleOptions}
          value={member.role}
          onChange={(role) => busy || attempt(() => onRole(role))}
        />
      )}
      {asking && (
        <AttemptDialog
          {...questions[asking]}
          onCancel={() => setAsking(null)}
        />
      )}
    </Sheet>
  );
}
