import {
  addRow,
  blankSection,
  blankStep,
  contentOfDraft,
  draftOf,
  draftProblems,
  rowWithSteps,
  saveTheSame,
  withType,
} from "@rules";
import { useCallback, useEffect, useMemo, useRef, useState } from "react";
import { View } from "react-native";
import Button from "@/components/Button";
import AddRowSheet from "@/components/editor/AddRowSheet";
import fieldOf from "@/components/editor/fields/fieldOf";
import Outline from "@/components/editor/Outline";
import OutlineFooter from "@/components/editor/OutlineFooter";
import OutlineHeader from "@/components/editor/OutlineHeader";
import ProblemsSheet from "@/components/editor/ProblemsSheet";
import RecordSheet from "@/components/editor/RecordSheet";
import useOutlineProblems from "@/components/editor/useOutlineProblems";
import IconButton from "@/components/IconButton";
import { Play, Plus } from "@/components/icons";
import Screen from "@/components/Screen";
import useDiscardGuard from "@/components/useDiscardGuard";
import { messageOf, newId } from "@/stores/data";
import {
  dropDraft,
  editDraft,
  saveOpenDraft,
  useEditor,
  useOpenDraft,
  useSavedTemplates,
} from "@/stores/templateEditor";
import toast from "@/utils/toast";

const blankRow = (type) =>
  type === "section"
    ? blankSection(newId())
    : withType(blankStep(type, newId()), type, newId);

function useChanged(draft) {
  const opening = useEditor((state) => state.opening);
  const changed = useMemo(
    () => !opening || !saveTheSame(draft, opening),
    [draft, opening],
  );
  useEffect(() => {
    if (!changed && draft !== opening) dropDraft();
  }, [changed, draft, opening]);
  return changed;
}

export default function TemplateEditorScreen({ navigation }) {
  const draft = useOpenDraft();
  const baseVersionId = useEditor((state) => state.baseVersionId);
  const keeping = useEditor((state) => state.keeping);
  const { current, others, loading } = useSavedTemplates();
  const changed = useChanged(draft);
  const { allowLeaving, discardDialog } = useDiscardGuard(changed, dropDraft);
  const [sheet, setSheet] = useState(null);
  const [wasRefused, setWasRefused] = useState(false);
  const [saving, setSaving] = useState(false);
  const listRef = useRef(null);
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
    const row = blankRow(type);
    const afterId = sectionId && rowWithSteps(draft, sectionId).at(-1).id;
    closeSheet();
    editDraft((latest) => addRow(latest, row, afterId));
    if (!sectionId) listRef.current.scrollToEnd({ animated: false });
    openRow(row.id, { isNew: true });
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
    else listRef.current.scrollToTop({ animated: true });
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
      scroll={false}
      title={baseVersionId ? "Edit checklist" : "New checklist"}
      subtitle={statusWords({ changed, keeping, current })}
      onBack={navigation.goBack}
      right={
        <IconButton
          variant="bar"
          icon={Play}
          label="Preview"
          onPress={preview}
        />
      }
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
      <Outline
        rows={draft.rows}
        problems={problems.ofRows}
        listRef={listRef}
        onOpen={openRow}
        onAddTo={addTo}
        header={
          <OutlineHeader
            field={field}
            newerVersion={isBehind ? current.version : null}
            unkept={keeping === "failed"}
            onReorder={() => navigation.navigate("TemplateOrder")}
          />
        }
        footer={
          <OutlineFooter
            field={field}
            onRecord={() => setSheet({ record: true })}
          />
        }
      />
      {sheet?.add && (
        <AddRowSheet
          title="Add"
          offersSection={!sheet.add.sectionId}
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
      {discardDialog}
    </Screen>
  );
}

function statusWords({ changed, keeping, current }) {
  if (changed) return keeping === "kept" ? "Draft kept on this phone" : "Draft";
  return current ? `Version ${current.version}` : "Not saved yet";
}
