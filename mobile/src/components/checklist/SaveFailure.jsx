import Button from "../Button";
import Notice from "../Notice";

export default function SaveFailure({ message, onRetry }) {
  return (
    <Notice tone="red" title="Not saved" message={message}>
      {onRetry && (
        <Button title="Try again" variant="quiet" onPress={onRetry} />
      )}
    </Notice>
  );
}
