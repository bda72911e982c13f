import { View } from "react-native";
import Icon from "./Icon";
import { Check } from "./icons";
import Labelled from "./Labelled";
import Text from "./Text";
import Touchable from "./Touchable";

const layouts = {
  rows: {
    group: "gap-2",
    option: "gap-3 rounded-field px-4 py-2",
    words: "flex-1",
  },
  chips: {
    group: "flex-row flex-wrap gap-2",
    option: "max-w-full justify-center gap-2 rounded-full px-4 py-1",
    words: "shrink",
  },
  split: {
    group: "flex-row gap-2",
    option: "flex-1 justify-center gap-1.5 rounded-full px-2 py-1",
    words: "shrink",
  },
};

function Tick({ chosen, multiple }) {
  return (
    <View
      className={`h-7 w-7 items-center justify-center border-2 ${multiple ? "rounded-md" : "rounded-full"} ${chosen ? "border-onInk bg-onInk" : "border-outline bg-card"}`}
    >
      {chosen && <Icon icon={Check} size={20} />}
    </View>
  );
}

function Option({ option, chosen, multiple, layout, guarded, onPress }) {
  const ink = chosen ? "onInk" : "ink";
  const inRow = layout === "rows";
  const icon = chosen && layout === "chips" ? Check : option.icon;
  return (
    <Touchable
      role={multiple ? "checkbox" : "radio"}
      label={option.label}
      accessibilityHint={option.hint}
      checked={chosen}
      main={inRow}
      guarded={guarded}
      onPress={onPress}
      className={`flex-row items-center border-2 ${layouts[layout].option} ${chosen ? "border-ink bg-ink" : "border-outline bg-card"}`}
    >
      {icon && <Icon icon={icon} tone={ink} />}
      <View className={layouts[layout].words}>
        <Text variant="strong" tone={ink}>
          {option.label}
        </Text>
        {option.hint ? (
          <Text variant="small" tone={chosen ? "onInk" : "soft"}>
            {option.hint}
          </Text>
        ) : null}
      </View>
      {inRow && <Tick chosen={chosen} multiple={multiple} />}
    </Touchable>
  );
}

/** `options` are {value, label, hint, icon}. With `multiple`, `value` is an array. */
export default function Choice({
  options,
  value,
  onChange,
  multiple = false,
  layout = "rows",
  guarded,
  ...labelling
}) {
  const values = multiple ? (value ?? []) : [value];
  const toggled = (picked) =>
    values.includes(picked)
      ? values.filter((each) => each !== picked)
      : [...values, picked];
  return (
    <Labelled {...labelling}>
      <View
        role={multiple ? "group" : "radiogroup"}
        aria-label={labelling.label}
        className={layouts[layout].group}
      >
        {options.map((option) => (
          <Option
            key={String(option.value)}
            {...{ option, multiple, layout, guarded }}
            chosen={values.includes(option.value)}
            onPress={() =>
              onChange(multiple ? toggled(option.value) : option.value)
            }
          />
        ))}
      </View>
    </Labelled>
  );
}
