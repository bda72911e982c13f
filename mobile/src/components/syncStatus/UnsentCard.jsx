import { View } from "react-native";
import { relativeDay } from "@/utils/dates";
import Card from "../Card";
import { CloudUpload } from "../icons";
import StatusPill from "../StatusPill";
import Text from "../Text";
import { delayWords } from "./problemWords";
import { summaryOf, titleOf } from "./queueWords";
import RefusedItem from "./RefusedItem";

const WAITING = { tone: "amber", icon: CloudUpload, text: "Waiting" };
const FAILED = { tone: "red", text: "Not sent" };

function Waiting({ items }) {
  const stuck = items.find(({ lastError }) => lastError);
  return (
    <View>
      <Text>{summaryOf(items)}</Text>
      {stuck && (
        <Text variant="small" tone={stuck.failed ? "red" : "soft"}>
          {delayWords(stuck)}
        </Text>
      )}
    </View>
  );
}

/** All that is unsent of one job or record. */
export default function UnsentCard({ group, isOffice, onDiscard }) {
  const { stop, items } = group;
  const refused = items.filter(({ state }) => state === "rejected");
  const waiting = items.filter(({ state }) => state !== "rejected");
  return (
    <Card>
      <View className="flex-row items-start gap-2">
        <View className="flex-1">
          <Text variant="strong">{titleOf(group)}</Text>
          {stop && (
            <Text variant="small" tone="soft">
              {relativeDay(stop.job.date)}
            </Text>
          )}
        </View>
        <StatusPill
          {...(items.some(({ failed }) => failed) ? FAILED : WAITING)}
        />
      </View>
      {waiting.length > 0 && <Waiting items={waiting} />}
      {refused.map((item) => (
        <RefusedItem
          key={item.id}
          item={item}
          isOffice={isOffice}
          onDiscard={() => onDiscard(item)}
        />
      ))}
    </Card>
  );
}
