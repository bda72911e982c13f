import { useNavigation } from "@react-navigation/native";
import NextStepCard from "@/components/setup/NextStepCard";
import useAttempt from "@/components/useAttempt";
import { dismissSetup, useHasOwnJob, useSetupStep } from "@/stores/planning";

const SCREEN_OF = {
  customer: ["CustomerForm"],
  checklist: ["Templates"],
  job: ["JobForm"],
  crew: ["Members", { inviting: true }],
};

/** Shows nothing once the company is up and running. */
export default function NextSetupStep() {
  const { navigate } = useNavigation();
  const step = useSetupStep();
  const hasOwnJob = useHasOwnJob();
  const { attempt, problem } = useAttempt();
  if (!step) return null;
  return (
    <NextStepCard
      {...{ step, problem }}
      onTake={() => navigate(...SCREEN_OF[step])}
      onOpenJob={hasOwnJob ? () => navigate("NextJob") : undefined}
      onDismiss={() => attempt(dismissSetup)}
    />
  );
}
