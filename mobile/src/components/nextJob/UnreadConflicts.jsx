import { counted } from "@/utils/counted";
import { TriangleAlert } from "../icons";
import Row from "../Row";
import RowGroup from "../RowGroup";

/** The badge says only whether work was sent, so it cannot lead anyone to these. */
export default function UnreadConflicts({ count, onOpen }) {
  if (count === 0) return null;
  return (
    <RowGroup>
      <Row
        guarded
        icon={TriangleAlert}
        tone="amber"
        title={`${counted(count, "conflict")} to read`}
        onPress={onOpen}
      />
    </RowGroup>
  );
}
