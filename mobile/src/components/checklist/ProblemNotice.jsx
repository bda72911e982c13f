import { Flag } from "../icons";
import Notice from "../Notice";

export default function ProblemNotice() {
  return <Notice tone="amber" icon={Flag} title="Flagged for the office" />;
}
