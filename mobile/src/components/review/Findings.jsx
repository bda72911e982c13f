import { View } from "react-native";
import { CONFLICTS, photoTally } from "@rules";
import { CloudUpload, SkipForward } from "../icons";
import Notice from "../Notice";
import Text from "../Text";

function ListNotice({ tone, title, lines }) {
  if (lines.length === 0) return null;
  return (
    <Notice tone={tone} title={title}>
      <View role="list" aria-label={title} className="gap-2">
        {lines.map((line, index) => (
          <Text key={index} role="listitem" tone={tone}>
            {line}
          </Text>
        ))}
      </View>
    </Notice>
  );
}

/** What the office should read before the answers. */
export default function Findings({ visit, evaluation }) {
  const { flags, missing } = evaluation;
  const { received, total } = photoTally(evaluation);
  const unanswered = visit.status === "completed" ? missing : [];
  return (
    <>
      <ListNotice
        tone="red"
        title="Conflict"
        lines={visit.conflicts.map((code) => CONFLICTS[code])}
      />
      {visit.status === "skipped" && (
        <Notice
          tone="amber"
          icon={SkipForward}
          title="Skipped"
          message={visit.skipReason}
        />
      )}
      <ListNotice
        tone="amber"
        title={flags.length === 1 ? "1 flag" : `${flags.length} flags`}
        lines={flags.map(({ message }) => message)}
      />
      <ListNotice
        tone="amber"
        title="Missing from the record"
        lines={unanswered.map(({ title }) => title)}
      />
      {received < total && (
        <Notice
          tone="amber"
          icon={CloudUpload}
          title={`${received} of ${total} ${total === 1 ? "photo" : "photos"} received`}
          message="The rest attach when the worker's phone has signal."
        />
      )}
    </>
  );
}
