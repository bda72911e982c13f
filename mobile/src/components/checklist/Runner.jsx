import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useState } from "react";
import { BackHandler, Platform } from "react-native";
import Dialog from "../Dialog";
import { X } from "../icons";
import CantDoSheet from "./CantDoSheet";
import Overview from "./Overview";
import ProgressBar from "./ProgressBar";
import SavedPill from "./SavedPill";
import StepCounter from "./StepCounter";
import StepScreen from "./StepScreen";
import Summary from "./Summary";
import TypoQuestion from "./TypoQuestion";

// These steps hold no state of their own, and redrawing a screen is much quicker than rebuilding it.
const SHARE_A_SCREEN = ["check", "choice", "reading"];

const screenKey = ({ id, step }) =>
  SHARE_A_SCREEN.includes(step.type) ? "shared" : id;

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
  const { item, evaluation, stepsBefore, saved, doubt, actions } = run;
  const [sheet, setSheet] = useState(null);
  const closeSheet = () => setSheet(null);
  const askWhyNot = useCallback(() => setSheet("cantDo"), []);
  // Typed input stays as a draft. A photo or a tap that failed to save does not.
  const wouldLoseWork = Boolean(run.failure?.retry) && !run.drafts[item?.id];
  const leave = useCallback(async () => {
    let settled = false;
    await actions.settle(() => (settled = true));
    if (settled || !wouldLoseWork) onLeave();
    else setSheet("unsaved");
  }, [actions, onLeave, wouldLoseWork]);
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== "android") return;
      const back = BackHandler.addEventListener("hardwareBackPress", () => {
        leave();
        return true;
      });
      return () => back.remove();
    }, [leave]),
  );
  const total = evaluation.asked.length;

  const header = {
    backIcon: X,
    backLabel: "Leave the checklist",
    onBack: leave,
    middle: (
      <StepCounter
        {...{ item, stepsBefore, total }}
        fallback={title}
        onPress={() => actions.settle(() => setSheet("overview"))}
      />
    ),
    right: <SavedPill saved={saved} practice={practice} />,
    pinned: <ProgressBar done={stepsBefore} total={total} />,
  };

  return (
    <>
      {item ? (
        <StepScreen
          key={screenKey(item)}
          run={run}
          header={header}
          onCantDo={askWhyNot}
        />
      ) : (
        <Summary {...{ run, header, title, onComplete }} />
      )}
      {sheet === "overview" && (
        <Overview {...{ run, title, stop, onSkip }} onClose={closeSheet} />
      )}
      {sheet === "cantDo" && (
        <CantDoSheet onGive={actions.cantDo} onClose={closeSheet} />
      )}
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
