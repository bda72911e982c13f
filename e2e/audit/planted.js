const ON_WHITE = "background: white;";

/** The first fault to expect, and how a copy of a sound button is spoilt to cause it. */
export const PLANTED = [
  [/^none$/, {}],
  [/^sun, target/, { button: "min-height: 0; height: 55px" }],
  [/^sun, primary/, { button: "min-height: 0; height: 63px" }],
  [/^sun, text/, { text: "font-size: 15px" }],
  [
    /^sun, text/,
    { button: ON_WHITE, text: "font: 17px AtkinsonMedium; color: black" },
  ],
  [/^sun, name/, { label: "" }],
  [/^sun, contrast/, { text: "color: #909090" }],
  [/^sun, contrast/, { button: "opacity: 0.5" }],
  [/^normal, contrast/, { button: ON_WHITE, text: "color: var(--edge)" }],
  [/^sun, clipped.*not fit/, { button: "width: 400px" }],
  [/^sun, clipped.*broken/, { text: "width: 60px" }],
  [/^larger, clipped.*cut short/, { text: "width: 180px; text-wrap: nowrap" }],
  [/^sun, covered/, { button: "margin-top: -20px" }],
];
