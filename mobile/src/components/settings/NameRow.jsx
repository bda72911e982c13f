import { useState } from "react";
import { profileSchema, providerName } from "@rules";
import Button from "../Button";
import { User } from "../icons";
import Row from "../Row";
import Sheet from "../Sheet";
import TextField from "../TextField";
import useAttempt from "../useAttempt";

export default function NameRow({ user, onRename }) {
  const [open, setOpen] = useState(false);
  // Kept while the sheet is closed, so a stray tap loses nothing.
  const [typed, setTyped] = useState(null);
  const { attempt, busy, problem, forgetProblem } = useAttempt();
  const name = typed ?? user.displayName;
  const parsed = profileSchema.safeParse({ displayName: name });

  function save() {
    if (!parsed.success) return;
    attempt(async () => {
      await onRename(parsed.data.displayName);
      setOpen(false);
      setTyped(null);
    });
  }

  return (
    <>
      <Row
        icon={User}
        tone="dark"
        title={user.displayName}
        subtitle={`Signed in with ${providerName(user.authProvider)}`}
        accessibilityHint="Changes your name"
        onPress={() => setOpen(true)}
      />
      <Sheet
        visible={open}
        title="Change your name"
        onClose={() => setOpen(false)}
        footer={<Button title="Save" busy={busy} onPress={save} />}
      >
        <TextField
          label="Your name"
          hint="The office sees it on your jobs and reports."
          value={name}
          error={parsed.error?.issues[0].message ?? problem}
          autoCapitalize="words"
          autoComplete="name"
          onChangeText={(text) => {
            forgetProblem();
            setTyped(text);
          }}
          onSubmitEditing={save}
        />
      </Sheet>
    </>
  );
}
