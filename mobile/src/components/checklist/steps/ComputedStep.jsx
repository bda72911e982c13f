import { formatNumber } from "@rules";
import Card from "../../Card";
import Notice from "../../Notice";
import Text from "../../Text";
import NumberDisplay from "../NumberDisplay";
import PreviousValues from "../PreviousValues";
import { readingWords } from "../readingWords";
import StepTitle from "../StepTitle";

export default function ComputedStep({ item }) {
  const { value, computed } = item;
  return (
    <>
      <StepTitle item={item} />
      {value === null ? (
        <Notice title="Can't be worked out" message={`${computed.gap}.`} />
      ) : (
        <>
          <NumberDisplay
            label="Reading"
            text={formatNumber(value)}
            {...readingWords(item, value)}
          />
          <Card>
            <Text variant="strong">Worked out for you</Text>
            <Text>{computed.working}</Text>
          </Card>
        </>
      )}
      <PreviousValues item={item} />
    </>
  );
}
