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

function aboutOlder({ error, unlisted }) {
  if (error) return "Connect to check visits that are over 30 days old.";
  return unlisted > 0 ? `${unlisted} more follow as you review these.` : null;
}

export default function AttentionScreen({ navigation }) {
  const { older, ...visits } = useVisitsNeedingAttention();
  return (
    <Screen title="Needs attention" onBack={navigation.goBack} scroll={false}>
      <VisitList
        withReasons
        {...visits}
        empty={EMPTY}
        footnote={aboutOlder(older)}
        onOpen={({ jobId, id }) =>
          navigation.navigate("JobReview", { jobId, visitId: id })
        }
      />
    </Screen>
  );
}
