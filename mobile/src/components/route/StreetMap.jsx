import { Camera, MapView, MarkerView } from "@rnmapbox/maps";
import { useState } from "react";
import Pin from "./Pin";

const positionOf = ({ lat, lng }) => [lng, lat];

/** Mapbox's view. `pinsAt(zoom)` gives the pins, which part as the map is zoomed in. */
export default function StreetMap({
  styleUrl,
  view,
  pinsAt,
  onPress,
  onLoaded,
  onFailed,
}) {
  const [zoom, setZoom] = useState(view.zoom);
  return (
    <MapView
      style={{ flex: 1 }}
      styleURL={styleUrl}
      rotateEnabled={false}
      pitchEnabled={false}
      scaleBarEnabled={false}
      requestDisallowInterceptTouchEvent
      onDidFinishLoadingMap={onLoaded}
      onMapLoadingError={onFailed}
      onMapIdle={({ properties }) => setZoom(properties.zoom)}
    >
      <Camera
        centerCoordinate={positionOf(view.centre)}
        zoomLevel={view.zoom}
        animationMode="none"
        animationDuration={0}
      />
      {pinsAt(zoom).map(({ stops }) => (
        <MarkerView
          key={stops[0].job.id}
          allowOverlap
          coordinate={positionOf(stops[0].site)}
        >
          <Pin stops={stops} onPress={() => onPress(stops)} />
        </MarkerView>
      ))}
    </MapView>
  );
}
