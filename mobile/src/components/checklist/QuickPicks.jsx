import { formatNumber, isOutside } from "@rules";
import { memo } from "react";
import { View } from "react-native";
import Text from "../Text";
import Touchable from "../Touchable";

const IN_A_ROW = 4;

function coloursFor(chosen, outside) {
  if (chosen) return { ground: "border-ink bg-ink", ink: "onInk" };
  if (outside) {
    return { ground: "border-dashed border-amber bg-card", ink: "amber" };
  }
  return { ground: "border-green bg-greenGround", ink: "green" };
}

const Pick = memo(function Pick({ pick, chosen, outside, variant, onPick }) {
  const { ground, ink } = coloursFor(chosen, outside);
  return (
    <Touchable
      guarded
      role="radio"
      checked={chosen}
      label={formatNumber(pick)}
      accessibilityHint={outside ? "Out of range" : undefined}
      className={`flex-1 items-center justify-center rounded-full border-2 ${ground}`}
      onPress={() => onPick(pick)}
    >
      <Text variant={variant} tone={ink} maxFontSizeMultiplier={1.15}>
        {formatNumber(pick)}
      </Text>
    </Touchable>
  );
});

/** A reading's usual values. They are round and coloured, so as not to be taken for the pad's digits. */
export default function QuickPicks({ picks, range, value, onPick }) {
  const rows = [picks.slice(0, IN_A_ROW), picks.slice(IN_A_ROW)];
  const areShort = picks.every((pick) => formatNumber(pick).length <= 4);
  const variant = areShort ? "heading" : "strong";
  return (
    <View role="radiogroup" aria-label="Usual values" className="gap-2">
      {rows.map(
        (row, index) =>
          row.length > 0 && (
            <View key={index} className="flex-row gap-2">
              {row.map((pick, column) => (
                <Pick
                  key={column}
                  {...{ pick, variant, onPick }}
                  chosen={pick === value}
                  outside={Boolean(range) && isOutside(pick, range)}
                />
              ))}
            </View>
          ),
      )}
    </View>
  );
}
