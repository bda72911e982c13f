import { View } from "react-native";
import Badge from "./Badge";
import Text from "./Text";

/** `message` says what to do next; `children` are the buttons that do it. */
export default function EmptyState({
  icon,
  tone = "dark",
  title,
  message,
  children,
}) {
  return (
    <View className="grow items-center justify-center gap-2 px-4 py-8">
      {icon && <Badge large icon={icon} tone={tone} />}
      <Text role="heading" variant="heading" className="mt-3 text-center">
        {title}
      </Text>
      {message ? (
        <Text tone="soft" className="text-center">
          {message}
        </Text>
      ) : null}
      {children ? (
        <View className="mt-4 gap-2 self-stretch">{children}</View>
      ) : null}
    </View>
  );
}
