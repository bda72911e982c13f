import { isFinished } from "@rules";
import { useState } from "react";
import { View } from "react-native";
import { sizes } from "@/styles/metrics";
import { groupPins, viewOf } from "@/utils/mapView";
import Card from "../Card";
import Sketch from "./Sketch";
import StreetMap from "./StreetMap";

const HEIGHT = 232;
const MARGIN = 38;

// A shared pin shows its first stop, which should be the one that matters now.
const urgency = ({ isNext, job }) => (isNext ? 0 : isFinished(job) ? 2 : 1);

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
  const view = viewOf(
    stops.map(({ site }) => site),
    box,
  );
  const byUrgency = [...stops].sort((a, b) => urgency(a) - urgency(b));
  const pinsAt = (zoom) =>
    groupPins(byUrgency, { ...view, zoom }, sizes.target);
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
            view={view}
            pinsAt={showsStreets ? pinsAt : () => []}
            onPress={onPress}
            onLoaded={settle("shown")}
            onFailed={settle("failed")}
          />
        )}
        {isMeasured && !showsStreets && (
          <Sketch
            stops={stops}
            pins={pinsAt(view.zoom)}
            box={box}
            pinSize={sizes.target}
            onPress={onPress}
          />
        )}
      </View>
    </Card>
  );
}
