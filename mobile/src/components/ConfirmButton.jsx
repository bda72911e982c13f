import { useState } from "react";
import Button from "./Button";
import Dialog from "./Dialog";

/** A button that asks `question` before it calls `onConfirm`. Other props go to Button. */
export default function ConfirmButton({
  question,
  message,
  confirmTitle,
  onConfirm,
  variant = "danger",
  ...button
}) {
  const [asking, setAsking] = useState(false);
  const confirm = () => {
    setAsking(false);
    onConfirm();
  };
  return (
    <>
      <Button variant={variant} {...button} onPress={() => setAsking(true)} />
      <Dialog
        visible={asking}
        danger={variant === "danger"}
        title={question}
        message={message}
        confirmTitle={confirmTitle}
        onConfirm={confirm}
        onCancel={() => setAsking(false)}
      />
    </>
  );
}
