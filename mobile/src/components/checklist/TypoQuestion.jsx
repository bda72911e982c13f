import { formatAmount, formatNumber } from "@rules";
import Button from "../Button";
import Sheet from "../Sheet";
import Text from "../Text";

export default function TypoQuestion({ step, doubt, onChoose, onClose }) {
  const { value, meant } = doubt;
  const typed = formatNumber(value);
  const question =
    meant === null ? "Is that right?" : `Did you mean ${formatNumber(meant)}?`;
  const footer = (
    <>
      {meant === null ? (
        <Button guarded title="Change it" onPress={onClose} />
      ) : (
        <Button
          guarded
          title={`Use ${formatNumber(meant)}`}
          onPress={() => onChoose(meant)}
        />
      )}
      <Button
        guarded
        title={`Keep ${typed}`}
        variant="quiet"
        onPress={() => onChoose(value)}
      />
    </>
  );
  return (
    <Sheet
      visible
      title={`${typed}? ${question}`}
      footer={footer}
      onClose={onClose}
    >
      <Text tone="soft">
        {formatAmount(value, step.unit)} is very unusual for {step.label}. If
        you keep it, the office is told.
      </Text>
    </Sheet>
  );
}
