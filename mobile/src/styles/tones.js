/** How a state is drawn: classes for its ground and border, and the palette name of its ink. */
export const tones = {
  neutral: { ground: "bg-quiet", border: "border-quiet", ink: "ink" },
  dark: { ground: "bg-ink", border: "border-ink", ink: "onInk" },
  green: { ground: "bg-greenGround", border: "border-green", ink: "green" },
  amber: { ground: "bg-amberGround", border: "border-amber", ink: "amber" },
  red: { ground: "bg-redGround", border: "border-red", ink: "red" },
  disabled: {
    ground: "bg-disabled",
    border: "border-disabled",
    ink: "onDisabled",
  },
};

/** A quiet button's ground is lost in the sun, so it has a card's edge. */
export const buttonTones = {
  main: tones.dark,
  quiet: { ...tones.neutral, border: "border-edge" },
  danger: tones.red,
};
