import { ClipboardCheck } from "@/components/icons";
import VisitList from "@/components/review/VisitList";
import Screen from "@/components/Screen";
import { useFinishedVisits } from "@/stores/review";

const EMPTY = {
  icon: ClipboardCheck,
  title: "No recent finished jobs",
  message:
    "A completed or skipped job shows here as soon as its worker's phone has synced.",
};

export default function FinishedJobsScreen({ navigation }) {
  const visits = useFinishedVisits();
  return (
    <Screen title="Finished jobs" onBack={navigation.goBack} scroll={false}>
      <VisitList
        footnote="Older visits are in each site's log, and in the export."
        {...visits}
        empty={EMPTY}
        onOpen={({ jobId }) => navigation.navigate("JobReview", { jobId })}
      />
    </Screen>
  );
}
