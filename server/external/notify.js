const CALLS_KEPT = 1000;

/** The local `notify(workerId, message)`. It sends nothing and keeps `calls`. */
export function recordingNotifier() {
  const calls = [];
  const notify = (workerId, message) => {
    calls.push({ workerId, message });
    if (calls.length > CALLS_KEPT) calls.shift();
  };
  return Object.assign(notify, { calls });
}
