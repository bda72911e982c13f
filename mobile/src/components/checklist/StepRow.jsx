import { describeAnswer, flagsOf } from "@rules";
import { shortDay } from "@/utils/dates";
import { Check, Circle, CircleAlert, Minus, TriangleAlert } from "../icons";
import Row from "../Row";

function stateOf(item) {
  const answer = describeAnswer(item);
  if (item.state === "remembered") {
    const since = item.remembered ? ` · ${shortDay(item.remembered.date)}` : "";
    return { icon: Check, tone: "neutral", subtitle: answer + since };
  }
  if (!item.done && item.step.required) {
    return {
      icon: CircleAlert,
      tone: "red",
      subtitle: `Required · ${item.needs}`,
    };
  }
  if (flagsOf(item).length > 0) {
    const word = item.outOfRange ? "Out of range" : "Flagged";
    return {
      icon: TriangleAlert,
      tone: "amber",
      subtitle: `${answer} · ${word}`,
    };
  }
  if (item.value === null) {
    return {
      icon: item.computed ? Minus : Circle,
      tone: "neutral",
      subtitle: answer,
    };
  }
  return { icon: Check, tone: "green", subtitle: answer };
}

/** A step with its answer and state, leading to that step. `underPart` is for when a heading names its part. */
export default function StepRow({ item, underPart, onOpen, children }) {
  return (
    <Row
      guarded
      title={underPart && item.part ? item.step.label : item.title}
      {...stateOf(item)}
      onPress={() => onOpen(item.id)}
    >
      {children}
    </Row>
  );
}
