import { View } from "react-native";
import Row from "./Row";
import Text from "./Text";

function Track({ on }) {
  return (
    <View
      aria-hidden
      className={`h-10 w-20 items-center rounded-full border-2 px-1 ${on ? "flex-row-reverse border-ink bg-ink" : "flex-row border-outline bg-quiet"}`}
    >
      <View className={`h-7 w-7 rounded-full ${on ? "bg-onInk" : "bg-soft"}`} />
      <Text
        variant="label"
        tone={on ? "onInk" : "ink"}
        maxFontSizeMultiplier={1.3}
        className="flex-1 text-center"
      >
        {on ? "On" : "Off"}
      </Text>
    </View>
  );
}

/** A row that is a switch from edge to edge: the platform's own is too small for a glove. */
export default function Toggle({ title, value, onChange, ...props }) {
  return (
    <Row
      role="switch"
      title={title}
      label={title}
      checked={Boolean(value)}
      onPress={() => onChange(!value)}
      trailing={<Track on={value} />}
      {...props}
    />
  );
}
