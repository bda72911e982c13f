import ReasonSheet from "../ReasonSheet";

const REASONS = [
  "Out of supplies",
  "No access",
  "Broken",
  "Not safe",
  "Don't know",
];

export default function CantDoSheet({ onGive, onClose }) {
  return (
    <ReasonSheet
      title="Why can't you do it?"
      reasons={REASONS}
      confirmTitle="Save reason"
      onConfirm={onGive}
      onClose={onClose}
    />
  );
}
