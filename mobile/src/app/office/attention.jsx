import { CircleCheck } from "@/components/icons";
import VisitList from "@/components/review/VisitList";
import Screen from "@/components/Screen";
import { useVisitsNeedingAttention } from "@/stores/review";

const EMPTY = {
  icon: CircleCheck,
  tone: "green",
  title: "Nothing needs attention",
  message:
    "Flagged answers, skipped jobs and conflicts wait here until you mark them reviewed.",
};

export default function AttentionScreen({ navigation }) {
  const visits = useVisitsNeedingAttention();
  return (
    <Screen title="Needs attention" onBack={navigation.goBack} scroll={false}>
      <VisitList
        withReasons
        {...visits}
        empty={EMPTY}
        onOpen={({ jobId, id }) =>
          navigation.navigate("JobReview", { jobId, visitId: id })
        }
      />
    </Screen>
  );
}
