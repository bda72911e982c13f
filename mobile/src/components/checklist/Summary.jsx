import { slotId, underHeadings } from "@rules";
import { useEffect, useState } from "react";
import { FlatList, View } from "react-native";
import { dayAndTime } from "@/utils/dates";
import Button from "../Button";
import { Check, Clock, Flag } from "../icons";
import Notice from "../Notice";
import Row from "../Row";
import RowGroup from "../RowGroup";
import Screen from "../Screen";
import StatusPill from "../StatusPill";
import Text from "../Text";
import onFileIn from "./onFile";
import StepRow from "./StepRow";
import StoredPicture from "./StoredPicture";

const NAMED_MISSING = 2;
const ROWS_IN_A_CARD = 10;
const CLOCK_TICK_MS = 5000;

function missingWords(missing) {
  const named = missing
    .slice(0, NAMED_MISSING)
    .map(({ title }) => title.replace(/\?$/, ""));
  const more = missing.length - named.length;
  return `Still to do: ${named.join(", ")}${more > 0 ? ` and ${more} more` : ""}`;
}

function CompletionTime() {
  const [now, setNow] = useState(() => new Date());
  useEffect(() => {
    const timer = setInterval(() => setNow(new Date()), CLOCK_TICK_MS);
    return () => clearInterval(timer);
  }, []);
  return (
    <StatusPill
      icon={Clock}
      text={`Completion time: ${dayAndTime(now.toISOString())}`}
    />
  );
}

/** Long groups are cut into cards, so that the list can draw the first alone. */
const inCards = ({ id, title, items, underPart }) =>
  Array.from(
    { length: Math.ceil(items.length / ROWS_IN_A_CARD) },
    (_, card) => ({
      key: `${id}/${card}`,
      underPart,
      title: card === 0 ? title : null,
      items: items.slice(card * ROWS_IN_A_CARD, (card + 1) * ROWS_IN_A_CARD),
    }),
  );

const cardsOf = (evaluation) =>
  [
    { id: "missing", title: "Still to do", items: evaluation.missing },
    ...underHeadings(
      evaluation.asked.filter((item) => item.done || !item.step.required),
    ).map((group) => ({
      ...group,
      title: group.title || "Answers",
      underPart: true,
    })),
    { id: "onFile", title: "On file", items: onFileIn(evaluation) },
  ].flatMap(inCards);

function Flags({ flags, onOpen }) {
  return (
    <RowGroup title="Flagged for the office">
      {flags.map(({ kind, stepId, partId, message }) => (
        <Row
          guarded
          key={`${kind}/${stepId}/${partId}`}
          icon={Flag}
          tone="amber"
          title={message}
          onPress={() => onOpen(slotId(stepId, partId))}
        />
      ))}
    </RowGroup>
  );
}

function AnswerCard({ title, items, underPart, actions }) {
  return (
    <RowGroup title={title}>
      {items.map((item) => (
        <StepRow key={item.id} {...{ item, underPart }} onOpen={actions.open}>
          {item.photos.length > 0 && (
            <View className="flex-row flex-wrap gap-1.5">
              {item.photos.map((photo) => (
                <StoredPicture
                  key={photo.id}
                  photo={photo}
                  photoUri={actions.photoUri}
                  whole={item.step.type === "signature"}
                  className={`h-14 rounded-lg ${item.step.type === "signature" ? "w-28" : "w-14 bg-quiet"}`}
                />
              ))}
            </View>
          )}
        </StepRow>
      ))}
    </RowGroup>
  );
}

export default function Summary({ run, header, title, onComplete }) {
  const { evaluation, actions } = run;
  const { flags, missing, complete } = evaluation;
  const [outcome, setOutcome] = useState(null);

  async function confirm() {
    setOutcome("saving");
    try {
      await onComplete();
    } catch {
      setOutcome("failed");
    }
  }

  const footer = (
    <>
      {outcome === "failed" && (
        <Notice
          tone="red"
          title="Not completed"
          message="Your answers are safe. The phone may be full. Try again."
        />
      )}
      {!complete && (
        <Text variant="caption" tone="red" numberOfLines={2}>
          {missingWords(missing)}
        </Text>
      )}
      <View className="flex-row gap-2">
        <Button
          tall
          guarded
          title="Back"
          variant="quiet"
          className="flex-1"
          disabled={run.stepsBefore === 0}
          onPress={actions.back}
        />
        <Button
          guarded
          title="Complete"
          icon={Check}
          className="flex-[2]"
          disabled={!complete}
          accessibilityHint={complete ? undefined : missingWords(missing)}
          busy={outcome === "saving"}
          onPress={confirm}
        />
      </View>
    </>
  );
  const top = (
    <View className="gap-3">
      <Text role="heading" variant="heading">
        {title}
      </Text>
      {complete && <CompletionTime />}
      {flags.length > 0 && <Flags flags={flags} onOpen={actions.open} />}
    </View>
  );
  return (
    <Screen {...header} scroll={false} footer={footer}>
      <FlatList
        data={cardsOf(evaluation)}
        initialNumToRender={1}
        contentContainerStyle={{ padding: 16, gap: 16 }}
        ListHeaderComponent={top}
        renderItem={({ item: { key, ...card } }) => (
          <AnswerCard key={key} {...card} actions={actions} />
        )}
      />
    </Screen>
  );
}
