import { isFinished } from "@rules";
import { useState } from "react";
import Button from "@/components/Button";
import Card from "@/components/Card";
import EmptyState from "@/components/EmptyState";
import { ClipboardList, Play, Route } from "@/components/icons";
import Contact from "@/components/jobDetail/Contact";
import History from "@/components/jobDetail/History";
import Standing from "@/components/jobDetail/Standing";
import JobStatus from "@/components/JobStatus";
import Screen from "@/components/Screen";
import SkipSheet from "@/components/SkipSheet";
import StopButtons from "@/components/StopButtons";
import StopFacts from "@/components/StopFacts";
import Text from "@/components/Text";
import Unreadable from "@/components/Unreadable";
import { contact, useJobDetail } from "@/stores/route";
import { navigateTo, skipStop } from "@/stores/stops";
import { relativeDay } from "@/utils/dates";

/** A visit that was begun can be finished, whatever has become of its job. */
const canBeWorked = ({ job, visit }) =>
  visit
    ? !isFinished(visit)
    : !(isFinished(job) || job.withdrawn || job.deletedAt);

function Details({ stop }) {
  const { job, customer, recentVisits } = stop;
  return (
    <>
      <Standing {...stop} />
      <Card>
        {!isFinished(job) && <JobStatus status={job.status} />}
        <Text role="heading" variant="title">
          {customer?.name}
        </Text>
        <StopFacts {...stop} />
      </Card>
      {customer && (
        <Contact
          customer={customer}
          onContact={(way) => contact(way, customer.phone)}
        />
      )}
      <History visits={recentVisits} />
    </>
  );
}

export default function JobDetailScreen({ navigation, route }) {
  const { jobId } = route.params;
  const { data: stop, error } = useJobDetail(jobId);
  const [isSkipping, setIsSkipping] = useState(false);
  const isOpen = stop && canBeWorked(stop);

  const footer = stop && (
    <>
      <StopButtons
        site={stop.site}
        onNavigate={navigateTo}
        onSkip={isOpen ? () => setIsSkipping(true) : null}
      />
      {isOpen && (
        <Button
          guarded
          title={stop.visit ? "Open checklist" : "Start"}
          icon={stop.visit ? ClipboardList : Play}
          onPress={() => navigation.navigate("Checklist", { jobId })}
        />
      )}
    </>
  );

  return (
    <Screen
      title="Job detail"
      subtitle={stop && relativeDay(stop.job.date)}
      onBack={navigation.goBack}
      footer={footer}
    >
      {error && <Unreadable what="This job" />}
      {stop && <Details stop={stop} />}
      {stop === null && (
        <EmptyState
          icon={Route}
          title="This job is no longer on your route"
          message="The office moved it or deleted it."
        >
          <Button title="Back to the route" onPress={navigation.goBack} />
        </EmptyState>
      )}
      <SkipSheet
        visible={isSkipping}
        onSkip={(reason) => skipStop({ jobId }, reason)}
        onClose={() => setIsSkipping(false)}
      />
    </Screen>
  );
}
