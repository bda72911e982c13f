import { conditionWords, outlineOf } from "@rules";
import { memo, useDeferredValue, useMemo } from "react";
import { View } from "react-native";
import OutlineRow from "./OutlineRow";

const FIRST_SCREENFUL = 12;

/**
 * A recycling list loses its place while a step's screen covers it. So every row
 * is drawn: a screenful at once, the rest when there is time, and after that
 * only a row that changes.
 */
function Outline({ rows, problems, onOpen, onAddTo }) {
  const lines = useMemo(() => outlineOf({ rows }), [rows]);
  const count = useDeferredValue(Infinity, FIRST_SCREENFUL);
  return (
    <View className="gap-2">
      {lines.slice(0, count).map(({ row, number }) => (
        <OutlineRow
          key={row.id}
          {...{ row, number, onOpen, onAddTo }}
          condition={row.when ? conditionWords(row.when, { rows }) : undefined}
          fault={problems.find(({ rowId }) => rowId === row.id)?.reason}
        />
      ))}
    </View>
  );
}

export default memo(Outline);
