import { useState } from "react";
import { exportRangeSchema, LIMITS } from "@rules";
import Button from "@/components/Button";
import Choice from "@/components/Choice";
import DateField from "@/components/DateField";
import { Download } from "@/components/icons";
import Notice from "@/components/Notice";
import Screen from "@/components/Screen";
import Text from "@/components/Text";
import useAttempt from "@/components/useAttempt";
import { exportAnswers } from "@/stores/exportAnswers";
import { useToday } from "@/stores/today";
import usualRanges from "@/utils/usualRanges";

const rangeSchema = exportRangeSchema(LIMITS.exportDaysInApp);

export default function ExportScreen({ navigation }) {
  const ranges = usualRanges(useToday());
  const [range, setRange] = useState(ranges[0].range);
  const [emptyRange, setEmptyRange] = useState(null);
  const { attempt, busy, problem } = useAttempt();
  const [issue] = rangeSchema.safeParse(range).error?.issues ?? [];

  const dayField = (name, label) => (
    <DateField
      label={label}
      value={range[name]}
      error={issue?.path[0] === name ? issue.message : undefined}
      onChange={(day) => setRange({ ...range, [name]: day })}
    />
  );
  const isChosen = ({ range: { from, to } }) =>
    from === range.from && to === range.to;
  const send = () =>
    attempt(async () =>
      setEmptyRange((await exportAnswers(range)) ? null : range),
    );

  const footer = (
    <>
      {problem && <Notice tone="red" message={problem} />}
      {!problem && emptyRange === range && (
        <Notice tone="amber" message="No answers on these days. Try others." />
      )}
      <Button
        title="Export CSV"
        icon={Download}
        busy={busy}
        disabled={Boolean(issue)}
        reason="Check the days"
        onPress={send}
      />
    </>
  );
  return (
    <Screen title="Export answers" onBack={navigation.goBack} footer={footer}>
      <Text tone="soft">
        A spreadsheet with a row for each answer and each material used.
      </Text>
      <Choice
        hideLabel
        label="Days"
        layout="chips"
        options={ranges.map(({ label }) => ({ value: label, label }))}
        value={ranges.find(isChosen)?.label}
        onChange={(chosen) =>
          setRange(ranges.find(({ label }) => label === chosen).range)
        }
      />
      {dayField("from", "First day")}
      {dayField("to", "Last day")}
    </Screen>
  );
}
