// What the screen is given to draw.
import { describeAnswer, flagsOf, isAnswered } from "@rules";
import { itemAt, restOfPart, stepsBefore } from "./moves";

export const viewOf = (evaluation, place) => ({
  evaluation,
  place,
  item: itemAt(evaluation, place),
  stepsBefore: stepsBefore(evaluation, place),
  restOfPart: restOfPart(evaluation, place),
  partCount: evaluation.items.flatMap(({ parts }) => parts ?? []).length,
});

/** What a write has just committed. */
export const receiptFor = (item) => ({
  id: item.id,
  type: item.step.type,
  label: item.step.type === "parts" ? item.title : item.step.label,
  answer: isAnswered(item) ? describeAnswer(item) : null,
  flagged: flagsOf(item).length > 0,
});

/** A tapped answer has no draft, so this is what keeps it on screen after a failed write. */
export const tappedValue = ({ step }, fields) =>
  ({
    check: fields.boolValue,
    reading: fields.numberValue,
    choice: fields.choices,
  })[step.type];
