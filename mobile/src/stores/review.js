import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useRef, useState } from "react";
import { create } from "zustand";
import { isJobRecord } from "@rules";
import {
  finishedVisits,
  hasDownloaded,
  markReviewed,
  visitsNeedingAttention,
} from "@/services/database";
import { attentionCount } from "@/services/database/queries/records";
import { unreachable } from "@/services/http/errors";
import { api, run, useLiveQuery } from "./data";
import { useRemote } from "./remote";
import { useSync, useSyncOnOpening } from "./sync";
import { useToday } from "./today";

const PAGE = 100;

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

export async function setReviewed(visitId) {
  await run(markReviewed, { visitId });
  useJustReviewed.setState({ [visitId]: true });
}
