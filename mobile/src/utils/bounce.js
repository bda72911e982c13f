import { create } from "zustand";

const BOUNCE_MS = 300;

/** Where the last guarded tap landed, for as long as a glove may bounce there. */
export const useBounceSpot = create(() => ({ spot: null }));

let timer;

export function guardAgainstBounce({ pageX, pageY }) {
  useBounceSpot.setState({ spot: { x: pageX ?? 0, y: pageY ?? 0 } });
  clearTimeout(timer);
  timer = setTimeout(() => useBounceSpot.setState({ spot: null }), BOUNCE_MS);
}
