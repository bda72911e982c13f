import Text from "./Text";
import Touchable from "./Touchable";

export default function TextLink({ title, onPress }) {
  return (
    <Touchable
      role="link"
      label={title}
      onPress={onPress}
      className="items-center justify-center self-center px-4"
    >
      <Text variant="caption" className="text-center underline">
        {title}
      </Text>
    </Touchable>
  );
}
