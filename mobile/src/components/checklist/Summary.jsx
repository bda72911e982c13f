import { concernsOf, underHeadings } from "@rules";
import { useDeferredValue, useEffect, useMemo, useState } from "react";
import { FlatList, View } from "react-native";
import { dayAndTime } from "@/utils/dates";
import { Clock, Flag } from "../icons";
import Row from "../Row";
import RowGroup from "../RowGroup";
import StatusPill from "../StatusPill";
import Text from "../Text";
import onFileIn from "./onFile";
import StepRow from "./StepRow";
import StoredPicture from "./StoredPicture";

const ROWS_IN_A_CARD = 10;
const NO_CARDS = [];
const CLOCK_TICK_MS = 5000;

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

function Flags({ items, onOpen }) {
  return (
    <RowGroup title="Flagged for the office">
      {items.flatMap((item) =>
        concernsOf(item).map(({ kind, words }) => (
          <Row
            guarded
            key={`${kind}/${item.id}`}
            icon={Flag}
            tone="amber"
            title={item.title}
            subtitle={words}
            onPress={() => onOpen(item.id)}
          />
        )),
      )}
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

export default function Summary({ run: { evaluation, actions } }) {
  const { flags, complete } = evaluation;
  // The verdict, the flags and Complete are painted first, and the answers just after.
  const cards = useDeferredValue(
    useMemo(() => cardsOf(evaluation), [evaluation]),
    NO_CARDS,
  );
  const top = (
    <View className="gap-3">
      <Text role="heading" variant="heading">
        {complete ? "Ready to complete" : "Not finished yet"}
      </Text>
      {complete && <CompletionTime />}
      {flags.length > 0 && (
        <Flags items={evaluation.asked} onOpen={actions.open} />
      )}
    </View>
  );
  return (
    <FlatList
      data={cards}
      initialNumToRender={1}
      contentContainerStyle={{ padding: 16, gap: 16 }}
      ListHeaderComponent={top}
      renderItem={({ item: { key, ...card } }) => (
        <AnswerCard key={key} {...card} actions={actions} />
      )}
    />
  );
}
