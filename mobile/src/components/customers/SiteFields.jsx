import TextField from "../TextField";
import PinField from "./PinField";

export default function SiteFields({ form, sitePin }) {
  return (
    <>
      <TextField
        label="Address"
        placeholder="Number, street and town"
        autoCapitalize="words"
        autoCorrect={false}
        {...form.typed("address")}
      />
      <PinField {...sitePin} />
      <TextField
        multiline
        label="Gate and access notes"
        placeholder="Gate code, dogs, where to park"
        {...form.typed("accessNotes")}
      />
    </>
  );
}
