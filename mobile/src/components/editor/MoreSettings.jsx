import Row from "../Row";
import RowGroup from "../RowGroup";
import Fault from "./fields/Fault";
import SwitchField from "./fields/SwitchField";
import { switchesOf, topicsOf } from "./topics";

export default function MoreSettings({ editor, field, onOpen }) {
  const { row, edit } = editor;
  return (
    <RowGroup>
      {topicsOf(row).map((topic) => {
        const fault = topic.fields
          .map((name) => field.at(name).fault)
          .find(Boolean);
        return (
          <Row
            key={topic.title}
            icon={topic.icon}
            tone={fault && "red"}
            title={topic.title}
            subtitle={topic.summary(editor)}
            onPress={() => onOpen(topic)}
          >
            {fault && <Fault reason={fault} />}
          </Row>
        );
      })}
      {switchesOf(row).map(({ name, change, ...words }) => (
        <SwitchField
          key={name}
          {...words}
          field={field.at(name)}
          {...(change && {
            onChange: (on) => edit((draft) => change(draft, row.id, on)),
          })}
        />
      ))}
    </RowGroup>
  );
}
