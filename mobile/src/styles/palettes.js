// Each name is also a Tailwind colour: bg-card, text-soft, border-edge.

const sun = {
  page: "#f2f2f2",
  card: "#ffffff",
  ink: "#000000",
  soft: "#42424d",
  onInk: "#ffffff",
  outline: "#181818",
  edge: "#181818",
  divider: "#c4c7cc",
  quiet: "#e7e7e7",
  disabled: "#d9d9d9",
  onDisabled: "#3d3d46",
  bar: "#181818",
  barRaised: "#36363c",
  onBar: "#ffffff",
  onBarSoft: "#c4c7cc",
  amber: "#6b3500",
  amberGround: "#ffe08a",
  red: "#8f1414",
  redGround: "#fee2e2",
  green: "#14532d",
  greenGround: "#dcfce7",
  scrim: "#000000a6",
};

const normal = {
  ...sun,
  ink: "#181818",
  soft: "#5c5f6a",
  outline: "#80858f",
  edge: "#e7e7e7",
  divider: "#e7e7e7",
  disabled: "#e0e0e0",
  onDisabled: "#5c5f6a",
  onBar: "#f2f2f2",
  onBarSoft: "#9ca3af",
  amber: "#92400e",
  amberGround: "#fef3c7",
  red: "#b91c1c",
  green: "#166534",
};

export const palettes = { sun, normal };
