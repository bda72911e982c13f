import { outlineOf, rowName } from "@rules";
import Row from "../Row";
import RowGroup from "../RowGroup";
import Sheet from "../Sheet";
import Text from "../Text";
import Fault from "./fields/Fault";
import { topicAt } from "./topics";

const MOST_SHOWN = 20;

const FIELD_NAMES = {
  name: "Checklist name",
  keepYears: "Legal record",
  label: "Label",
  title: "Section title",
  unit: "Unit",
  min: "Minimum",
  max: "Maximum",
  minPhotos: "Photos needed",
  options: "Options",
  products: "Products",
  repeat: "Repeat",
};

function titleOf(line) {
  if (!line) return "This checklist";
  const place = line.number ? `Step ${line.number}` : "Section";
  return `${place}: ${rowName(line.row)}`;
}

/** Each refusal leads to the place where it is mended. */
export default function ProblemsSheet({
  title,
  draft,
  problems,
  onPick,
  onClose,
}) {
  const outline = outlineOf(draft);
  return (
    <Sheet visible title={title} onClose={onClose}>
      <RowGroup>
        {problems.slice(0, MOST_SHOWN).map((problem, index) => (
          <Row
            key={index}
            title={titleOf(outline.find(({ id }) => id === problem.rowId))}
            subtitle={
              topicAt(problem.path)?.title ?? FIELD_NAMES[problem.path[0]]
            }
            onPress={() => onPick(problem)}
          >
            <Fault reason={problem.reason} />
          </Row>
        ))}
      </RowGroup>
      {problems.length > MOST_SHOWN && (
        <Text tone="soft" className="text-center">
          And {problems.length - MOST_SHOWN} more.
        </Text>
      )}
    </Sheet>
  );
}
