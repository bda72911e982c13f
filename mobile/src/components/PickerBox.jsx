import Icon from "./Icon";
import { fieldBox } from "./Labelled";
import Text from "./Text";
import Touchable from "./Touchable";

/** The closed state of a field whose value is picked, not typed. */
export default function PickerBox({
  label,
  text,
  placeholder,
  icon,
  error,
  onPress,
}) {
  return (
    <Touchable
      label={`${label}: ${text ?? placeholder}`}
      onPress={onPress}
      className={`flex-row items-center gap-2 py-2 ${fieldBox(error)}`}
    >
      <Text tone={text ? "ink" : "soft"} className="flex-1">
        {text ?? placeholder}
      </Text>
      <Icon icon={icon} />
    </Touchable>
  );
}
