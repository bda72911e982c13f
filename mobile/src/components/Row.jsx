import { View } from "react-native";
import Badge from "./Badge";
import Icon from "./Icon";
import { ChevronRight } from "./icons";
import Text from "./Text";
import Touchable from "./Touchable";

/**
 * `children` go under the subtitle and `trailing` at the end, both inside the tap target.
 * `actions` are buttons of their own, so they sit outside it.
 */
export default function Row({
  icon,
  badge,
  tone,
  title,
  subtitle,
  trailing,
  actions,
  onPress,
  children,
  ...props
}) {
  const Body = onPress ? Touchable : View;
  const touch = onPress && { onPress, main: true };
  const leadsOn = onPress && trailing === undefined && !actions;
  return (
    <View className="flex-row items-center">
      <Body
        className="min-h-main flex-1 flex-row items-center gap-3 px-4 py-3"
        {...touch}
        {...props}
      >
        {(icon || badge != null) && (
          <Badge icon={icon} text={badge} tone={tone} />
        )}
        <View className="flex-1">
          <Text variant="strong">{title}</Text>
          {subtitle ? (
            <Text variant="small" tone="soft">
              {subtitle}
            </Text>
          ) : null}
          {children ? <View className="mt-1.5 gap-1.5">{children}</View> : null}
        </View>
        {trailing ? <View>{trailing}</View> : null}
        {leadsOn && <Icon icon={ChevronRight} tone="soft" />}
      </Body>
      {actions ? (
        <View className="flex-row gap-2 py-2 pr-2">{actions}</View>
      ) : null}
    </View>
  );
}
