import { changeRow, isStepRow } from "@rules";
import { useState } from "react";
import Button from "../Button";
import { ChevronDown, ChevronUp } from "../icons";
import Sheet from "../Sheet";
import fieldOf from "./fields/fieldOf";
import MoreSettings from "./MoreSettings";
import SectionFields from "./SectionFields";
import StepFields from "./StepFields";
import { topicAt } from "./topics";

/**
 * The form of one step or section. `editor` is {draft, row, others, edit, newId},
 * and `topic` is the one whose sheet is open.
 */
export default function RowForm({
  editor,
  problems,
  topic,
  onTopic,
  onDetailsLayout,
}) {
  const { row, edit } = editor;
  const [wantsMore, setWantsMore] = useState(!isStepRow(row));
  const showsMore = wantsMore || problems.some(({ path }) => topicAt(path));
  const field = fieldOf({
    holder: row,
    problems,
    change: (change) => edit((draft) => changeRow(draft, row.id, change)),
  });
  const Fields = isStepRow(row) ? StepFields : SectionFields;
  const closeTopic = () => {
    setWantsMore(true);
    onTopic(null);
  };
  return (
    <>
      <Fields {...{ editor, field, onDetailsLayout }} />
      {isStepRow(row) && (
        <Button
          variant="quiet"
          title="More"
          aria-expanded={showsMore}
          iconAfter={showsMore ? ChevronUp : ChevronDown}
          onPress={() => setWantsMore(!showsMore)}
        />
      )}
      {showsMore && <MoreSettings {...{ editor, field }} onOpen={onTopic} />}
      {topic && (
        <Sheet
          visible
          title={topic.title}
          onClose={closeTopic}
          footer={<Button title="Done" onPress={closeTopic} />}
        >
          <topic.Form editor={editor} field={field} />
        </Sheet>
      )}
    </>
  );
}
