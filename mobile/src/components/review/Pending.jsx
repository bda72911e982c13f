import EmptyState from "../EmptyState";
import { CircleAlert, WifiOff } from "../icons";
import Loading from "../Loading";

/** Stands in for records that are loading, or that could not be read. */
export default function Pending({ error }) {
  if (!error) return <Loading />;
  if (error.kind === "unreachable") {
    return (
      <EmptyState
        icon={WifiOff}
        title="Connect to read this"
        message="It is not on this phone. It opens by itself once there is signal."
      />
    );
  }
  return (
    <EmptyState
      icon={CircleAlert}
      tone="red"
      title="This could not be opened"
      message={error.kind ? error.message : "Go back and try again."}
    />
  );
}
