import { useState } from "react";
import { View } from "react-native";
import { isFinished, isJobRecord, needsAttention, recordPhotos } from "@rules";
import Button from "@/components/Button";
import EmptyState from "@/components/EmptyState";
import { ChartLine, Check, Clock, FileText } from "@/components/icons";
import Notice from "@/components/Notice";
import Answers from "@/components/review/Answers";
import EnlargedPhoto from "@/components/review/EnlargedPhoto";
import Evidence from "@/components/review/Evidence";
import Findings from "@/components/review/Findings";
import Pending from "@/components/review/Pending";
import pictureState from "@/components/review/pictureState";
import ReopenButton from "@/components/review/ReopenButton";
import ReportSheet from "@/components/review/ReportSheet";
import Stamps from "@/components/review/Stamps";
import VisitHeading from "@/components/review/VisitHeading";
import { standingOf } from "@/components/review/visitStatus";
import Screen from "@/components/Screen";
import { messageOf } from "@/stores/data";
import { sendReport, useJobReview } from "@/stores/jobReview";
import { usePhotoUris } from "@/stores/photos";
import { reopenJob } from "@/stores/planning";
import { setReviewed } from "@/stores/review";
import { syncNow } from "@/stores/sync";
import toast from "@/utils/toast";

function VisitReview({ review, isOnPhone, header, navigation }) {
  const { job, visit, evaluation, worker } = review;
  const [isReporting, setReporting] = useState(false);
  const photos = recordPhotos(evaluation);
  const [enlarged, setEnlarged] = useState(null);
  const images = usePhotoUris([
    ...photos,
    ...review.late.flatMap((change) => change.photos),
  ]);
  const pictureOf = ({ id }) => pictureState(images[id]);
  const pictures = { pictureOf, onOpen: setEnlarged };
  const isRecord = isJobRecord(visit, job);

  function leaveWith(message) {
    toast(message);
    navigation.goBack();
  }
  const markReviewed = () =>
    setReviewed(visit.id).then(
      () => leaveWith("Marked reviewed"),
      (error) => toast(messageOf(error), "red"),
    );

  const footer = needsAttention(visit) && (
    <Button title="Mark reviewed" icon={Check} onPress={markReviewed} />
  );

  return (
    <Screen {...header} footer={footer}>
      <VisitHeading {...review} />
      <Findings visit={visit} evaluation={evaluation} onRefresh={syncNow} />
      {!isRecord && <Notice message={standingOf(visit, job)} />}
      <View className="flex-row gap-2">
        <Button
          title="Site log"
          variant="quiet"
          icon={ChartLine}
          className="flex-1"
          onPress={() => navigation.push("SiteLog", { siteId: visit.siteId })}
        />
        {isRecord && (
          <Button
            title="Report"
            variant="quiet"
            icon={FileText}
            className="flex-1"
            onPress={() => setReporting(true)}
          />
        )}
      </View>
      <Answers {...{ visit, evaluation, worker, pictures }} />
      <Stamps {...review} />
      <Evidence
        {...review}
        pictures={pictures}
        onOpenVisit={(visitId) =>
          navigation.push("JobReview", { jobId: job.id, visitId })
        }
      />
      {isOnPhone && isRecord && isFinished(job) && !job.deletedAt && (
        <ReopenButton
          onReopen={() =>
            reopenJob(job.id).then(() => leaveWith("Job reopened"))
          }
        />
      )}
      {enlarged && (
        <EnlargedPhoto photo={enlarged} onClose={() => setEnlarged(null)} />
      )}
      {isReporting && (
        <ReportSheet
          evaluation={evaluation}
          pictures={photos.map(pictureOf)}
          onSend={(way, noteIds) =>
            sendReport(way, { review, images, noteIds })
          }
          onClose={() => setReporting(false)}
        />
      )}
    </Screen>
  );
}

/** Takes `jobId`, and `visitId` for a visit other than the job's record. */
export default function JobReviewScreen({ navigation, route }) {
  const { review, isOnPhone, error } = useJobReview(route.params);
  const header = {
    title: review?.customer?.name ?? "Job review",
    subtitle: review?.site?.address,
    onBack: navigation.goBack,
  };
  if (review?.visit) {
    return <VisitReview {...{ review, isOnPhone, header, navigation }} />;
  }
  return (
    <Screen {...header}>
      {review ? (
        <EmptyState
          icon={Clock}
          title="No work has arrived yet"
          message="Answers show here once the worker has started and their phone has synced."
        />
      ) : (
        <Pending error={error} />
      )}
    </Screen>
  );
}
