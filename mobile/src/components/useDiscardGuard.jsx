import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useRef, useState } from "react";
import Dialog from "./Dialog";

/**
 * Asks before a changed form is left, by button, swipe or Back.
 * Render `discardDialog`, and call `allowLeaving()` after a save, before navigating away.
 */
export default function useDiscardGuard(changed, onDiscard) {
  const navigation = useNavigation();
  const allowed = useRef(false);
  const [heldAction, setHeldAction] = useState(null);

  usePreventRemove(changed, ({ data }) => {
    if (allowed.current) navigation.dispatch(data.action);
    else setHeldAction(data.action);
  });

  const discard = () => {
    setHeldAction(null);
    onDiscard?.();
    navigation.dispatch(heldAction);
  };

  return {
    allowLeaving() {
      allowed.current = true;
    },
    discardDialog: (
      <Dialog
        danger
        visible={heldAction !== null}
        title="Discard your changes?"
        message="They have not been saved."
        confirmTitle="Discard"
        cancelTitle="Keep editing"
        onConfirm={discard}
        onCancel={() => setHeldAction(null)}
      />
    ),
  };
}
