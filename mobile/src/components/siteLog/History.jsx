import Button from "../Button";
import EmptyState from "../EmptyState";
import { ChartLine, WifiOff } from "../icons";
import Loading from "../Loading";
import Notice from "../Notice";
import Readings from "./Readings";

/** The readings so far, and how much more the server has. */
export default function History({ series, history, onOpen, onFacts }) {
  const { isBegun, isLoading, error, showEarlier } = history;
  const shortfall = error && (
    <Notice
      tone="amber"
      icon={WifiOff}
      title={
        isBegun ? "Earlier visits did not load" : "Only what is on this phone"
      }
      message={
        error.kind === "unreachable"
          ? "Connect to see the whole history."
          : error.message
      }
    />
  );
  return (
    <>
      {!isBegun && shortfall}
      {series.length > 0 && <Readings series={series} onOpen={onOpen} />}
      {series.length === 0 && !isLoading && (
        <EmptyState
          icon={ChartLine}
          title="No readings to show"
          message="Each completed visit adds its readings here."
        >
          <Button
            title="Enter what you know"
            variant="quiet"
            onPress={onFacts}
          />
        </EmptyState>
      )}
      {isBegun && shortfall}
      {isLoading && <Loading message="Loading earlier visits…" />}
      {showEarlier && (
        <Button
          title="Show earlier visits"
          variant="quiet"
          onPress={showEarlier}
        />
      )}
    </>
  );
}
