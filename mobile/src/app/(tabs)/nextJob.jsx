import { useEffect, useState } from "react";
import { View } from "react-native";
import Button from "@/components/Button";
import { ArrowRight, Navigation, Play, SkipForward } from "@/components/icons";
import LastStop from "@/components/nextJob/LastStop";
import NoJob from "@/components/nextJob/NoJob";
import StopCard from "@/components/nextJob/StopCard";
import StrayVisits from "@/components/nextJob/StrayVisits";
import Notice from "@/components/Notice";
import Screen from "@/components/Screen";
import SkipSheet from "@/components/SkipSheet";
import SyncBadge from "@/components/SyncBadge";
import {
  findInterruptedVisit,
  navigateTo,
  skipStop,
  useWorkingDay,
} from "@/stores/stops";
import { syncNow, useSync, useSyncState } from "@/stores/sync";
import log from "@/utils/log";

// These two subscribe by themselves, so that each saved answer redraws only them.
function LiveSyncBadge({ onPress }) {
  const count = useSync((sync) => sync.pending);
  return <SyncBadge state={useSyncState()} count={count} onPress={onPress} />;
}

function LiveNoJob({ day }) {
  const { problem, online } = useSync();
  return (
    <NoJob
      day={day}
      unreachable={Boolean(problem) || !online}
      onRefresh={syncNow}
    />
  );
}

function useResumeAfterKill(navigation) {
  useEffect(() => {
    findInterruptedVisit().then(
      (visitId) => visitId && navigation.navigate("Checklist", { visitId }),
      () => log.warn("resume.failed"),
    );
  }, [navigation]);
}

export default function NextJobScreen({ navigation }) {
  const { data: day, error } = useWorkingDay();
  // The job is noted when the sheet opens, since a download may change which is next.
  const [jobToSkip, setJobToSkip] = useState(null);
  useResumeAfterKill(navigation);
  const stop = day?.next;
  const jobId = stop?.job.id;

  const footer = stop && (
    <>
      <View className="flex-row gap-2">
        <Button
          tall
          guarded
          title="Navigate"
          icon={Navigation}
          variant="quiet"
          className="flex-[3]"
          disabled={!stop.site}
          onPress={() => navigateTo(stop.site)}
        />
        <Button
          tall
          guarded
          title="Skip"
          icon={SkipForward}
          variant="quiet"
          className="flex-[2]"
          onPress={() => setJobToSkip(jobId)}
        />
      </View>
      <Button
        guarded
        title={stop.visit ? "Continue" : "Start"}
        icon={stop.visit ? ArrowRight : Play}
        onPress={() => navigation.navigate("Checklist", { jobId })}
      />
    </>
  );

  return (
    <Screen
      title="Next job"
      right={
        <LiveSyncBadge onPress={() => navigation.navigate("SyncStatus")} />
      }
      pinned={day && <LastStop done={day.done} />}
      footer={footer}
    >
      {error && (
        <Notice
          tone="red"
          title="Your route couldn't be read"
          message="Close the app and open it again."
        />
      )}
      {stop && (
        <StopCard
          stop={stop}
          route={day.route}
          onPress={() => navigation.navigate("JobDetail", { jobId })}
        />
      )}
      {day && (
        <StrayVisits
          visits={day.strays}
          onOpen={(visitId) => navigation.navigate("Checklist", { visitId })}
        />
      )}
      {day && !stop && <LiveNoJob day={day} />}
      <SkipSheet
        visible={jobToSkip !== null}
        onSkip={(reason) => skipStop({ jobId: jobToSkip }, reason)}
        onClose={() => setJobToSkip(null)}
      />
    </Screen>
  );
}
