import { useState } from "react";
import { Platform } from "react-native";
import { INVITE_CODE_LENGTH, isInviteCode, readInviteCode } from "@rules";
import TextField from "../TextField";

// Android's usual keyboard rewrites the word being typed when its case changes.
const keyboardType = Platform.select({
  android: "visible-password",
  ios: "ascii-capable",
});

/** Takes a code as it is typed, or a whole pasted message, so it has no `maxLength`. */
export default function CodeField({ value, error, onChange, onSubmit }) {
  const [foundNone, setFoundNone] = useState(false);

  function read(text) {
    const code = readInviteCode(text);
    const fits = code.length <= INVITE_CODE_LENGTH;
    setFoundNone(!fits && !isInviteCode(value));
    if (fits) onChange(code);
  }

  return (
    <TextField
      code
      label="Invite code"
      placeholder={"–".repeat(INVITE_CODE_LENGTH)}
      value={value}
      error={foundNone ? "There is no code in what you pasted" : error}
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
      keyboardType={keyboardType}
      returnKeyType="join"
      onChangeText={read}
      onSubmitEditing={onSubmit}
    />
  );
}
