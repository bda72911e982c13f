import { useState } from "react";
import { View } from "react-native";
import Svg, { Circle, Line, Polygon, Polyline, Rect } from "react-native-svg";
import { formatAmount, formatNumber, formatRange } from "@rules";
import { usePalette } from "@/styles/Theme";
import { shortDay } from "@/utils/dates";
import Card from "../Card";
import StatusPill from "../StatusPill";
import Text from "../Text";
import { chartLayout } from "./chartLayout";

const HEIGHT = 150;
const AXIS_WIDTH = 52;
const MOST_WITH_DOTS = 30;

const triangle = ({ x, y }) =>
  `${x},${y - 8} ${x + 8},${y + 6} ${x - 8},${y + 6}`;

function Plot({ points, width }) {
  const palette = usePalette();
  const plot = { left: AXIS_WIDTH, right: width, top: 0, bottom: HEIGHT };
  const { dots, band, ticks } = chartLayout(points, plot);
  const across = { x1: plot.left, x2: plot.right };
  return (
    <>
      <Svg width={width} height={HEIGHT}>
        {band && (
          <Rect
            x={plot.left}
            y={band.top}
            width={plot.right - plot.left}
            height={band.bottom - band.top}
            fill={palette.greenGround}
          />
        )}
        {ticks.map(({ value, y }) => (
          <Line
            key={value}
            {...across}
            y1={y}
            y2={y}
            stroke={palette.divider}
          />
        ))}
        <Polyline
          points={dots.map(({ x, y }) => `${x},${y}`).join(" ")}
          fill="none"
          stroke={palette.ink}
          strokeWidth={2.5}
          strokeLinejoin="round"
        />
        {dots.map((dot) =>
          dot.outOfRange ? (
            <Polygon
              key={dot.visitId}
              points={triangle(dot)}
              fill={palette.amberGround}
              stroke={palette.amber}
              strokeWidth={2}
            />
          ) : (
            dots.length <= MOST_WITH_DOTS && (
              <Circle
                key={dot.visitId}
                cx={dot.x}
                cy={dot.y}
                r={4.5}
                fill={palette.ink}
              />
            )
          ),
        )}
      </Svg>
      {ticks.map(({ value, y }) => (
        <Text
          key={value}
          variant="label"
          tone="soft"
          numberOfLines={1}
          maxFontSizeMultiplier={1}
          className="absolute text-right"
          style={{ top: y - 9, width: AXIS_WIDTH - 6 }}
        >
          {formatNumber(value)}
        </Text>
      ))}
    </>
  );
}

/** The newest value, and its trend. A value that looks wrong would flatten the rest, so it is left to the table. */
export default function ReadingChart({ series }) {
  const [width, setWidth] = useState(0);
  const [latest] = series.points;
  const points = series.points.filter(({ implausible }) => !implausible);
  const range = formatRange(latest.range, series.unit);
  return (
    <Card>
      <View>
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Text variant="title">{formatAmount(latest.value, series.unit)}</Text>
          {latest.outOfRange && <StatusPill tone="amber" text="Out of range" />}
        </View>
        <Text variant="small" tone="soft">
          {[shortDay(latest.date), range && `Range: ${range}`]
            .filter(Boolean)
            .join(" · ")}
        </Text>
      </View>
      {points.length > 1 && (
        <View
          role="img"
          aria-label={`Chart of ${points.length} readings of ${series.title}`}
        >
          <View
            style={{ height: HEIGHT }}
            onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
          >
            {width > 0 && <Plot points={points} width={width} />}
          </View>
          <View
            className="flex-row justify-between"
            style={{ marginLeft: AXIS_WIDTH }}
          >
            {[points.at(-1), points[0]].map(({ visitId, date }) => (
              <Text key={visitId} variant="label" tone="soft">
                {shortDay(date)}
              </Text>
            ))}
          </View>
        </View>
      )}
    </Card>
  );
}
