import { dayAndTime } from "@/utils/dates";
import Button from "../Button";
import Card from "../Card";
import ConfirmButton from "../ConfirmButton";
import { ClipboardCheck, RotateCcw } from "../icons";
import JobStatus from "../JobStatus";
import Text from "../Text";

export default function FinishedJob({
  job,
  site,
  customer,
  templateName,
  onReview,
  onReopen,
}) {
  return (
    <>
      <Card>
        <JobStatus status={job.status} />
        <Text role="heading" variant="heading">
          {customer?.name}
        </Text>
        <Text tone="soft">
          {[
            site?.address,
            templateName,
            dayAndTime(job.completedAt ?? job.skippedAt),
          ].join("\n")}
        </Text>
        {job.skipReason ? <Text>{job.skipReason}</Text> : null}
      </Card>
      <Button
        icon={ClipboardCheck}
        title="Review the work"
        onPress={onReview}
      />
      <ConfirmButton
        variant="quiet"
        icon={RotateCcw}
        title="Reopen job"
        question="Reopen this job?"
        message="It goes back on the route with an empty checklist. The earlier visit is kept."
        confirmTitle="Reopen"
        onConfirm={onReopen}
      />
    </>
  );
}
