import { Platform, TextInput, View } from "react-native";
import { usePalette } from "@/styles/Theme";
import Icon from "./Icon";
import Labelled, { fieldBox } from "./Labelled";

// No line height here: on iOS it pushes a one-line input's text off centre.
const plainText = "font-regular text-[18px] text-ink";
const codeBox = (error) =>
  `min-h-20 rounded-full border-2 bg-card text-center font-heavy text-[32px] tracking-[8px] text-ink ${error ? "border-red" : "border-outline"}`;

// The decimal pad has no minus sign.
const signedKeys = () =>
  Platform.OS === "ios" ? "numbers-and-punctuation" : "numeric";

/** Takes TextInput's props too. `code` is the tall pill with widely spaced characters. */
export default function TextField({
  label,
  hideLabel,
  hint,
  error,
  icon,
  code = false,
  multiline = false,
  signed = false,
  value,
  className,
  ...props
}) {
  const palette = usePalette();
  const box = `${fieldBox(error)} ${plainText} py-3 ${icon ? "pl-12" : ""}`;
  return (
    <Labelled {...{ label, hideLabel, hint, error, className }}>
      <View className="justify-center">
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          accessibilityHint={error || hint}
          value={value ?? ""}
          multiline={multiline}
          keyboardType={signed ? signedKeys() : undefined}
          textAlignVertical={multiline ? "top" : "center"}
          placeholderTextColor={palette.soft}
          cursorColor={palette.ink}
          className={code ? codeBox(error) : box}
          style={multiline ? { minHeight: 128 } : undefined}
          {...props}
        />
        {icon && (
          <View className="pointer-events-none absolute left-4">
            <Icon icon={icon} tone="soft" />
          </View>
        )}
      </View>
    </Labelled>
  );
}
