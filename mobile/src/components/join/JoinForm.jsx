import { useState } from "react";
import { INVITE_CODE_LENGTH, isInviteCode } from "@rules";
import Button from "../Button";
import { Building, WifiOff } from "../icons";
import Notice from "../Notice";
import useAttempt from "../useAttempt";
import CodeField from "./CodeField";

/** `preview` is the look-up of a whole code: `{data, error}`. */
export default function JoinForm({ code, preview, online, onChange, onJoin }) {
  const { attempt, busy, problem, forgetProblem } = useAttempt();
  const [triedShort, setTriedShort] = useState(false);
  const isWhole = isInviteCode(code);
  const isAnswered = preview.data || preview.error;
  // The phone's own idea of being online is only a hint. An answer outranks it.
  const offline = isAnswered ? preview.error?.kind === "unreachable" : !online;

  function change(typed) {
    forgetProblem();
    setTriedShort(false);
    onChange(typed);
  }

  function join() {
    setTriedShort(!isWhole);
    // Wrong tries are limited, so a code known to be bad is not sent again.
    const isKnownBad = preview.error?.code === "code_not_valid";
    if (isWhole && !isKnownBad && !offline && !busy)
      attempt(() => onJoin(code));
  }

  const shortError = triedShort && `Enter all ${INVITE_CODE_LENGTH} characters`;
  const error = !offline && (shortError || problem || preview.error?.message);
  return (
    <>
      <CodeField value={code} error={error} onChange={change} onSubmit={join} />
      {offline && (
        <Notice tone="amber" icon={WifiOff} title="Connect to join" />
      )}
      {preview.data && !offline && !error && (
        <Notice
          tone="green"
          icon={Building}
          title={preview.data.workspace.name}
          message={`You'll join as a ${preview.data.role}`}
        />
      )}
      <Button title="Join" busy={busy} disabled={offline} onPress={join} />
    </>
  );
}
