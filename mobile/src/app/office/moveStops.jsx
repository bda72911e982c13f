import { useState } from "react";
import { moveFormSchema } from "@rules";
import DateField from "@/components/DateField";
import StopChoice from "@/components/dayBoard/StopChoice";
import FormScreen from "@/components/FormScreen";
import SelectField from "@/components/SelectField";
import useEditing from "@/components/useEditing";
import useForm from "@/components/useForm";
import WaitingScreen from "@/components/WaitingScreen";
import { workerOptions } from "@/components/workerOptions";
import { moveJobs, useMovableStops } from "@/stores/planning";
import { useToday } from "@/stores/today";
import { counted } from "@/utils/counted";

const SAME_WORKER = { value: null, label: "The same worker" };

// A stop in progress is moved only on purpose, and overdue stops are due today.
const likelyMove = (jobs, today) => ({
  ids: jobs.filter(({ status }) => status === "scheduled").map(({ id }) => id),
  assigneeId: null,
  date: jobs.every(({ date }) => date < today) ? today : null,
});

function MoveForm({ stops, workers }) {
  const today = useToday();
  const jobs = stops.map(({ job }) => job);
  const [likely] = useState(() => likelyMove(jobs, today));
  const needsWorker = jobs.some(
    ({ assigneeId }) => !workers.some(({ userId }) => userId === assigneeId),
  );
  const form = useForm(moveFormSchema({ today, needsWorker }), likely);
  const { frame, finish } = useEditing(form);
  const ids = jobs
    .map(({ id }) => id)
    .filter((id) => form.values.ids.includes(id));

  const move = form.whenValid((values) => {
    finish(
      () => moveJobs({ ...values, ids }),
      (moved) => `Moved ${counted(moved, "stop")}`,
    );
  });

  return (
    <FormScreen
      {...frame}
      title="Move stops"
      saveTitle={`Move ${counted(ids.length, "stop")}`}
      disabled={ids.length === 0}
      reason="Choose the stops to move."
      onSave={move}
    >
      <SelectField
        label="To worker"
        options={[
          ...(needsWorker ? [] : [SAME_WORKER]),
          ...workerOptions(workers),
        ]}
        {...form.picked("assigneeId")}
      />
      <DateField
        optional
        label="To day"
        hint="Leave it empty to keep each stop's day."
        {...form.picked("date")}
      />
      <StopChoice stops={stops} {...form.picked("ids")} value={ids} />
    </FormScreen>
  );
}

export default function MoveStopsScreen({ navigation, route }) {
  const query = useMovableStops(route.params.jobIds);
  if (query.data) return <MoveForm {...query.data} />;
  return (
    <WaitingScreen
      title="Move stops"
      onBack={navigation.goBack}
      query={query}
    />
  );
}
