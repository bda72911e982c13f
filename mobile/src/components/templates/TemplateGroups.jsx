import { counted } from "@/utils/counted";
import Button from "../Button";
import IconButton from "../IconButton";
import { Ellipsis, Pencil } from "../icons";
import Row from "../Row";
import RowGroup from "../RowGroup";

const summary = ({ steps, version }) =>
  `${counted(steps.length, "step")} · Version ${version}`;

export default function TemplateGroups({
  templates,
  archived,
  unsaved,
  onEdit,
  onMore,
  onRestore,
}) {
  return (
    <>
      {unsaved.length > 0 && (
        <RowGroup title="Not saved yet">
          {unsaved.map((each) => {
            const name = each.draft.name.trim() || "New checklist";
            return (
              <Row
                key={each.id}
                icon={Pencil}
                tone="amber"
                title={name}
                label={`Continue editing ${name}`}
                subtitle="Continue editing"
                onPress={() => onEdit(each)}
              />
            );
          })}
        </RowGroup>
      )}
      {templates.length > 0 && (
        <RowGroup
          title={unsaved.length + archived.length > 0 ? "In use" : undefined}
        >
          {templates.map((template) => (
            <Row
              key={template.id}
              title={template.name}
              subtitle={summary(template)}
              onPress={() => onEdit(template)}
              actions={
                <IconButton
                  icon={Ellipsis}
                  label={`More for ${template.name}`}
                  onPress={() => onMore(template)}
                />
              }
            />
          ))}
        </RowGroup>
      )}
      {archived.length > 0 && (
        <RowGroup title="Archived">
          {archived.map((template) => (
            <Row
              key={template.id}
              title={template.name}
              subtitle={summary(template)}
              actions={
                <Button
                  variant="quiet"
                  title="Bring back"
                  label={`Bring back ${template.name}`}
                  onPress={() => onRestore(template)}
                />
              }
            />
          ))}
        </RowGroup>
      )}
    </>
  );
}
