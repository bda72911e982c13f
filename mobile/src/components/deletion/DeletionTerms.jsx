import { View } from "react-native";
import { PURGE_AFTER_DAYS, PURGED_NAME } from "@rules";
import Card from "../Card";
import Icon from "../Icon";
import { Archive, Trash } from "../icons";
import Text from "../Text";

function Terms({ title, icon, lines }) {
  return (
    <Card>
      <Text role="heading" variant="heading">
        {title}
      </Text>
      {lines.map((line) => (
        <View key={line} className="flex-row gap-3">
          <Icon icon={icon} tone="soft" />
          <Text className="flex-1">{line}</Text>
        </View>
      ))}
    </Card>
  );
}

/** The server's privacy page makes the same promises. */
export default function DeletionTerms() {
  return (
    <>
      <Terms
        title={`Erased in ${PURGE_AFTER_DAYS} days`}
        icon={Trash}
        lines={[
          "Your name, and your link to Apple or Google",
          "Where you were when you started, finished or skipped a job",
          "Answers that identify you, such as your signature or licence number",
        ]}
      />
      <Terms
        title="Kept by your employer"
        icon={Archive}
        lines={[
          `Your other answers and photos, under the name “${PURGED_NAME}”`,
          "Your signature or licence on a legal record, until its keeping time ends",
        ]}
      />
      <Text tone="soft">
        If you change your mind before then, sign in and join or start a
        company.
      </Text>
    </>
  );
}
