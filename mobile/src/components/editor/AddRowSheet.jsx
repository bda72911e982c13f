import { rowName } from "@rules";
import Button from "../Button";
import { Layers } from "../icons";
import Row from "../Row";
import RowGroup from "../RowGroup";
import Sheet from "../Sheet";
import { stepTypeOptions } from "./stepTypes";

/** Adds to `section`, or else at the end. `onPick` gets a step's type, or "section". */
export default function AddRowSheet({ section, onPick, onClose }) {
  return (
    <Sheet
      visible
      title={section ? `Add to “${rowName(section)}”` : "Add a step"}
      onClose={onClose}
      footer={
        !section && (
          <Button
            variant="quiet"
            icon={Layers}
            title="Add a section"
            onPress={() => onPick("section")}
          />
        )
      }
    >
      <RowGroup>
        {stepTypeOptions.map(({ value, icon, label, hint }) => (
          <Row
            key={value}
            icon={icon}
            title={label}
            subtitle={hint}
            onPress={() => onPick(value)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
