import { useState } from "react";
import { reportableNotes, usualNoteIds } from "@rules";
import Button from "../Button";
import Choice from "../Choice";
import { Printer, Share } from "../icons";
import Notice from "../Notice";
import Sheet from "../Sheet";
import Text from "../Text";
import useAttempt from "../useAttempt";

/** `onSend(way, noteIds)` makes the report, where `way` is "share" or "print". */
export default function ReportSheet({ evaluation, pictures, onSend, onClose }) {
  const [noteIds, setNoteIds] = useState(() => usualNoteIds(evaluation));
  const [chosenWay, setChosenWay] = useState(null);
  const { attempt, busy, problem } = useAttempt();
  const notes = reportableNotes(evaluation);
  const absent = pictures.filter(({ absence }) => absence).length;
  const isLoading = pictures.some(({ absence }) => absence === "loading");

  const sending = (way) => ({
    busy: busy && chosenWay === way,
    disabled: isLoading || (busy && chosenWay !== way),
    onPress() {
      setChosenWay(way);
      attempt(() => onSend(way, noteIds));
    },
  });

  return (
    <Sheet
      visible
      title="Visit report"
      onClose={onClose}
      footer={
        <>
          <Button
            title="Share report"
            icon={Share}
            reason={isLoading ? "Loading the photos…" : undefined}
            {...sending("share")}
          />
          <Button
            title="Print"
            variant="quiet"
            icon={Printer}
            {...sending("print")}
          />
        </>
      }
    >
      {problem && (
        <Notice
          tone="red"
          title="The report could not be made"
          message={problem}
        />
      )}
      <Text tone="soft">
        The answers, photos and signature, for a customer or an inspector. Gate
        and access notes are left out.
      </Text>
      {absent > 0 && !isLoading && (
        <Notice
          tone="amber"
          message={`${absent === 1 ? "1 picture is" : `${absent} pictures are`} not on this phone yet. The report will say so.`}
        />
      )}
      {notes.length > 0 && (
        <Choice
          multiple
          label="Notes to include"
          options={notes.map(({ id, title, value }) => ({
            value: id,
            label: title,
            hint: value,
          }))}
          value={noteIds}
          onChange={setNoteIds}
        />
      )}
    </Sheet>
  );
}
