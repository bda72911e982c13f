import { useState } from "react";

// Only a failed request's or a refusal's own message is fit to show.
const wordsFor = (error) =>
  error.kind || error.name === "Refusal"
    ? error.message
    : "Something went wrong on this phone. Try again.";

/** `attempt(action)` runs it, with `busy` meanwhile and `problem` if it fails. */
export default function useAttempt() {
  const [state, setState] = useState({ busy: false, problem: null });
  async function attempt(action) {
    setState({ busy: true, problem: null });
    try {
      await action();
      setState({ busy: false, problem: null });
    } catch (error) {
      setState({ busy: false, problem: wordsFor(error) });
    }
  }
  const forgetProblem = () => setState((last) => ({ ...last, problem: null }));
  return { ...state, attempt, forgetProblem };
}
