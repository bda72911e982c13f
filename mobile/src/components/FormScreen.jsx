import Button from "./Button";
import Notice from "./Notice";
import Screen from "./Screen";
import Text from "./Text";

/** A screen that changes something. Its footer is the pill, under any `problem` saving. */
export default function FormScreen({
  saveTitle,
  onSave,
  busy,
  disabled,
  reason,
  problem,
  invalid,
  discardDialog,
  children,
  ...screen
}) {
  const footer = (
    <>
      {problem && <Notice tone="red" message={problem} />}
      {invalid && (
        <Text variant="caption" tone="red" className="text-center">
          Check the fields marked in red.
        </Text>
      )}
      {onSave && (
        <Button
          title={saveTitle}
          {...{ busy, disabled, reason }}
          onPress={onSave}
        />
      )}
    </>
  );
  return (
    <Screen {...screen} footer={(onSave || problem) && footer}>
      {children}
      {discardDialog}
    </Screen>
  );
}
