import { useState } from "react";
import { counted } from "@/utils/counted";
import ReasonSheet from "../ReasonSheet";
import RowGroup from "../RowGroup";
import Toggle from "../Toggle";

const REASONS = [
  "Out of supplies",
  "No access",
  "Broken",
  "Not safe",
  "Don't know",
];

export default function CantDoSheet({
  run: { item, restOfPart, actions },
  onClose,
}) {
  const [forRestOfPart, setForRestOfPart] = useState(false);
  return (
    <ReasonSheet
      title="Why can't you do it?"
      reasons={REASONS}
      confirmTitle="Save reason"
      onConfirm={(reason) => actions.cantDo(reason, { forRestOfPart })}
      onClose={onClose}
    >
      {restOfPart.length > 0 && (
        <RowGroup>
          <Toggle
            title={`Also the rest of ${item.part.name}`}
            subtitle={counted(restOfPart.length, "more step")}
            value={forRestOfPart}
            onChange={setForRestOfPart}
          />
        </RowGroup>
      )}
    </ReasonSheet>
  );
}
