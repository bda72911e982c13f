import { LIMITS } from "@rules";
import { RotateCcw } from "../../icons";
import TextField from "../../TextField";
import PreviousValues from "../PreviousValues";
import StepTitle from "../StepTitle";
import Suggestions from "../Suggestions";

function withPhrase(text, phrase) {
  const before = text.trim();
  if (!before) return phrase;
  return `${before}${/[.!?,;:]$/.test(before) ? "" : "."} ${phrase}`;
}

export default function NoteStep({ item, draft, lastAnswer, actions }) {
  const { step } = item;
  const text = draft?.text ?? item.value ?? "";
  const write = (words) =>
    actions.editDraft({ text: words.slice(0, LIMITS.noteLength) });
  const offersLast = step.offerLast && lastAnswer && lastAnswer !== text;
  return (
    <>
      <StepTitle item={item} />
      <PreviousValues item={item} />
      <TextField
        multiline
        hideLabel
        label={item.title}
        placeholder="Type here"
        maxLength={LIMITS.noteLength}
        value={text}
        onChangeText={write}
      />
      {offersLast && (
        <Suggestions words={[lastAnswer]} icon={RotateCcw} onPick={write} />
      )}
      <Suggestions
        words={step.phrases.filter((phrase) => !text.includes(phrase))}
        onPick={(phrase) => write(withPhrase(text, phrase))}
      />
    </>
  );
}
