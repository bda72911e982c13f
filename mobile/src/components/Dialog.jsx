import { ScrollView, View } from "react-native";
import Button from "./Button";
import Overlay from "./Overlay";
import Text from "./Text";

/** Asks before something that is hard to undo. The system's alert is too small for a glove. */
export default function Dialog({
  visible,
  title,
  message,
  confirmTitle,
  cancelTitle = "Cancel",
  danger = false,
  busy = false,
  onConfirm,
  onCancel,
  saferButton,
  children,
}) {
  if (!visible) return null;
  const cancel = () => busy || onCancel();
  return (
    <Overlay
      label={title}
      onClose={cancel}
      className="justify-center px-4 py-12"
    >
      <View className="shrink rounded-sheet bg-card">
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerClassName="gap-2 px-5 pb-5 pt-6"
        >
          <Text role="heading" variant="heading">
            {title}
          </Text>
          {message ? <Text tone="soft">{message}</Text> : null}
          {children}
        </ScrollView>
        <View className="gap-2 px-5 pb-5">
          {saferButton}
          <Button
            tall
            title={confirmTitle}
            variant={danger ? "danger" : "main"}
            busy={busy}
            onPress={onConfirm}
          />
          <Button title={cancelTitle} variant="quiet" onPress={cancel} />
        </View>
      </View>
    </Overlay>
  );
}
