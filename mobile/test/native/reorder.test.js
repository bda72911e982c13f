import { act, renderHook } from "@testing-library/react-native";
import useRowDrag from "@/components/reorder/useRowDrag";

const PITCH = 88;

test("each tap on an arrow scrolls one whole row, however late the scroll events are", async () => {
  const items = Array.from({ length: 21 }, (_, id) => ({ id }));
  const scrollTo = jest.fn();
  const { result } = renderHook(() =>
    useRowDrag({
      items,
      pitch: PITCH,
      listTop: 0,
      scrollRef: { current: { scrollTo } },
      onMove: (from, to) => items.splice(to, 0, ...items.splice(from, 1)),
    }),
  );
  const { scrollProps, controls } = result.current;
  scrollProps.onLayout({ nativeEvent: { layout: { height: 480 } } });
  scrollProps.onContentSizeChange(360, items.length * PITCH);

  for (const taps of [1, 2, 3, 4, 5]) {
    await act(async () => controls.nudge(0, 1));
    expect(items[taps].id).toBe(0);
    expect(scrollTo.mock.lastCall[0].y).toBe(taps * PITCH);
  }
});
