import ReasonSheet from "./ReasonSheet";

const REASONS = [
  "Gate locked",
  "Dog loose",
  "Weather",
  "Nobody home",
  "Customer asked",
  "Out of time",
];

/** `onSkip(reason)` gives a promise. The sheet closes itself once that succeeds. */
export default function SkipSheet({ visible, onSkip, onClose }) {
  if (!visible) return null;
  return (
    <ReasonSheet
      title="Why skip this job?"
      reasons={REASONS}
      confirmTitle="Skip job"
      onConfirm={onSkip}
      onClose={onClose}
    />
  );
}
