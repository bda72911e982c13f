import { DAYS_IN_VIEW } from "@rules";
import { useState } from "react";
import EmptyState from "@/components/EmptyState";
import { CalendarDays } from "@/components/icons";
import Notice from "@/components/Notice";
import DayStepper from "@/components/route/DayStepper";
import RouteMap from "@/components/route/RouteMap";
import StopList from "@/components/route/StopList";
import StopRow from "@/components/route/StopRow";
import Screen from "@/components/Screen";
import Sheet from "@/components/Sheet";
import Unreadable from "@/components/Unreadable";
import { useRouteOfDay } from "@/stores/route";
import { useStreetStyle } from "@/stores/streetMaps";
import { useSync } from "@/stores/sync";
import { hasPin } from "@/utils/mapView";
import { LiveNoJob, LiveSyncBadge } from "./live";

function LiveMap({ stops, onOpen }) {
  const [sharedIds, setSharedIds] = useState([]);
  const styleUrl = useStreetStyle();
  const online = useSync((sync) => sync.online);
  const pinned = stops.filter(({ site }) => hasPin(site));
  const shared = stops.filter(({ job }) => sharedIds.includes(job.id));
  const close = () => setSharedIds([]);
  function choose(choices) {
    if (choices.length > 1)
      return setSharedIds(choices.map(({ job }) => job.id));
    close();
    onOpen(choices[0]);
  }
  if (pinned.length === 0) return null;
  return (
    <>
      <RouteMap
        stops={pinned}
        styleUrl={styleUrl}
        online={online}
        onPress={choose}
      />
      <Sheet visible={shared.length > 0} title="Stops here" onClose={close}>
        {shared.map((stop) => (
          <StopRow
            key={stop.job.id}
            stop={stop}
            onPress={() => choose([stop])}
          />
        ))}
      </Sheet>
    </>
  );
}

function NoStops({ route, isToday }) {
  if (isToday && route.earlier.length > 0) {
    return <Notice message="No jobs assigned today." />;
  }
  if (isToday || !route.downloaded) {
    return <LiveNoJob day={{ ...route, done: [] }} />;
  }
  return (
    <EmptyState
      icon={CalendarDays}
      title="No jobs planned yet"
      message="They show here once the office assigns them to you."
    />
  );
}

export default function RouteScreen({ navigation }) {
  const [daysAhead, setDaysAhead] = useState(0);
  const { data: route, error } = useRouteOfDay(daysAhead);
  const open = ({ job }) => navigation.navigate("JobDetail", { jobId: job.id });
  const stepTo = (days) =>
    days >= 0 && days <= DAYS_IN_VIEW.worker.ahead
      ? () => setDaysAhead(days)
      : undefined;

  const header = route && (
    <>
      <DayStepper
        route={route}
        onEarlier={stepTo(daysAhead - 1)}
        onLater={stepTo(daysAhead + 1)}
      />
      <LiveMap stops={route.stops} onOpen={open} />
      {route.stops.length === 0 && (
        <NoStops route={route} isToday={daysAhead === 0} />
      )}
    </>
  );

  return (
    <Screen title="Route" scroll={Boolean(error)} right={<LiveSyncBadge />}>
      {error && <Unreadable what="Your route" />}
      {route && <StopList {...route} header={header} onOpen={open} />}
    </Screen>
  );
}
