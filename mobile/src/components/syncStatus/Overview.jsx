import { counted } from "@/utils/counted";
import { dayAndTime } from "@/utils/dates";
import { CloudCheck, CloudUpload, Lock, WifiOff } from "../icons";
import Notice from "../Notice";
import Text from "../Text";

const SAFE = "Your work is safe on this phone.";

function wordsFor({ pending, failed, problem, online, lapsed }) {
  const waiting = `${counted(pending, "change")} waiting`;
  if (lapsed) {
    const message = `${SAFE} Nothing is sent or received until you do.`;
    return { tone: "amber", icon: Lock, title: "Sign in to sync", message };
  }
  if (failed > 0) {
    const title = `${counted(failed, "change")} not sent`;
    return { tone: "red", title, message: `${SAFE} The cause is below.` };
  }
  if (pending > 0 && !online) {
    const message = `${SAFE} It goes by itself when signal returns.`;
    return { tone: "amber", icon: WifiOff, title: waiting, message };
  }
  if (pending > 0) {
    const message = `${SAFE} The app keeps trying until it is sent.`;
    return { tone: "amber", icon: CloudUpload, title: waiting, message };
  }
  if (problem || !online) {
    const cause = online ? problem : "There is no signal.";
    const message = `${cause} Changes from the office can't arrive yet.`;
    return { icon: WifiOff, title: "Everything is sent", message };
  }
  const message = "Nothing is waiting on this phone.";
  return {
    tone: "green",
    icon: CloudCheck,
    title: "Everything is sent",
    message,
  };
}

export default function Overview({ lastSuccessAt, ...sync }) {
  return (
    <>
      <Notice {...wordsFor(sync)} />
      <Text variant="small" tone="soft" className="px-1">
        {lastSuccessAt
          ? `Last synced ${dayAndTime(lastSuccessAt)}`
          : "Not synced yet"}
      </Text>
    </>
  );
}
