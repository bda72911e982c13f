import { View } from "react-native";
import { CONFLICTS, finishedAtOf, workerName } from "@rules";
import { counted } from "@/utils/counted";
import { timeOfDay, relativeDay } from "@/utils/dates";
import EmptyState from "../EmptyState";
import GroupHeading from "../GroupHeading";
import List from "../List";
import Row from "../Row";
import RowGroup from "../RowGroup";
import StatusPill from "../StatusPill";
import Text from "../Text";
import Pending from "./Pending";
import { visitStatus } from "./visitStatus";

const REASONS_SHOWN = 2;

const reasonsOf = ({ conflicts, skipReason, flags }) =>
  [
    ...conflicts.map((code) => CONFLICTS[code]),
    skipReason,
    ...flags.map(({ message }) => message),
  ].filter(Boolean);

function pillOf(visit) {
  const { conflicts, flags, reviewedAt, status } = visit;
  if (reviewedAt) return { tone: "green", text: "Reviewed" };
  if (conflicts.length > 0) return { tone: "red", text: "Conflict" };
  if (flags.length === 0) return visitStatus(visit);
  const text = counted(flags.length, "flag");
  return {
    tone: "amber",
    text: status === "skipped" ? `Skipped, ${text}` : text,
  };
}

function VisitRow({
  visit,
  customer,
  site,
  worker,
  templateName,
  withReasons,
  onPress,
}) {
  const at = finishedAtOf(visit) ?? visit.startedAt;
  const reasons = withReasons ? reasonsOf(visit) : [];
  return (
    <RowGroup className="pb-2">
      <Row
        title={customer?.name}
        subtitle={`${site?.address}\n${templateName} · ${workerName(worker)}`}
        onPress={onPress}
      >
        <View className="flex-row flex-wrap items-center gap-2">
          <StatusPill {...pillOf(visit)} />
          {at ? (
            <Text variant="small" tone="soft">
              {timeOfDay(at)}
            </Text>
          ) : null}
        </View>
        {reasons.slice(0, REASONS_SHOWN).map((reason, index) => (
          <Text key={index} numberOfLines={3}>
            {reason}
          </Text>
        ))}
        {reasons.length > REASONS_SHOWN && (
          <Text variant="small" tone="soft">
            and {reasons.length - REASONS_SHOWN} more
          </Text>
        )}
      </Row>
    </RowGroup>
  );
}

/** `rows` are {visit, customer, site, worker} in order of their days, or undefined while they load. */
export default function VisitList({
  rows,
  withReasons,
  error,
  showMore,
  empty,
  footnote,
  onOpen,
}) {
  if (!rows) return <Pending error={error} />;
  const foot = footnote && (
    <Text variant="small" tone="soft" className="p-4 text-center">
      {footnote}
    </Text>
  );
  if (rows.length === 0) {
    return (
      <>
        <EmptyState {...empty} />
        {foot}
      </>
    );
  }
  const renderRow = ({ item, index }) => (
    <View>
      {rows[index - 1]?.visit.date !== item.visit.date && (
        <GroupHeading
          title={relativeDay(item.visit.date)}
          className="mb-2 mt-2"
        />
      )}
      <VisitRow
        {...item}
        withReasons={withReasons}
        onPress={() => onOpen(item.visit)}
      />
    </View>
  );
  return (
    <List
      data={rows}
      keyExtractor={({ visit }) => visit.id}
      renderItem={renderRow}
      onEndReached={showMore}
      contentContainerStyle={{ paddingHorizontal: 16, paddingVertical: 8 }}
      ListFooterComponent={foot}
    />
  );
}
