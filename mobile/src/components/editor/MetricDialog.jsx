import { metricChanges } from "@rules";
import Dialog from "../Dialog";
import Text from "../Text";

export default function MetricDialog({ draft, onConfirm, onCancel }) {
  const changes = metricChanges(draft).map(
    ({ from, to }) => `${from} to ${to}`,
  );
  return (
    <Dialog
      visible
      title="Convert to metric?"
      message={`This changes ${changes.join(", ")}. Ranges, conditions and doses follow.`}
      confirmTitle="Convert"
      {...{ onConfirm, onCancel }}
    >
      <Text variant="small" tone="soft">
        Those readings begin a new history, so a pool's volume is asked again.
        Convert your other checklists too.
      </Text>
    </Dialog>
  );
}
