import { View } from "react-native";
import { tones } from "@/styles/tones";
import Icon from "../Icon";
import IconButton from "../IconButton";
import { Delete, TriangleAlert } from "../icons";
import Labelled from "../Labelled";
import Text from "../Text";

const LARGE_UP_TO = 3;

function variantFor(text) {
  if (text.length <= LARGE_UP_TO) return "display";
  return text.length <= 6 ? "title" : "heading";
}

/** The number being entered, with `caption` over `detail` beside it. `warning` replaces the caption, in amber. */
export default function NumberDisplay({
  label,
  text,
  caption,
  detail,
  warning,
  error,
  onDelete,
}) {
  const ink = warning ? tones.amber.ink : "ink";
  const colours = warning
    ? `${tones.amber.ground} ${tones.amber.border}`
    : "border-outline bg-card";
  const fixed = { maxFontSizeMultiplier: 1.15 };
  return (
    <Labelled error={error}>
      <View className="flex-row items-center gap-2">
        <View
          role="group"
          aria-label={label}
          aria-live="polite"
          className={`min-h-[60px] flex-1 flex-row items-center gap-1 rounded-field border-2 px-3 ${colours}`}
        >
          <View className="grow flex-row items-center">
            <Text
              variant={variantFor(text)}
              role="none"
              tone={ink}
              maxFontSizeMultiplier={1}
            >
              {text.replace("-", "−")}
            </Text>
            {onDelete && <View className="ml-0.5 h-9 w-0.5 bg-ink" />}
          </View>
          <View className="shrink items-end">
            <View className="flex-row items-center gap-1">
              {warning && <Icon icon={TriangleAlert} tone={ink} size={18} />}
              {(warning || caption) && (
                <Text
                  variant={warning ? "caption" : "small"}
                  tone={warning ? ink : "soft"}
                  {...fixed}
                >
                  {warning || caption}
                </Text>
              )}
            </View>
            {detail ? (
              <Text
                variant="caption"
                tone={ink}
                className="text-right"
                {...fixed}
              >
                {detail}
              </Text>
            ) : null}
          </View>
        </View>
        {onDelete && (
          <IconButton icon={Delete} label="Delete digit" onPress={onDelete} />
        )}
      </View>
    </Labelled>
  );
}
