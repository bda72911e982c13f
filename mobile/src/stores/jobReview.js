import { useMemo } from "react";
import { recordPhotos, renderReport, reportTitle, reviewOf } from "@rules";
import { listMembers } from "@/services/database";
import { jobLists } from "@/services/database/queries/records";
import { printPage, sharePage } from "@/services/device/documents";
import { api, useLiveQuery } from "./data";
import { useRemote } from "./remote";
import { useSession } from "./session";
import { useSyncOnOpening } from "./sync";

/** From the phone's rows or, for a job older than those, from the server. */
export function useJobReview({ jobId, visitId }) {
  useSyncOnOpening();
  const held = useLiveQuery(jobLists, { jobId });
  const fetched = useRemote(
    api.get,
    held.data === null ? `/jobs/${jobId}` : null,
  );
  const members = useLiveQuery(listMembers).data;
  const lists = held.data ?? fetched.data;
  const review = useMemo(
    () => lists && members && reviewOf({ lists, members, visitId }),
    [lists, members, visitId],
  );
  return {
    review,
    isOnPhone: Boolean(held.data),
    error: held.error ?? fetched.error,
  };
}

/** `way` is "share" or "print", and `images` are those of `usePhotoUris`. */
export async function sendReport(way, { review, images, noteIds }) {
  const { visit, template, evaluation, worker } = review;
  const report = {
    visit,
    template,
    evaluation,
    worker,
    noteIds,
    company: useSession.getState().workspace.name,
    customer: review.customer?.name,
    address: review.site?.address,
    pictures: Object.fromEntries(
      recordPhotos(evaluation).map(({ id }) => [id, images[id]?.uri]),
    ),
  };
  const page = { title: reportTitle(report), html: renderReport(report) };
  await (way === "print" ? printPage(page) : sharePage(page));
}
