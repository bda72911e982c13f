import Button from "./Button";
import Notice from "./Notice";
import Screen from "./Screen";

/** A screen that changes something. Its footer is the pill, under any `problem` saving. */
export default function FormScreen({
  saveTitle,
  onSave,
  busy,
  disabled,
  reason,
  problem,
  discardDialog,
  children,
  ...screen
}) {
  const footer = (
    <>
      {problem && <Notice tone="red" message={problem} />}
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
