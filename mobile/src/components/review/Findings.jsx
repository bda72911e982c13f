import { View } from "react-native";
import { describeConflict, recordPhotos } from "@rules";
import { counted } from "@/utils/counted";
import Button from "../Button";
import { CloudUpload, RefreshCw, SkipForward } from "../icons";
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

function shortfallOf(evaluation, type) {
  const photos = recordPhotos(evaluation, type);
  const received = photos.filter(({ remoteUrl }) => remoteUrl).length;
  const noun = photos.length === 1 ? type : `${type}s`;
  return (
    received < photos.length &&
    `${received} of ${photos.length} ${noun} received`
  );
}

function Arrivals({ evaluation, onRefresh }) {
  const shortfalls = ["photo", "signature"]
    .map((type) => shortfallOf(evaluation, type))
    .filter(Boolean);
  if (shortfalls.length === 0) return null;
  return (
    <Notice
      tone="amber"
      icon={CloudUpload}
      title={shortfalls.join("\n")}
      message="The rest attach when the worker's phone has signal."
    >
      <Button
        title="Check again"
        variant="quiet"
        icon={RefreshCw}
        onPress={onRefresh}
      />
    </Notice>
  );
}

/** What the office should read before the answers. */
export default function Findings({ visit, evaluation, onRefresh }) {
  const { flags, missing } = evaluation;
  const unanswered = visit.status === "completed" ? missing : [];
  return (
    <>
      <ListNotice
        tone="red"
        title="Conflict"
        lines={visit.conflicts.map(describeConflict)}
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
        title={counted(flags.length, "flag")}
        lines={flags.map(({ message }) => message)}
      />
      {visit.status === "skipped" &&
        flags.some(({ kind }) => kind === "changedFact") && (
          <Notice
            tone="amber"
            title="The change was not remembered"
            message="A skipped visit leaves the site's facts as they were. Correct them in Site log."
          />
        )}
      <ListNotice
        tone="amber"
        title="Missing from the record"
        lines={unanswered.map(({ title }) => title)}
      />
      <Arrivals evaluation={evaluation} onRefresh={onRefresh} />
    </>
  );
}
