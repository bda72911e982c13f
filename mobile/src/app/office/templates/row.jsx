import {
  deleteHeading,
  deleteRow,
  duplicateRow,
  isStepRow,
  outlineOf,
  rowProblems,
} from "@rules";
import { useEffect, useMemo, useRef, useState } from "react";
import { View } from "react-native";
import Button from "@/components/Button";
import DeleteRowDialog from "@/components/editor/DeleteRowDialog";
import RowForm from "@/components/editor/RowForm";
import { topicAt } from "@/components/editor/topics";
import { Copy, Trash } from "@/components/icons";
import Screen from "@/components/Screen";
import { newId } from "@/stores/data";
import {
  editDraft,
  useEditor,
  useOpenDraft,
  useSavedTemplates,
} from "@/stores/templateEditor";

const AT_THE_TOP = ["label", "title"];

const problemsOf = (rowId, rows, others) =>
  rowProblems(rows, others).filter(
    (problem) => problem.rowId === rowId && problem.path.length > 0,
  );

/** Going back from a row that was added and never touched takes it out again. */
function useDropIfUntouched(navigation, row, isNew) {
  const [blank] = useState(isNew ? row : null);
  useEffect(
    () =>
      navigation.addListener("beforeRemove", () => {
        if (!useEditor.getState().draft.rows.includes(blank)) return;
        editDraft((draft) => deleteRow(draft, blank.id));
      }),
    [navigation, blank],
  );
}

export default function TemplateRowScreen({ navigation, route }) {
  const { rowId, isNew, faultAt } = route.params;
  const draft = useOpenDraft(rowId);
  const { others } = useSavedTemplates();
  const { row, number, section } = outlineOf(draft).find(
    ({ id }) => id === rowId,
  );
  const [refusals, setRefusals] = useState(faultAt ? 1 : 0);
  const [topic, setTopic] = useState(faultAt ? topicAt(faultAt) : null);
  const [deleting, setDeleting] = useState(false);
  const scrollRef = useRef(null);
  const detailsTop = useRef(null);
  useDropIfUntouched(navigation, row, isNew);

  const checkedRows = refusals > 0 ? draft.rows : null;
  const problems = useMemo(
    () => (checkedRows ? problemsOf(rowId, checkedRows, others) : []),
    [rowId, checkedRows, others],
  );

  function scrollTo(path) {
    if (topicAt(path)) return;
    const y = AT_THE_TOP.includes(path[0]) ? 0 : detailsTop.current;
    scrollRef.current?.scrollTo({ y });
  }

  function onDetailsLayout({ nativeEvent }) {
    const isFirst = detailsTop.current === null;
    detailsTop.current = nativeEvent.layout.y;
    if (isFirst && faultAt) scrollTo(faultAt);
  }

  function done() {
    const [first] = problemsOf(rowId, draft.rows, others);
    if (!first) return navigation.goBack();
    setRefusals(refusals + 1);
    setTopic(topicAt(first.path));
    scrollTo(first.path);
  }

  function duplicate() {
    const copy = duplicateRow(draft, rowId, newId);
    editDraft(() => copy.draft);
    navigation.replace("TemplateRow", { rowId: copy.id });
  }

  function remove({ keepSteps }) {
    setDeleting(false);
    editDraft((latest) =>
      (keepSteps ? deleteHeading : deleteRow)(latest, rowId),
    );
    navigation.goBack();
  }

  return (
    <Screen
      title={isStepRow(row) ? `Step ${number}` : "Section"}
      subtitle={(isStepRow(row) && section?.title) || draft.name}
      onBack={navigation.goBack}
      scrollRef={scrollRef}
      footer={<Button title="Done" onPress={done} />}
    >
      <RowForm
        // Each refusal opens the form afresh, at what is wrong.
        key={refusals}
        editor={{ draft, row, others, newId, edit: editDraft }}
        {...{ problems, topic, onDetailsLayout }}
        onTopic={setTopic}
      />
      <View className="flex-row gap-2">
        <Button
          className="flex-1"
          variant="quiet"
          icon={Copy}
          title="Duplicate"
          onPress={duplicate}
        />
        <Button
          className="flex-1"
          variant="danger"
          icon={Trash}
          title="Delete"
          onPress={() => setDeleting(true)}
        />
      </View>
      {deleting && (
        <DeleteRowDialog
          {...{ draft, row }}
          onDelete={remove}
          onCancel={() => setDeleting(false)}
        />
      )}
    </Screen>
  );
}
