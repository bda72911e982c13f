import { create } from "zustand";

const BOUNCE_MS = 300;

/** How far from the first touch a bounce may land, in points. */
export const BOUNCE_REACH = 36;

/** Where the last guarded tap landed, for as long as a glove may bounce there. */
export const useBounceSpot = create(() => ({ spot: null }));

let timer;

/**
 * Tells whether a tap counts, and if so guards its spot. A bounce gets this far
 * only when it landed before the shield was drawn.
 */
export function admitTap({ pageX: x = 0, pageY: y = 0 } = {}) {
  const { spot } = useBounceSpot.getState();
  if (spot && Math.hypot(x - spot.x, y - spot.y) < BOUNCE_REACH) return false;
  useBounceSpot.setState({ spot: { x, y } });
  clearTimeout(timer);
  timer = setTimeout(() => useBounceSpot.setState({ spot: null }), BOUNCE_MS);
  return true;
}
