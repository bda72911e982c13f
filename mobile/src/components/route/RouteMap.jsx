import { useState } from "react";
import { View } from "react-native";
import { sizes } from "@/styles/metrics";
import { groupPins, sketchOf, streetPoints, viewOf } from "@/utils/mapView";
import Card from "../Card";
import Text from "../Text";
import Sketch from "./Sketch";
import StreetMap from "./StreetMap";

const HEIGHT = 232;
const MARGIN = 38;

/**
 * Every stop has a pin. With a `styleUrl`, Mapbox's streets replace the sketch
 * once they have loaded. `onPress` gets the stops that share the tapped pin.
 */
export default function RouteMap({ stops, styleUrl, online, onPress }) {
  const [width, setWidth] = useState(0);
  const [streets, setStreets] = useState({ state: "loading", online });
  if (streets.online !== online) {
    const state = streets.state === "shown" ? "shown" : "loading";
    setStreets({ state, online });
  }
  // Once the streets show, a missing tile at their edge is no reason to hide them.
  const settle = (state) => () =>
    setStreets((now) => (now.state === "loading" ? { ...now, state } : now));

  const box = { width, height: HEIGHT, margin: MARGIN };
  const sites = stops.map(({ site }) => site);
  const sketch = sketchOf(sites, box);
  const pinsAt = (zoom) =>
    groupPins(stops, streetPoints(sites, zoom), sizes.target);
  const isMeasured = width > 2 * MARGIN;
  const showsStreets = Boolean(styleUrl) && streets.state === "shown";

  return (
    <Card flush>
      <View
        role="group"
        aria-label="Route map"
        style={{ height: HEIGHT }}
        // A hidden tab measures 0, and its map should be there on return.
        onLayout={({ nativeEvent }) =>
          setWidth(nativeEvent.layout.width || width)
        }
      >
        {isMeasured && styleUrl && streets.state !== "failed" && (
          <StreetMap
            styleUrl={styleUrl}
            view={viewOf(sites, box)}
            pinsAt={showsStreets ? pinsAt : () => []}
            onPress={onPress}
            onLoaded={settle("shown")}
            onFailed={settle("failed")}
          />
        )}
        {isMeasured && !showsStreets && (
          <Sketch
            stops={stops}
            pins={groupPins(stops, sketch.points, sizes.target)}
            box={box}
            pinSize={sizes.target}
            onPress={onPress}
          />
        )}
      </View>
      {!showsStreets && !sketch.toScale && (
        <Text variant="small" tone="soft" className="py-1 text-center">
          Long drives are drawn shorter
        </Text>
      )}
    </Card>
  );
}
