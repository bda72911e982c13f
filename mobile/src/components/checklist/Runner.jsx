import { useCallback, useEffect, useRef, useState } from "react";
import Dialog from "../Dialog";
import { X } from "../icons";
import Screen from "../Screen";
import CantDoSheet from "./CantDoSheet";
import Overview from "./Overview";
import ProgressBar from "./ProgressBar";
import SavedPill from "./SavedPill";
import SaveFailure from "./SaveFailure";
import StepBody, { opensKeyboard } from "./StepBody";
import StepButtons from "./StepButtons";
import StepCounter from "./StepCounter";
import Summary from "./Summary";
import SummaryButtons from "./SummaryButtons";
import TypoQuestion from "./TypoQuestion";
import useAndroidBack from "./useAndroidBack";

/** A checklist, one step on a screen, then its summary. `run` is the state of stores/run. */
export default function Runner({
  run,
  title,
  stop,
  practice = false,
  onLeave,
  onComplete,
  onSkip,
}) {
  const { item, evaluation, stepsBefore, saved, failure, doubt, actions } = run;
  const [sheet, setSheet] = useState(null);
  const closeSheet = () => setSheet(null);
  const askWhyNot = useCallback(
    () => actions.onThisStep(() => setSheet("cantDo")),
    [actions],
  );
  const leave = useCallback(async () => {
    if (await actions.prepareToLeave()) onLeave();
    else setSheet("unsaved");
  }, [actions, onLeave]);
  useAndroidBack(leave);
  const body = useRef(null);
  useEffect(() => {
    body.current?.scrollTo({ y: 0, animated: false });
  }, [run.place]);
  const total = evaluation.asked.length;

  const counter = (
    <StepCounter
      {...{ item, stepsBefore, total }}
      fallback={title}
      onPress={() => actions.settle(() => setSheet("overview"))}
    />
  );
  const footer = item ? (
    <>
      {failure && <SaveFailure failure={failure} />}
      <StepButtons run={run} onCantDo={askWhyNot} />
    </>
  ) : (
    <SummaryButtons run={run} onComplete={onComplete} />
  );

  return (
    <>
      <Screen
        backIcon={X}
        backLabel="Leave the checklist"
        onBack={leave}
        middle={counter}
        right={<SavedPill saved={saved} practice={practice} />}
        pinned={<ProgressBar done={stepsBefore} total={total} />}
        scroll={Boolean(item) && opensKeyboard(item)}
        scrollRef={body}
        footer={footer}
      >
        {item ? <StepBody run={run} /> : <Summary run={run} />}
      </Screen>
      {sheet === "overview" && (
        <Overview {...{ run, title, stop, onSkip }} onClose={closeSheet} />
      )}
      {sheet === "cantDo" && <CantDoSheet run={run} onClose={closeSheet} />}
      {sheet === "unsaved" && (
        <Dialog
          visible
          danger
          title="This step is not saved"
          message="If you leave now, you will have to answer it again."
          confirmTitle="Leave anyway"
          cancelTitle="Stay"
          onConfirm={onLeave}
          onCancel={closeSheet}
        />
      )}
      {doubt && !doubt.error && (
        <TypoQuestion
          step={item.step}
          doubt={doubt}
          onChoose={actions.resolveDoubt}
          onClose={actions.dismissDoubt}
        />
      )}
    </>
  );
}
