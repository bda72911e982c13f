import { Platform } from "react-native";
import TextField from "../../TextField";

// The decimal pad has no minus sign.
const SIGNED_KEYS = Platform.select({
  ios: "numbers-and-punctuation",
  default: "numeric",
});

export default function NumberField({ field, whole = false, ...props }) {
  return (
    <TextField
      value={field.value?.typed ?? String(field.value ?? "")}
      error={field.error}
      keyboardType={whole ? "number-pad" : SIGNED_KEYS}
      autoCorrect={false}
      onChangeText={(typed) => field.set({ typed })}
      {...props}
    />
  );
}
