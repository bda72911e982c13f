import {
  addRow,
  blankRow,
  contentOfDraft,
  draftOf,
  draftProblems,
  inMetric,
  rowWithSteps,
  saveTheSame,
} from "@rules";
import { useCallback, useRef, useState } from "react";
import { View } from "react-native";
import Button from "@/components/Button";
import AddRowSheet from "@/components/editor/AddRowSheet";
import fieldOf from "@/components/editor/fields/fieldOf";
import MetricDialog from "@/components/editor/MetricDialog";
import Outline from "@/components/editor/Outline";
import OutlineFooter from "@/components/editor/OutlineFooter";
import OutlineHeader from "@/components/editor/OutlineHeader";
import ProblemsSheet from "@/components/editor/ProblemsSheet";
import RecordSheet from "@/components/editor/RecordSheet";
import useOutlineProblems from "@/components/editor/useOutlineProblems";
import { Plus } from "@/components/icons";
import Screen from "@/components/Screen";
import useDiscardGuard from "@/components/useDiscardGuard";
import { messageOf, newId } from "@/stores/data";
import {
  dropDraft,
  editDraft,
  saveOpenDraft,
  useDraftChanged,
  useEditor,
  useOpenDraft,
  useSavedTemplates,
} from "@/stores/templateEditor";
import toast from "@/utils/toast";

function statusWords({ changed, keeping, current }) {
  if (changed) return keeping === "kept" ? "Draft kept" : "Draft";
  return current ? `Version ${current.version}` : "Not saved yet";
}

export default function TemplateEditorScreen({ navigation }) {
  const draft = useOpenDraft();
  const baseVersionId = useEditor((state) => state.baseVersionId);
  const keeping = useEditor((state) => state.keeping);
  const { current, others, loading } = useSavedTemplates();
  const changed = useDraftChanged(draft);
  const { allowLeaving, discardDialog } = useDiscardGuard(changed, dropDraft);
  const [sheet, setSheet] = useState(null);
  const [wasRefused, setWasRefused] = useState(false);
  const [saving, setSaving] = useState(false);
  const scrollRef = useRef(null);
  const problems = useOutlineProblems(draft, others, wasRefused);
  const field = fieldOf({
    holder: draft,
    problems: problems.ofChecklist,
    change: editDraft,
  });

  const closeSheet = () => setSheet(null);
  const addTo = useCallback(
    (sectionId) => setSheet({ add: { sectionId } }),
    [],
  );
  const openRow = useCallback(
    (rowId, params) => navigation.navigate("TemplateRow", { rowId, ...params }),
    [navigation],
  );

  function add(type) {
    const { sectionId } = sheet.add;
    const row = blankRow(type, newId);
    const afterId = sectionId && rowWithSteps(draft, sectionId).at(-1).id;
    closeSheet();
    editDraft((latest) => addRow(latest, row, afterId));
    if (!sectionId) scrollRef.current.scrollToEnd({ animated: false });
    openRow(row.id, { isNew: true });
  }

  function convert() {
    closeSheet();
    editDraft(inMetric);
    toast("Converted to metric");
  }

  function passes(verb) {
    const found = draftProblems(draft, others);
    if (found.length === 0) return true;
    setWasRefused(true);
    setSheet({ refused: { title: `Fix before you ${verb}`, problems: found } });
    return false;
  }

  function leadTo({ rowId, path }) {
    closeSheet();
    if (rowId && path.length > 0) openRow(rowId, { faultAt: path });
    else if (rowId || path[0] === "steps") addTo(rowId);
    else if (path[0] === "keepYears") setSheet({ record: true });
    else scrollRef.current.scrollTo({ y: 0 });
  }

  async function save() {
    const isSame =
      current && (!changed || saveTheSame(draft, draftOf(current)));
    if (!isSame && !passes("save")) return;
    setSaving(true);
    try {
      const saved = isSame ? dropDraft() : await saveOpenDraft();
      toast(saved ? `Saved as version ${saved.version}` : "No changes to save");
      allowLeaving();
      navigation.popTo("Templates");
    } catch (error) {
      toast(messageOf(error), "red");
      setSaving(false);
    }
  }

  const preview = () =>
    passes("preview") &&
    navigation.navigate("Practice", { content: contentOfDraft(draft) });

  const isBehind = current && !saving && current.versionId !== baseVersionId;
  return (
    <Screen
      scrollRef={scrollRef}
      title={baseVersionId ? "Edit checklist" : "New checklist"}
      subtitle={statusWords({ changed, keeping, current })}
      onBack={navigation.goBack}
      right={<Button variant="quiet" title="Preview" onPress={preview} />}
      footer={
        <View className="flex-row gap-2">
          <Button
            tall
            className="flex-1"
            variant="quiet"
            icon={Plus}
            title="Add"
            onPress={() => addTo()}
          />
          <Button
            className="flex-1"
            title="Save"
            busy={saving || loading}
            onPress={save}
          />
        </View>
      }
    >
      <OutlineHeader
        field={field}
        newerVersion={isBehind ? current.version : null}
        unkept={keeping === "failed"}
        onReorder={() => navigation.navigate("TemplateOrder")}
      />
      <Outline
        rows={draft.rows}
        problems={problems.ofRows}
        onOpen={openRow}
        onAddTo={addTo}
      />
      <OutlineFooter
        field={field}
        onRecord={() => setSheet({ record: true })}
        onMetric={() => setSheet({ metric: true })}
      />
      {sheet?.add && (
        <AddRowSheet
          section={draft.rows.find(({ id }) => id === sheet.add.sectionId)}
          onPick={add}
          onClose={closeSheet}
        />
      )}
      {sheet?.refused && (
        <ProblemsSheet
          {...sheet.refused}
          draft={draft}
          onPick={leadTo}
          onClose={closeSheet}
        />
      )}
      {sheet?.record && (
        <RecordSheet field={field.at("keepYears")} onClose={closeSheet} />
      )}
      {sheet?.metric && (
        <MetricDialog draft={draft} onConfirm={convert} onCancel={closeSheet} />
      )}
      {discardDialog}
    </Screen>
  );
}
