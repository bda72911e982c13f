import { dayAfter } from "@rules";
import { useEffect, useState } from "react";
import { sitesOfDays } from "@/services/database/queries/route";
import {
  eraseStreetMaps,
  keepAreasOffline,
  startStreetMaps,
} from "@/services/device/streetMaps";
import log from "@/utils/log";
import { hasPin } from "@/utils/mapView";
import { useLiveQuery } from "./data";
import { useSession, useSync } from "./session";
import { useToday } from "./today";

const noteFailure = (error) => log.warn("streetMaps.failed", error.name);

/** Null until Mapbox is ready, and always where there is no Mapbox. */
export function useStreetStyle() {
  const [styleUrl, setStyleUrl] = useState(null);
  useEffect(() => {
    startStreetMaps().then(setStyleUrl, noteFailure);
  }, []);
  return styleUrl;
}

/** Keeps the streets of today's and tomorrow's routes, for as long as there is a company. */
export function useOfflineStreets() {
  const today = useToday();
  const dates = [today, dayAfter(today, 1)];
  const { data: days } = useLiveQuery(sitesOfDays, { dates });
  const online = useSync((sync) => sync.online);
  const hasNoCompany = useSession(
    ({ status }) => status === "signedOut" || status === "unjoined",
  );
  // As text, so that only a change of place counts as a change.
  const areas = JSON.stringify(
    days
      ?.map((sites) =>
        sites.filter(hasPin).map(({ lat, lng }) => ({ lat, lng })),
      )
      .filter((places) => places.length > 0),
  );

  useEffect(() => {
    if (hasNoCompany) eraseStreetMaps().catch(noteFailure);
  }, [hasNoCompany]);
  useEffect(() => {
    if (areas && online) keepAreasOffline(JSON.parse(areas)).catch(noteFailure);
  }, [areas, online]);
}
