import { useEffect, useLayoutEffect, useMemo, useRef, useState } from "react";
import { useSharedValue } from "react-native-reanimated";

const EDGE = 48;
const FASTEST_SCROLL = 24;
const LEAST_PULL = 8;

const clamp = (value, min, max) => Math.max(min, Math.min(value, max));

/** Points to scroll in one frame, more as the row is pushed further past an edge. */
function scrollSpeed({ screenTop, pull }, pitch, viewHeight) {
  const top = screenTop + pull;
  const above = pull < -LEAST_PULL ? Math.max(0, EDGE - top) : 0;
  const below =
    pull > LEAST_PULL ? Math.max(0, top + pitch + EDGE - viewHeight) : 0;
  return clamp((below - above) / 4, -FASTEST_SCROLL, FASTEST_SCROLL);
}

function createControls({ latest, view, lift, setDrag, setGlides }) {
  let held = null;
  let finger = null;
  const indexOf = (id) => latest.current.items.findIndex((it) => it.id === id);

  function scrollBy(distance) {
    const furthest = Math.max(0, view.contentHeight - view.height);
    const y = clamp(view.offset + distance, 0, furthest);
    latest.current.scrollRef.current?.scrollTo({ y, animated: false });
    view.offset = y;
  }

  function follow() {
    const { items, pitch } = latest.current;
    const speed = scrollSpeed(held, pitch, view.height);
    if (speed !== 0) scrollBy(speed);
    const travelled = held.pull + view.offset - held.startOffset;
    const top = clamp(held.startTop + travelled, 0, (items.length - 1) * pitch);
    lift.set(top);
    const to = Math.round(top / pitch);
    if (to !== held.to) setDrag({ id: held.id, to, held: true });
    held.to = to;
  }

  function followEachFrame() {
    follow();
    held.frame = requestAnimationFrame(followEachFrame);
  }

  /** The row keeps its new place on screen while a slow `onMove` saves it. */
  async function move(id, to) {
    const from = indexOf(id);
    const landing = { id, to, held: false };
    setDrag(landing);
    try {
      if (from >= 0 && from !== to) await latest.current.onMove(from, to);
    } finally {
      setDrag((drag) => (drag === landing ? null : drag));
    }
  }

  return {
    touchDown(touch) {
      finger = touch;
    },
    /** A browser's pan leaves out each move that crosses the grip's edge, so a flick would fall short. */
    touchUp(touches) {
      const lifted = touches.find(({ id }) => id === finger?.id);
      if (held && lifted) held.pull = lifted.absoluteY - finger.absoluteY;
    },
    pickUp(id) {
      const startTop = indexOf(id) * latest.current.pitch;
      const screenTop = view.listTop + startTop - view.offset;
      held = { id, startTop, screenTop, startOffset: view.offset, pull: 0 };
      setGlides(true);
      followEachFrame();
    },
    pull(distance) {
      if (!held) return;
      held.pull = distance;
    },
    release(dropped) {
      if (!held) return;
      cancelAnimationFrame(held.frame);
      follow();
      const { id, to } = held;
      held = null;
      if (dropped) move(id, to);
      else setDrag(null);
    },
    /**
     * The list scrolls along, so that the button stays under the thumb. Nothing
     * glides, as the next tap would land part-way.
     */
    nudge(id, places) {
      setGlides(false);
      scrollBy(places * latest.current.pitch);
      move(id, indexOf(id) + places);
    },
  };
}

/** `drag` is {id, to, held} while a row is on the move, and `lift` is the held row's top. */
export default function useRowDrag({ listTop, ...list }) {
  const [drag, setDrag] = useState(null);
  const [glides, setGlides] = useState(false);
  const lift = useSharedValue(0);
  const latest = useRef(list);
  const view = useRef({ offset: 0, height: 0, contentHeight: 0 }).current;
  useLayoutEffect(() => {
    latest.current = list;
    view.listTop = listTop;
  });
  const controls = useMemo(
    () => createControls({ latest, view, lift, setDrag, setGlides }),
    [view, lift],
  );
  useEffect(() => () => controls.release(false), [controls]);

  const scrollProps = {
    scrollEnabled: !drag?.held,
    onScroll({ nativeEvent }) {
      // During a drag the offset is ours, and these events only echo it late.
      if (!drag?.held) view.offset = nativeEvent.contentOffset.y;
    },
    onLayout({ nativeEvent }) {
      view.height = nativeEvent.layout.height;
    },
    onContentSizeChange(width, height) {
      view.contentHeight = height;
    },
  };
  return { drag, glides, lift, controls, scrollProps };
}
