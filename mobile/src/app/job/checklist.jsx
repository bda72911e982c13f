import { useEffect } from "react";
import { useStore } from "zustand";
import Button from "@/components/Button";
import Runner from "@/components/checklist/Runner";
import EmptyState from "@/components/EmptyState";
import { CircleAlert } from "@/components/icons";
import Screen from "@/components/Screen";
import { useVisitRun } from "@/stores/run/visitRun";
import { completeVisit, skipStop } from "@/stores/stops";

function OpenVisit({ store, visitId, site, customer, navigation }) {
  const toNextJob = () => navigation.popTo("Tabs", { screen: "NextJob" });
  return (
    <Runner
      run={useStore(store)}
      title={customer?.name ?? "Checklist"}
      stop={{ site, customer }}
      onLeave={navigation.goBack}
      onComplete={() => completeVisit(visitId).then(toNextJob)}
      onSkip={(reason) => skipStop({ visitId }, reason).then(toNextJob)}
    />
  );
}

/** Takes `{jobId}`, which starts the job if need be, or `{visitId}`. */
export default function ChecklistScreen({ navigation, route }) {
  const opened = useVisitRun(route.params);
  // A wet glove or a signature's first stroke must not swipe the checklist away.
  useEffect(
    () => navigation.setOptions({ gestureEnabled: false }),
    [navigation],
  );

  if (opened?.store) {
    return (
      <OpenVisit key={opened.visitId} {...opened} navigation={navigation} />
    );
  }
  return (
    <Screen onBack={navigation.goBack}>
      {opened && (
        <EmptyState
          icon={CircleAlert}
          tone="red"
          title="The checklist didn't open"
          message={opened.problem}
        >
          <Button title="Go back" onPress={navigation.goBack} />
        </EmptyState>
      )}
    </Screen>
  );
}
