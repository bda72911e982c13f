// Why a change has not been sent, as a person would say it.

// The server names the field at fault for programs: "stepId: ...", "lat, lng: ...".
const FIELD_AT_FAULT = /^([a-z][\w.]*)(?:, \w+)*: /;

const CAUSES = new Map([
  ["stepId", "It does not fit the checklist that the office has for this job."],
  ["assigneeId", "The chosen worker is not in the company."],
]);

/** `{cause, detail}`. Only a cause with no plain words has the server's as `detail`. */
export function refusalWords({ lastError }) {
  const [, field] = FIELD_AT_FAULT.exec(lastError) ?? [];
  if (!field) return { cause: lastError };
  if (CAUSES.has(field)) return { cause: CAUSES.get(field) };
  return { cause: "The office's system can't take it.", detail: lastError };
}

export function delayWords({ isWaiting, attempts, lastError }) {
  if (isWaiting) {
    return "It needs an earlier change, which has not reached the office yet.";
  }
  return `Tried ${attempts === 1 ? "once" : `${attempts} times`}. ${lastError}`;
}
