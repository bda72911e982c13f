import { useState } from "react";
import { INVITE_DAYS, inviteSchema, LIMITS } from "@rules";
import { counted } from "@/utils/counted";
import Button from "../Button";
import Choice from "../Choice";
import Notice from "../Notice";
import Sheet from "../Sheet";
import TextField from "../TextField";
import useAttempt from "../useAttempt";
import roleOptions from "./roleOptions";

const dayOptions = [1, INVITE_DAYS, 30].map((value) => ({
  value,
  label: counted(value, "day"),
}));

const usesError = `Enter a whole number from 1 to ${LIMITS.usesPerInvite}`;

/** Only the owner may invite a dispatcher. */
export default function NewInviteSheet({ isOwner, onCreate, onClose }) {
  const [role, setRole] = useState("worker");
  const [uses, setUses] = useState("1");
  const [days, setDays] = useState(INVITE_DAYS);
  const { attempt, busy, problem } = useAttempt();
  const parsed = inviteSchema.safeParse({ role, maxUses: Number(uses) });
  const create = () =>
    parsed.success && attempt(() => onCreate({ ...parsed.data, days }));

  return (
    <Sheet
      visible
      title="New invite code"
      onClose={onClose}
      footer={
        <>
          {problem && <Notice tone="red" message={problem} />}
          <Button title="Make code" busy={busy} onPress={create} />
        </>
      }
    >
      {isOwner && (
        <Choice
          layout="split"
          label="They join as"
          options={roleOptions}
          value={role}
          onChange={setRole}
        />
      )}
      <TextField
        selectTextOnFocus
        label="How many people"
        inputMode="numeric"
        value={uses}
        error={parsed.success ? null : usesError}
        onChangeText={setUses}
      />
      <Choice
        layout="split"
        label="Good for"
        options={dayOptions}
        value={days}
        onChange={setDays}
      />
    </Sheet>
  );
}
