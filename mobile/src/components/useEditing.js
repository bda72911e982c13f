import { useNavigation } from "@react-navigation/native";
import toast from "@/utils/toast";
import useAttempt from "./useAttempt";
import useDiscardGuard from "./useDiscardGuard";

/**
 * Takes what `useForm` answered, if the screen has a form.
 * `frame` is the props of a `FormScreen`. `finish(write, message)` saves, says so
 * and leaves; if the write fails, the screen stays as it was. `message` may be a
 * function of what `write` answered.
 */
export default function useEditing({ changed = false, invalid } = {}) {
  const { goBack } = useNavigation();
  const { allowLeaving, discardDialog } = useDiscardGuard(changed);
  const { attempt, busy, problem } = useAttempt();
  const finish = (write, message, leave = () => goBack()) =>
    attempt(async () => {
      const saved = await write();
      allowLeaving();
      toast(typeof message === "function" ? message(saved) : message);
      leave(saved);
    });
  return {
    frame: { busy, problem, invalid, discardDialog, onBack: goBack },
    finish,
  };
}
