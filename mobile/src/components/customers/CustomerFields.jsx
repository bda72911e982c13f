import TextField from "../TextField";

/** `children` are the first site's fields, for a new customer. */
export default function CustomerFields({ form, children }) {
  return (
    <>
      <TextField
        label="Name"
        autoCapitalize="words"
        autoCorrect={false}
        {...form.typed("name")}
      />
      <TextField label="Phone" inputMode="tel" {...form.typed("phone")} />
      {children}
      <TextField
        multiline
        label="Customer notes"
        hint="Workers see these on every job for this customer."
        {...form.typed("notes")}
      />
    </>
  );
}
