import TextField from "../../TextField";

export default function NumberField({ field, whole = false, ...props }) {
  return (
    <TextField
      value={field.value?.typed ?? String(field.value ?? "")}
      error={field.error}
      {...(whole ? { keyboardType: "number-pad" } : { signed: true })}
      autoCorrect={false}
      onChangeText={(typed) => field.set({ typed })}
      {...props}
    />
  );
}
