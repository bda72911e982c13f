import { useEffect } from "react";
import { ScrollView, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import IconButton from "./IconButton";
import { X } from "./icons";
import Overlay from "./Overlay";
import Text from "./Text";

const DRAG_TO_CLOSE = 96;
const settle = { duration: 160 };

function useSlide(onClose) {
  const drop = useSharedValue(DRAG_TO_CLOSE);
  useEffect(() => {
    drop.set(withTiming(0, settle));
  }, [drop]);
  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(12)
    .onUpdate(({ translationY }) => drop.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      drop.set(withTiming(0, settle));
      if (translationY > DRAG_TO_CLOSE) onClose();
    });
  const slide = useAnimatedStyle(() => ({
    transform: [{ translateY: drop.get() }],
  }));
  return { drag, slide };
}

function Panel({ title, onClose, tall, pinned, footer, children }) {
  const insets = useSafeAreaInsets();
  const { drag, slide } = useSlide(onClose);
  const frame = {
    flexShrink: 1,
    flexGrow: tall ? 1 : 0,
    marginTop: insets.top + 24,
  };
  return (
    <Animated.View style={[frame, slide]}>
      <View
        className="shrink grow rounded-t-sheet bg-card"
        style={{ paddingBottom: insets.bottom }}
      >
        <GestureDetector gesture={drag}>
          <View collapsable={false} className="px-4 pb-2 pt-2">
            <View className="h-1.5 w-12 self-center rounded-full bg-divider" />
            <View className="flex-row items-center gap-2">
              <Text role="heading" variant="heading" className="flex-1">
                {title}
              </Text>
              <IconButton icon={X} label="Close" onPress={onClose} />
            </View>
          </View>
        </GestureDetector>
        {pinned ? <View className="px-4 pb-2">{pinned}</View> : null}
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerClassName="gap-4 px-4 pb-4 pt-1"
        >
          {children}
        </ScrollView>
        {footer ? (
          <View className="gap-2 border-t border-divider px-4 py-3">
            {footer}
          </View>
        ) : null}
      </View>
    </Animated.View>
  );
}

/** `pinned` stays above the scrolling body and `footer` below it. `tall` fills the screen. */
export default function Sheet({ visible, ...props }) {
  if (!visible) return null;
  return (
    <Overlay
      label={props.title}
      onClose={props.onClose}
      className="justify-end"
    >
      <Panel {...props} />
    </Overlay>
  );
}
