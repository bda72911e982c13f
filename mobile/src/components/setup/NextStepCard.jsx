import { View } from "react-native";
import Button from "../Button";
import Card from "../Card";
import IconButton from "../IconButton";
import { CalendarDays, ListChecks, Plus, UserPlus, X } from "../icons";
import Notice from "../Notice";
import Text from "../Text";

const STEPS = {
  customer: {
    number: 1,
    title: "Add your first customer",
    message: "A name and an address are enough.",
    button: { title: "Add a customer", icon: Plus },
  },
  checklist: {
    number: 2,
    title: "Pick your first checklist",
    message: "Take one that is made for your trade, or write your own.",
    button: { title: "Choose a checklist", icon: ListChecks },
  },
  job: {
    number: 2,
    title: "Schedule the first job",
    message: "It is filled in for you and for today. Change what you like.",
    button: { title: "Schedule a job", icon: CalendarDays },
  },
  crew: {
    number: 3,
    title: "Bring in your crew",
    message: "They join with a code, and it costs nothing.",
    button: { title: "Invite the crew", icon: UserPlus },
  },
};

/** `onOpenJob` is given while the owner has a job of their own to try. */
export default function NextStepCard({
  step,
  problem,
  onTake,
  onOpenJob,
  onDismiss,
}) {
  const { number, title, message, button } = STEPS[step];
  return (
    <Card>
      <View className="flex-row items-start gap-2">
        <View className="flex-1">
          <Text variant="caption" tone="soft">
            Step {number} of 3
          </Text>
          <Text role="heading" variant="heading">
            {title}
          </Text>
        </View>
        <IconButton
          variant="plain"
          icon={X}
          label="Hide these steps"
          onPress={onDismiss}
        />
      </View>
      <Text tone="soft">{message}</Text>
      {problem && <Notice tone="red" message={problem} />}
      <Button {...button} onPress={onTake} />
      {onOpenJob && (
        <Button variant="quiet" title="Go to my job" onPress={onOpenJob} />
      )}
    </Card>
  );
}
