// Why a change has not been sent, as a person would say it.

// The server names the field at fault for programs: "stepId: ...", "lat, lng: ...".
const FIELD_AT_FAULT = /^([a-z][\w.]*)(?:, \w+)*: /;

const fieldAtFault = (message) => FIELD_AT_FAULT.exec(message)?.[1];

const CAUSES = new Map([
  ["stepId", "It does not fit the checklist that the office has for this job."],
  ["assigneeId", "The chosen worker is not in the company."],
]);

/** `{cause, detail}`. Only a cause with no plain words has the server's as `detail`. */
export function refusalWords({ lastError }) {
  const field = fieldAtFault(lastError);
  if (!field) return { cause: lastError };
  if (CAUSES.has(field)) return { cause: CAUSES.get(field) };
  return { cause: "The office's system can't take it.", detail: lastError };
}

export function refusalAdvice({ lastError }, isOffice) {
  if (!isOffice) return "Tell the office, and tap Retry once it is put right.";
  return fieldAtFault(lastError) === "assigneeId"
    ? "Move the stop to another worker on the day board, then tap Retry. If it is not there or is still refused, discard this and add the job again."
    : "Put it right and tap Retry, or discard it.";
}

export function delayWords({ isWaiting, attempts, lastError }) {
  if (isWaiting) {
    return "It needs an earlier change, which has not reached the office yet.";
  }
  return `Tried ${attempts === 1 ? "once" : `${attempts} times`}. ${lastError}`;
}
