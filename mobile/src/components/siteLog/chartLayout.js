// Where a series falls on its chart. Time runs left to right, in proportion.

const HEADROOM = 0.15;

const scale =
  ([from, to], [start, end]) =>
  (value) =>
    from === to
      ? (start + end) / 2
      : start + ((value - from) / (to - from)) * (end - start);

const extent = (values) => [Math.min(...values), Math.max(...values)];

/**
 * `points` run newest first, and `plot` is {left, right, top, bottom}. The band
 * is the newest point's range, open on the side that has no end.
 */
export function chartLayout(points, plot) {
  const { min, max } = points[0].range ?? {};
  const ends = [min, max].filter((end) => end != null);
  const [low, high] = extent([...points.map(({ value }) => value), ...ends]);
  const margin = (high - low) * HEADROOM;
  const y = scale([low - margin, high + margin], [plot.bottom, plot.top]);
  const timeOf = ({ completedAt }) => Date.parse(completedAt);
  const x = scale(extent(points.map(timeOf)), [
    plot.left + 12,
    plot.right - 12,
  ]);

  // The range's ends come first, so they keep their labels when space is short.
  const ticks = [];
  for (const value of [...ends, low, high]) {
    if (ticks.every((tick) => Math.abs(tick.y - y(value)) >= 18)) {
      ticks.push({ value, y: y(value) });
    }
  }
  return {
    ticks,
    dots: points.map((point) => ({
      ...point,
      x: x(timeOf(point)),
      y: y(point.value),
    })),
    band: ends.length > 0 && {
      top: max == null ? plot.top : y(max),
      bottom: min == null ? plot.bottom : y(min),
    },
  };
}
