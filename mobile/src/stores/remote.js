import { useEffect, useReducer, useState } from "react";
import { useSession, useSync } from "./session";

const RETRY_MS = 5000;

/**
 * `{data, error, reload}` for `load(input)`, which asks the server. It recovers
 * by itself, and keeps its last data meanwhile. A null `input` asks nothing.
 */
export function useRemote(load, input) {
  const online = useSync((state) => state.online);
  const lapsed = useSession((state) => state.lapsed);
  const [round, reload] = useReducer((count) => count + 1, 0);
  const [latest, setLatest] = useState(null);

  useEffect(() => {
    if (input === null) return undefined;
    let isCurrent = true;
    let retry;
    load(input).then(
      (data) => isCurrent && setLatest({ input, data }),
      (error) => {
        if (!isCurrent) return;
        setLatest((last) => ({
          ...(last?.input === input && last),
          input,
          error,
        }));
        if (["unreachable", "failed"].includes(error.kind)) {
          retry = setTimeout(reload, RETRY_MS);
        }
      },
    );
    return () => {
      isCurrent = false;
      clearTimeout(retry);
    };
  }, [load, input, online, lapsed, round]);

  const { data, error } = latest && latest.input === input ? latest : {};
  return { data, error, reload };
}
