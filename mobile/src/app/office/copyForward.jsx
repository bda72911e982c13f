import { useState } from "react";
import { copyRange, dayAfter } from "@rules";
import Choice from "@/components/Choice";
import DateField from "@/components/DateField";
import CopyOutcome from "@/components/dayBoard/CopyOutcome";
import FormScreen from "@/components/FormScreen";
import useEditing from "@/components/useEditing";
import { copyJobs, useCopyPlan } from "@/stores/planning";
import { useToday } from "@/stores/today";
import { counted } from "@/utils/counted";
import { longDay, shortDay } from "@/utils/dates";

const SPANS = [
  { value: "day", label: "This day" },
  { value: "week", label: "This week" },
];

const inWords = (from, to) =>
  from === to ? longDay(from) : `${shortDay(from)} to ${shortDay(to)}`;

export default function CopyForwardScreen({ route }) {
  const { date } = route.params;
  const today = useToday();
  const [span, setSpan] = useState("day");
  const [target, setTarget] = useState(dayAfter(date, 7));
  const { problem, ...range } = copyRange({ span, date, target, today });
  const { from, to, days } = range;
  const plan = useCopyPlan(range).data;
  const count = problem ? 0 : (plan?.copies.length ?? 0);
  const { frame, finish } = useEditing();

  const copy = () =>
    finish(
      () => copyJobs(range),
      (copied) => `Copied ${counted(copied, "job")}`,
    );

  return (
    <FormScreen
      {...frame}
      title="Copy forward"
      saveTitle={`Copy ${counted(count, "job")}`}
      disabled={count === 0}
      reason="There is nothing new to copy."
      onSave={copy}
    >
      <Choice
        label="Copy"
        layout="split"
        hint={inWords(from, to)}
        options={SPANS}
        value={span}
        onChange={setSpan}
      />
      <DateField
        label={span === "day" ? "To" : "To the week of"}
        hint={
          problem ? null : inWords(dayAfter(from, days), dayAfter(to, days))
        }
        error={problem}
        value={target}
        onChange={setTarget}
      />
      {plan && !problem && <CopyOutcome {...plan} />}
    </FormScreen>
  );
}
