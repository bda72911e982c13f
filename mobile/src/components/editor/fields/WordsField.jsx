import TextField from "../../TextField";

export default function WordsField({ field, ...props }) {
  return (
    <TextField
      value={field.value}
      error={field.error}
      onChangeText={field.set}
      {...props}
    />
  );
}
