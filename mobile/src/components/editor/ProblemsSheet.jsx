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

/** Six ranges that lean on one deleted step are one thing to mend. */
function withoutRepeats(problems) {
  const seen = new Set();
  return problems.filter(({ rowId, path, reason }) => {
    const name = [rowId, path[0], reason].join();
    return !seen.has(name) && seen.add(name);
  });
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
  const placeOf = ({ rowId }) =>
    titleOf(outline.find(({ id }) => id === rowId));
  const distinct = withoutRepeats(problems);
  return (
    <Sheet visible title={title} onClose={onClose}>
      <RowGroup>
        {distinct.slice(0, MOST_SHOWN).map((problem, index) => (
          <Row
            key={index}
            title={placeOf(problem)}
            label={`${placeOf(problem)}. ${problem.reason}`}
            subtitle={
              topicAt(problem.path)?.title ?? FIELD_NAMES[problem.path[0]]
            }
            onPress={() => onPick(problem)}
          >
            <Fault reason={problem.reason} />
          </Row>
        ))}
      </RowGroup>
      {distinct.length > MOST_SHOWN && (
        <Text tone="soft" className="text-center">
          And {distinct.length - MOST_SHOWN} more.
        </Text>
      )}
    </Sheet>
  );
}
