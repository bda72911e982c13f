/** The app's mark on a 100 by 100 grid: a map pin with a tick in it. */
export const mark = {
  pin: "M50 6C30 6 14 21.5 14 41.5c0 21.5 22.5 42 32.4 50.2a5.6 5.6 0 0 0 7.2 0C63.5 83.5 86 63 86 41.5 86 21.5 70 6 50 6Z",
  tick: "M34 43l11.5 11.5L67 32",
  tickWidth: 10,
};
