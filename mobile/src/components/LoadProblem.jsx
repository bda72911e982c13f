import Button from "./Button";
import { WifiOff } from "./icons";
import Notice from "./Notice";

/** Why a screen that needs the server can't have it. `offlineTitle` names the task. */
export default function LoadProblem({ error, offlineTitle, onSignIn }) {
  if (error.kind === "unreachable") {
    return (
      <Notice
        tone="amber"
        icon={WifiOff}
        title={offlineTitle}
        message="This screen recovers by itself when signal returns."
      />
    );
  }
  return (
    <Notice tone="amber" message={error.message}>
      {error.kind === "lapsed" && (
        <Button title="Sign in again" onPress={onSignIn} />
      )}
    </Notice>
  );
}
