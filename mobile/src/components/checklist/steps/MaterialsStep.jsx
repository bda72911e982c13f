import { describeMaterial } from "@rules";
import { Check } from "../../icons";
import Notice from "../../Notice";
import Row from "../../Row";
import RowGroup from "../../RowGroup";
import StatusPill from "../../StatusPill";
import Text from "../../Text";
import DoseCard from "../DoseCard";
import FlaggedPill from "../FlaggedPill";
import MaterialSheet from "../MaterialSheet";
import { formFor, productsToOffer } from "../materialForm";
import StepTitle from "../StepTitle";

const NO_ADVICE = { suggestions: [], gaps: [], warning: null, rowsToCheck: [] };

export default function MaterialsStep({
  item,
  draft,
  failure,
  lastAnswer,
  actions,
}) {
  const rows = Array.isArray(item.value) ? item.value : [];
  const { suggestions, gaps, warning, rowsToCheck } = item.doses ?? NO_ADVICE;

  // Saving a dose again vouches for it against the readings as they now are.
  function saveRow(row) {
    const advice = suggestions.find(
      (each) => each.row.productId === row.productId,
    );
    const checked = { ...row, dose: (row.dose && advice?.row.dose) ?? null };
    const at = draft.index ?? draft.position;
    actions.editMaterials((now) => [
      ...now.slice(0, at),
      checked,
      ...now.slice(at + 1),
    ]);
  }

  return (
    <>
      <StepTitle item={item} cramped={suggestions.length > 1} />
      {item.problem && <FlaggedPill />}
      {warning && <Notice tone="red" title={warning} />}
      {rows.length > 0 && (
        <RowGroup>
          {rows.map((row, index) => (
            <Row
              key={index}
              icon={Check}
              tone="green"
              title={describeMaterial(row)}
              onPress={() => actions.editDraft(formFor(row, index))}
            >
              {rowsToCheck.includes(index) && (
                <StatusPill
                  tone="amber"
                  text="A reading changed. Check the amount"
                />
              )}
            </Row>
          ))}
        </RowGroup>
      )}
      {suggestions
        .filter(({ taken }) => !taken)
        .map((suggestion) => (
          <DoseCard
            key={suggestion.id}
            suggestion={suggestion}
            number={suggestions.indexOf(suggestion) + 1}
            count={suggestions.length}
            onTake={() =>
              actions.editMaterials((now) => [
                ...now.filter(
                  ({ productId }) => productId !== suggestion.row.productId,
                ),
                suggestion.row,
              ])
            }
          />
        ))}
      {suggestions
        .filter(({ taken, caution }) => taken && caution)
        .map(({ id, row, caution }) => (
          <Notice key={id} tone="amber" title={row.name} message={caution} />
        ))}
      {gaps.length > 0 && <Notice message={gaps.join("\n")} />}
      {rows.length > 0 && item.needs && (
        <Text variant="strong" tone="amber">
          {item.needs}
        </Text>
      )}
      {draft && (
        <MaterialSheet
          step={item.step}
          products={productsToOffer(item.step, lastAnswer)}
          form={draft}
          failure={failure}
          onChange={actions.editDraft}
          onSave={saveRow}
          onRemove={() =>
            actions.editMaterials(() =>
              rows.filter((_, index) => index !== draft.index),
            )
          }
          onClose={() => actions.editDraft(null)}
        />
      )}
    </>
  );
}
