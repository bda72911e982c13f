import { conditionWords, outlineOf } from "@rules";
import { FlashList } from "@shopify/flash-list";
import { useMemo } from "react";
import OutlineRow from "./OutlineRow";

const PADDING = { padding: 16 };
const FROM_THE_TOP = { disabled: true };

export default function Outline({
  rows,
  problems,
  header,
  footer,
  listRef,
  onOpen,
  onAddTo,
}) {
  const lines = useMemo(
    () =>
      outlineOf({ rows }).map(({ row, number }) => ({
        row,
        number,
        condition: row.when ? conditionWords(row.when, { rows }) : undefined,
        fault: problems.find(({ rowId }) => rowId === row.id)?.reason,
      })),
    [rows, problems],
  );
  return (
    <FlashList
      ref={listRef}
      data={lines}
      keyExtractor={({ row }) => row.id}
      getItemType={({ row, number }) => (number ? "step" : row.type)}
      renderItem={({ item }) => (
        <OutlineRow {...item} {...{ onOpen, onAddTo }} />
      )}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      contentContainerStyle={PADDING}
      maintainVisibleContentPosition={FROM_THE_TOP}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
    />
  );
}
