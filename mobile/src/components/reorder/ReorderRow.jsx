import { useMemo } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, {
  useAnimatedStyle,
  withTiming,
} from "react-native-reanimated";
import Icon from "../Icon";
import IconButton from "../IconButton";
import { ArrowDown, ArrowUp, GripVertical } from "../icons";

const glide = { duration: 160 };

function Grip({ id, label, controls }) {
  const pan = useMemo(
    () =>
      Gesture.Pan()
        .runOnJS(true)
        .minDistance(0)
        .onTouchesDown(({ allTouches }) => controls.touchDown(allTouches[0]))
        .onStart(() => controls.pickUp(id))
        .onUpdate(({ translationY }) => controls.pull(translationY))
        .onTouchesUp(({ changedTouches }) => controls.touchUp(changedTouches))
        .onEnd((event, dropped) => controls.release(dropped)),
    [id, controls],
  );
  // A screen reader uses the buttons instead.
  return (
    <GestureDetector gesture={pan}>
      <View
        aria-hidden
        collapsable={false}
        testID={`Drag ${label}`}
        className="w-target items-center justify-center self-stretch"
      >
        <Icon icon={GripVertical} size={28} />
      </View>
    </GestureDetector>
  );
}

export default function ReorderRow({
  id,
  label,
  top,
  height,
  held,
  glides,
  lift,
  fixed,
  isFirst,
  isLast,
  controls,
  children,
}) {
  const place = useAnimatedStyle(() => {
    if (held) return { transform: [{ translateY: lift.get() }] };
    return {
      transform: [{ translateY: glides ? withTiming(top, glide) : top }],
    };
  });
  const frame = { position: "absolute", left: 0, right: 0, height };
  return (
    <Animated.View
      role="listitem"
      style={[frame, { zIndex: held ? 1 : 0 }, place]}
    >
      {fixed ? (
        <View className="flex-1 justify-center px-2">{children}</View>
      ) : (
        <View
          className={`flex-1 select-none flex-row items-center rounded-card border-2 pr-1.5 ${held ? "border-ink bg-quiet" : "border-edge bg-card"}`}
        >
          <Grip {...{ id, label, controls }} />
          <View className="flex-1 justify-center pr-1">{children}</View>
          <View className="flex-row gap-2">
            <IconButton
              icon={ArrowUp}
              label={`Move ${label} up`}
              disabled={isFirst}
              onPress={() => controls.nudge(id, -1)}
            />
            <IconButton
              icon={ArrowDown}
              label={`Move ${label} down`}
              disabled={isLast}
              onPress={() => controls.nudge(id, 1)}
            />
          </View>
        </View>
      )}
    </Animated.View>
  );
}
