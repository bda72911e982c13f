import { unsentWords } from "@/utils/accountWords";
import { CircleAlert, CloudCheck, CloudUpload } from "../icons";
import Row from "../Row";

const looks = {
  synced: { icon: CloudCheck, tone: "green" },
  pending: { icon: CloudUpload, tone: "amber" },
  error: { icon: CircleAlert, tone: "red" },
};

export default function SyncRow({ state, pending, onPress }) {
  return (
    <Row
      {...looks[state]}
      title="Sync status"
      subtitle={pending > 0 ? unsentWords(pending) : "Nothing is waiting"}
      onPress={onPress}
    />
  );
}
