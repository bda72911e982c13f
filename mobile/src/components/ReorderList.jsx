import { useMemo, useRef, useState } from "react";
import { ScrollView, useWindowDimensions, View } from "react-native";
import ReorderRow from "./reorder/ReorderRow";
import useRowDrag from "./reorder/useRowDrag";

const GAP = 8;
const SPARE_ROWS = 12;

function slotsWith(items, drag) {
  const ids = items.map(({ id }) => id);
  const from = drag ? ids.indexOf(drag.id) : -1;
  if (from >= 0) ids.splice(drag.to, 0, ...ids.splice(from, 1));
  return new Map(ids.map((id, slot) => [id, slot]));
}

/**
 * A scrolling list whose rows move by their grip or by up and down buttons.
 * Rows are all one height, so only those near the screen need to be drawn.
 */
export default function ReorderList({
  items,
  labelOf,
  renderItem,
  onMove,
  isFixed,
  rowHeight = 72,
  header,
  footer,
}) {
  const { height: windowHeight, fontScale } = useWindowDimensions();
  const height = Math.round(rowHeight * Math.max(1, fontScale));
  const pitch = height + GAP;
  const scrollRef = useRef(null);
  const [listTop, setListTop] = useState(0);
  const [topRow, setTopRow] = useState(0);
  const { drag, glides, lift, controls, scrollProps } = useRowDrag({
    items,
    pitch,
    listTop,
    onMove,
    scrollRef,
  });
  const slots = useMemo(() => slotsWith(items, drag), [items, drag]);
  const lastRow = topRow + Math.ceil(windowHeight / pitch);
  const isNear = (slot) =>
    slot >= topRow - SPARE_ROWS && slot <= lastRow + SPARE_ROWS;

  const onScroll = (event) => {
    scrollProps.onScroll(event);
    const row = (event.nativeEvent.contentOffset.y - listTop) / pitch;
    setTopRow(Math.max(0, Math.floor(row)));
  };

  return (
    <ScrollView
      ref={scrollRef}
      {...scrollProps}
      onScroll={onScroll}
      scrollEventThrottle={16}
      keyboardShouldPersistTaps="handled"
      // A browser would scroll after a row that moves, undoing our own scroll.
      className="web:[overflow-anchor:none]"
      contentContainerClassName="gap-4 px-2 py-4"
    >
      {header ? <View className="gap-4 px-2">{header}</View> : null}
      <View
        role="list"
        style={{ height: Math.max(0, items.length * pitch - GAP) }}
        onLayout={({ nativeEvent }) => setListTop(nativeEvent.layout.y)}
      >
        {items.map((item, index) => {
          const held = drag?.id === item.id && drag.held;
          if (!held && !isNear(slots.get(item.id))) return null;
          return (
            <ReorderRow
              key={item.id}
              {...{ height, held, glides, lift, controls }}
              id={item.id}
              label={labelOf(item)}
              top={slots.get(item.id) * pitch}
              fixed={isFixed?.(item)}
              isFirst={index === 0}
              isLast={index === items.length - 1}
            >
              {renderItem(item, index)}
            </ReorderRow>
          );
        })}
      </View>
      {footer ? <View className="gap-4 px-2">{footer}</View> : null}
    </ScrollView>
  );
}
