import { useEffect, useState } from "react";
import Button from "@/components/Button";
import { ArrowRight, Play } from "@/components/icons";
import LastStop from "@/components/nextJob/LastStop";
import StopCard from "@/components/nextJob/StopCard";
import StrayVisits from "@/components/nextJob/StrayVisits";
import Screen from "@/components/Screen";
import SkipSheet from "@/components/SkipSheet";
import StopButtons from "@/components/StopButtons";
import Unreadable from "@/components/Unreadable";
import {
  findInterruptedVisit,
  navigateTo,
  skipStop,
  useWorkingDay,
} from "@/stores/stops";
import { useSync } from "@/stores/sync";
import log from "@/utils/log";
import { LiveConflicts, LiveNoJob, LiveSyncBadge } from "./live";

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
  const online = useSync((sync) => sync.online);
  // The job is noted when the sheet opens, since a download may change which is next.
  const [jobToSkip, setJobToSkip] = useState(null);
  useResumeAfterKill(navigation);
  const stop = day?.next;
  const jobId = stop?.job.id;

  const footer = stop && (
    <>
      <StopButtons
        site={stop.site}
        onNavigate={navigateTo}
        onSkip={() => setJobToSkip(jobId)}
      />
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
      subtitle={online ? undefined : "Working offline"}
      right={<LiveSyncBadge />}
      pinned={day && <LastStop done={day.done} />}
      footer={footer}
    >
      {error && <Unreadable what="Your route" />}
      <LiveConflicts />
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
