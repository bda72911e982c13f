import { Layers } from "../icons";
import Row from "../Row";
import RowGroup from "../RowGroup";
import Sheet from "../Sheet";
import { stepTypeOptions } from "./stepTypes";

/** `onPick` gets a step's type, or "section". */
export default function AddRowSheet({ title, offersSection, onPick, onClose }) {
  return (
    <Sheet visible title={title} onClose={onClose}>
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
      {offersSection && (
        <RowGroup>
          <Row
            icon={Layers}
            tone="dark"
            title="Section"
            subtitle="A heading over steps. It can repeat for each pool, zone or room."
            onPress={() => onPick("section")}
          />
        </RowGroup>
      )}
    </Sheet>
  );
}
