import Svg, { Circle, G, Path } from "react-native-svg";
import { mark } from "@/assets/mark";
import { usePalette } from "@/styles/Theme";

// The streets run far past the view box, so that they fill a picture of any shape.
const streets = [
  ...[-126, -34, 58, 150, 242, 334].map((y) => `M-300 ${y}H660`),
  ...[-46, 52, 150, 262, 340, 438].map((x) => `M${x}-300V500`),
].join("");
const driven = "M-300 150H132q18 0 18-18V104";
const ahead = "M150 104V76q0-18 18-18h20q18 0 18 18v56q0 18 18 18h38";
const stops = [
  [52, 150],
  [150, 104],
];

function Tick({ colour, width }) {
  return (
    <Path
      d={mark.tick}
      fill="none"
      stroke={colour}
      strokeWidth={width}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}

/** The welcome picture: a day's route, two stops done and the app's pin on the next. */
export default function RouteArt() {
  const palette = usePalette();
  const line = {
    fill: "none",
    stroke: palette.onBar,
    strokeWidth: 5,
    strokeLinecap: "round",
  };
  return (
    <Svg aria-hidden width="100%" height="100%" viewBox="0 20 360 160">
      <Path d={streets} stroke={palette.barRaised} strokeWidth={1.5} />
      <Path d={driven} {...line} />
      <Path d={ahead} {...line} strokeDasharray="0.1 12" />
      {stops.map(([x, y]) => (
        <G key={x} transform={`translate(${x - 20} ${y - 17}) scale(0.4)`}>
          <Circle
            cx={50}
            cy={43}
            r={46}
            fill={palette.onBar}
            stroke={palette.bar}
            strokeWidth={10}
          />
          <Tick colour={palette.bar} width={9} />
        </G>
      ))}
      <G transform="translate(212 46)">
        <Path d={mark.pin} fill={palette.amberGround} />
        <Tick colour={palette.bar} width={mark.tickWidth} />
      </G>
      <Circle cx={262} cy={150} r={7} fill={palette.amberGround} />
    </Svg>
  );
}
