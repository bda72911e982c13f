import { useMemo, useState } from "react";
import { blankDraft, knownRepeats, logSeries, siteFacts } from "@rules";
import {
  addPart,
  correctFact,
  renamePart,
  retirePart,
} from "@/services/database";
import { siteLog } from "@/services/database/queries/records";
import { api, run, useLiveQuery } from "./data";
import { useRemote } from "./remote";

/** The server's pages so far: those that are kept, and the one last asked for. */
function useServerLog(siteId) {
  const [kept, setKept] = useState([]);
  const before = kept.length > 0 ? `?before=${kept.at(-1).next}` : "";
  const { data, error } = useRemote(api.get, `/sites/${siteId}/log${before}`);
  const pages = useMemo(() => (data ? [...kept, data] : kept), [kept, data]);
  return {
    pages,
    history: {
      isLoading: !data && !error,
      isBegun: pages.length > 0,
      error: data ? undefined : error,
      showEarlier: data?.next ? () => setKept(pages) : null,
    },
  };
}

/** What the phone holds shows at once, and the server's history joins it. */
export function useSiteLog(siteId) {
  const { data: held, error } = useLiveQuery(siteLog, { siteId });
  const { pages, history } = useServerLog(siteId);
  const log = useMemo(() => {
    if (!held) return null;
    const parts = held.parts.filter(({ retiredAt }) => !retiredAt);
    const memory = [...held.memory, ...(pages[0]?.memory ?? [])];
    return {
      site: held.site,
      parts,
      repeats: knownRepeats(blankDraft(), held.templates),
      facts: siteFacts({ templates: held.templates, parts, memory }),
      series: logSeries([
        ...pages.flatMap(({ entries }) => entries),
        ...held.entries,
      ]),
    };
  }, [held, pages]);
  return { log, history, error };
}

export const saveFact = (siteId, { series }, value) =>
  run(correctFact, { siteId, ...series, value });

export const savePart = (siteId, { kind }, name) =>
  run(addPart, { siteId, kind, name });

export const savePartName = (partId, name) => run(renamePart, { partId, name });

export const removePart = (partId) => run(retirePart, { partId });
