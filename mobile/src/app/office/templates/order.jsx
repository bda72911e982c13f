import {
  blocksOf,
  isStepRow,
  moveBlock,
  moveRow,
  rowName,
  rowProblems,
} from "@rules";
import { useDeferredValue, useMemo, useState } from "react";
import { View } from "react-native";
import Button from "@/components/Button";
import Choice from "@/components/Choice";
import ReorderList from "@/components/ReorderList";
import Screen from "@/components/Screen";
import Text from "@/components/Text";
import { newId } from "@/stores/data";
import { editDraft, useOpenDraft } from "@/stores/templateEditor";
import { counted } from "@/utils/counted";

const MODES = [
  { value: "steps", label: "Steps" },
  { value: "sections", label: "Sections" },
];

const stepItems = ({ rows }) =>
  rows.map((row) => ({
    id: row.id,
    name: rowName(row),
    isHeading: !isStepRow(row),
  }));

const sectionItems = (draft) =>
  blocksOf(draft).map((block) => ({
    id: block[0].id,
    name: rowName(isStepRow(block[0]) ? { type: "loose" } : block[0]),
    detail: counted(block.filter(isStepRow).length, "step"),
  }));

function useFaultyIds(rows) {
  const checked = useDeferredValue(rows);
  return useMemo(
    () => new Set(rowProblems(checked).map(({ rowId }) => rowId)),
    [checked],
  );
}

export default function TemplateOrderScreen({ navigation }) {
  const draft = useOpenDraft();
  const [mode, setMode] = useState("steps");
  const bySection = mode === "sections";
  const items = useMemo(
    () => (bySection ? sectionItems(draft) : stepItems(draft)),
    [bySection, draft],
  );
  const faultyIds = useFaultyIds(draft.rows);

  const renderItem = ({ id, name, detail, isHeading }) => {
    const isFaulty = faultyIds.has(id);
    return (
      <>
        <Text
          variant={isHeading ? "heading" : "caption"}
          numberOfLines={isFaulty || detail ? 1 : 2}
        >
          {name}
        </Text>
        {(isFaulty || detail) && (
          <Text
            variant="small"
            tone={isFaulty ? "red" : "soft"}
            numberOfLines={1}
          >
            {isFaulty ? "Needs fixing" : detail}
          </Text>
        )}
      </>
    );
  };

  return (
    <Screen
      scroll={false}
      title="Reorder"
      subtitle="Drag, or tap the arrows"
      onBack={navigation.goBack}
      pinned={
        (bySection || blocksOf(draft).length > 1) && (
          <View className="border-b border-divider px-4 py-2">
            <Choice
              hideLabel
              label="What to move"
              layout="split"
              options={MODES}
              value={mode}
              onChange={setMode}
            />
          </View>
        )
      }
      footer={<Button title="Done" onPress={navigation.goBack} />}
    >
      <ReorderList
        key={mode}
        items={items}
        labelOf={({ name }) => name}
        isFixed={({ isHeading }) => isHeading}
        renderItem={renderItem}
        onMove={(from, to) =>
          editDraft((latest) =>
            bySection
              ? moveBlock(latest, from, to, newId)
              : moveRow(latest, from, to),
          )
        }
      />
    </Screen>
  );
}
