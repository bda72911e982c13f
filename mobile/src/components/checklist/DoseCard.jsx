import { formatAmount } from "@rules";
import Button from "../Button";
import Card from "../Card";
import { Plus } from "../icons";
import Text from "../Text";

export default function DoseCard({ suggestion, number, count, onTake }) {
  const { row, working, caution } = suggestion;
  const amount = formatAmount(row.amount, row.unit);
  return (
    <Card role="group" aria-label={`Suggested: ${row.name}`}>
      <Text variant="heading">
        Suggested: {amount} {row.name}
        {count > 1 && ` (${number}\u00a0of\u00a0${count})`}
      </Text>
      <Text variant="small" tone="soft">
        {working}
      </Text>
      {caution && (
        <Text variant="strong" tone="amber">
          {caution}
        </Text>
      )}
      <Button
        guarded
        title={`I added ${amount}`}
        icon={Plus}
        onPress={onTake}
      />
    </Card>
  );
}
