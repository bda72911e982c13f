import EmptyState from "./EmptyState";
import { CircleAlert } from "./icons";
import Loading from "./Loading";
import Screen from "./Screen";

/** Stands in for a screen whose `query` has no data: not yet, or not at all. */
export default function WaitingScreen({ query, gone, ...header }) {
  return (
    <Screen {...header}>
      {query.loading ? (
        <Loading />
      ) : (
        <EmptyState
          icon={CircleAlert}
          tone="amber"
          title={query.error ? "This couldn't be read" : gone}
          message={
            query.error
              ? "Go back and try again."
              : "Go back to see what is here now."
          }
        />
      )}
    </Screen>
  );
}
