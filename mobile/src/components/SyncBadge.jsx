import { CircleAlert, CloudCheck, CloudUpload } from "./icons";
import StatusPill from "./StatusPill";
import Touchable from "./Touchable";

const states = {
  synced: { tone: "green", icon: CloudCheck, words: () => "Synced" },
  pending: {
    tone: "amber",
    icon: CloudUpload,
    words: (count) => `Pending (${count})`,
  },
  error: { tone: "red", icon: CircleAlert, words: () => "Error" },
};

export default function SyncBadge({ state, count, onPress }) {
  const { tone, icon, words } = states[state];
  return (
    <Touchable
      label={words(count)}
      accessibilityHint="Opens the sync status"
      onPress={onPress}
      className="justify-center px-2"
    >
      <StatusPill tone={tone} icon={icon} text={words(count)} />
    </Touchable>
  );
}
