import { memo } from "react";
import { View } from "react-native";
import Text from "../Text";
import Touchable from "../Touchable";

// Three rows, so that the picks and the pad both fit a small phone.
const ROWS = [
  ["1", "2", "3", "-"],
  ["4", "5", "6", "."],
  ["7", "8", "9", "0"],
];
const NAMES = { "-": "Minus", ".": "Decimal point" };

function NumberPad({ onKey, tall = false }) {
  return (
    <View role="group" aria-label="Number pad" className="gap-2">
      {ROWS.map((keys) => (
        <View key={keys[0]} className="flex-row gap-2">
          {keys.map((key) => (
            <Touchable
              key={key}
              main={tall}
              label={NAMES[key] ?? key}
              className="flex-1 items-center justify-center rounded-field border-2 border-edge bg-quiet"
              onPress={() => onKey(key)}
            >
              <Text variant="title" role="none" maxFontSizeMultiplier={1.3}>
                {key === "-" ? "−" : key}
              </Text>
            </Touchable>
          ))}
        </View>
      ))}
    </View>
  );
}

export default memo(NumberPad);
