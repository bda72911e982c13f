import Choice from "../../Choice";
import Question from "../Question";

export default function ChoiceStep({ item, draft, actions }) {
  const { step } = item;
  const value = draft?.choices ?? item.value;
  const chooseOne = (id) =>
    actions.answer({ choices: [id] }, { movesOn: true });
  function chooseMany(choices) {
    const had = value ?? [];
    const added = choices.filter((id) => !had.includes(id));
    const dropped = had.filter((id) => !choices.includes(id));
    actions.editChoices((now) =>
      [...new Set([...now, ...added])].filter((id) => !dropped.includes(id)),
    );
  }
  return (
    <>
      <Question item={item} />
      <Choice
        guarded
        className="pb-1"
        label={step.multiple ? "Choose all that apply" : item.title}
        hideLabel={!step.multiple}
        multiple={step.multiple}
        options={step.options.map(({ id, label }) => ({ value: id, label }))}
        value={step.multiple ? value : value?.[0]}
        onChange={step.multiple ? chooseMany : chooseOne}
      />
    </>
  );
}
