import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useEffect, useMemo, useRef, useState } from "react";
import { create } from "zustand";
import {
  isJobRecord,
  recordPhotos,
  renderReport,
  reportTitle,
  reviewOf,
} from "@rules";
import {
  finishedVisits,
  hasDownloaded,
  listMembers,
  markReviewed,
  reopenJob,
  visitsNeedingAttention,
} from "@/services/database";
import { attentionCount, jobLists } from "@/services/database/queries/records";
import { printPage, sharePage } from "@/services/device/documents";
import { unreachable } from "@/services/http/errors";
import { api, run, useLiveQuery } from "./data";
import { useRemote } from "./remote";
import { useSession } from "./session";
import { syncNow, useSync } from "./sync";
import { useToday } from "./today";

const PAGE = 100;

/** Someone who opens finished work wants it now, not at the next timed sync. */
function useSyncOnOpening() {
  useEffect(() => {
    syncNow();
  }, []);
}

const latestDayFirst = (a, b) => b.visit.date.localeCompare(a.visit.date);

function useVisits(query, isListed = () => true) {
  useSyncOnOpening();
  const [limit, setLimit] = useState(PAGE);
  const { data, error } = useLiveQuery(
    query,
    { limit },
    { keepPrevious: true },
  );
  const showMore = () => data?.length === limit && setLimit(limit + PAGE);
  const isDownloaded = useLiveQuery(hasDownloaded).data;
  const isStuck = useSync(({ online, problem }) => !online || Boolean(problem));
  // An empty list before the first download would read as "all is well".
  if (!isDownloaded) {
    return { error: isDownloaded === false && isStuck ? unreachable() : error };
  }
  return { rows: data?.filter(isListed).sort(latestDayFirst), error, showMore };
}

/** Ids marked reviewed since launch, which the server may not have heard of yet. */
const useJustReviewed = create(() => ({}));

/** `{rows, count, error}` of the visits that await review and are too old for the phone. */
function useOlderVisits() {
  const path = `/visits/unreviewed?today=${useToday()}`;
  const { data, error, reload } = useRemote(api.get, path);
  const isBack = useRef(false);
  useFocusEffect(
    useCallback(() => {
      if (isBack.current) reload();
      isBack.current = true;
    }, [reload]),
  );
  const reviewed = useJustReviewed();
  if (!data) return { rows: null, count: 0, error };
  const rows = data.rows.filter(({ visit }) => !reviewed[visit.id]);
  return { rows, count: data.count - data.rows.length + rows.length };
}

/** `older` is {unlisted, error}, about those that only the server has. */
export function useVisitsNeedingAttention() {
  const held = useVisits(visitsNeedingAttention);
  const { rows, count, error } = useOlderVisits();
  const heldIds = new Set(held.rows?.map(({ visit }) => visit.id));
  const added = rows?.filter(({ visit }) => !heldIds.has(visit.id)) ?? [];
  const isUndecided = held.rows?.length === 0 && !rows && !error;
  return {
    ...held,
    rows: held.rows && !isUndecided ? [...held.rows, ...added] : undefined,
    older: { unlisted: count - (rows?.length ?? 0), error },
  };
}

export const useFinishedVisits = () =>
  useVisits(finishedVisits, ({ visit, job }) => isJobRecord(visit, job));

export const useAttentionCount = () =>
  (useLiveQuery(attentionCount).data ?? 0) + useOlderVisits().count;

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

export async function setReviewed(visitId) {
  await run(markReviewed, { visitId });
  useJustReviewed.setState({ [visitId]: true });
}

export const reopen = (id) => run(reopenJob, { id });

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
