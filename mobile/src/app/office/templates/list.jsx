import { useState } from "react";
import Button from "@/components/Button";
import EmptyState from "@/components/EmptyState";
import { Library, ListChecks, Plus } from "@/components/icons";
import Loading from "@/components/Loading";
import Notice from "@/components/Notice";
import Screen from "@/components/Screen";
import TemplateGroups from "@/components/templates/TemplateGroups";
import TemplateSheet from "@/components/templates/TemplateSheet";
import { messageOf } from "@/stores/data";
import {
  openBlank,
  openCopy,
  openTemplate,
  openUnsaved,
  setArchived,
  useTemplates,
  useUnsavedDrafts,
} from "@/stores/templateEditor";
import toast from "@/utils/toast";

async function archive({ id, name }, archived) {
  try {
    await setArchived(id, archived);
    toast(archived ? `${name} is archived` : `${name} is back`);
  } catch (error) {
    toast(messageOf(error), "red");
  }
}

export default function TemplatesScreen({ navigation }) {
  const queries = [useTemplates(), useTemplates(true), useUnsavedDrafts()];
  const [templates, archived, unsaved] = queries.map(({ data }) => data);
  const [sheet, setSheet] = useState(null);
  const isLoaded = queries.every(({ data }) => data);

  const editing =
    (open) =>
    (...input) => {
      open(...input);
      navigation.navigate("TemplateEditor");
    };
  const edit = (template) => {
    const draft = unsaved.find(({ id }) => id === template.id);
    if (draft) openUnsaved(draft);
    else openTemplate(template);
  };
  const showStarters = () => navigation.navigate("Starters");

  return (
    <Screen
      title="Checklists"
      onBack={navigation.goBack}
      footer={
        <Button
          title="New checklist"
          icon={Plus}
          disabled={!isLoaded}
          onPress={() => setSheet({})}
        />
      }
    >
      {queries.some(({ error }) => error) ? (
        <Notice
          tone="red"
          message="The checklists couldn't be read. Go back and try again."
        />
      ) : (
        !isLoaded && <Loading />
      )}
      {isLoaded && templates.length + unsaved.length === 0 && (
        <EmptyState
          icon={ListChecks}
          title="No checklists yet"
          message="Every job follows one. Start from a checklist written for your trade."
        >
          <Button
            variant="quiet"
            title="See the starters"
            icon={Library}
            onPress={showStarters}
          />
        </EmptyState>
      )}
      {isLoaded && (
        <TemplateGroups
          {...{ templates, archived, unsaved }}
          onEdit={editing(edit)}
          onMore={(template) => setSheet({ template })}
          onRestore={(template) => archive(template, false)}
        />
      )}
      {sheet && (
        <TemplateSheet
          template={sheet.template}
          templates={templates}
          onStarters={showStarters}
          onBlank={editing(openBlank)}
          onCopy={editing(openCopy)}
          onPreview={(content) => navigation.navigate("Practice", { content })}
          onArchive={(template) => archive(template, true)}
          onClose={() => setSheet(null)}
        />
      )}
    </Screen>
  );
}
