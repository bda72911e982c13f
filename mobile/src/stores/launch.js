import { useEffect, useState } from "react";
import { watchInviteLinks } from "./joining";
import { restorePreferences } from "./preferences";
import { startApp } from "./startup";

/** Starts the app's services. True once the phone's preferences are known. */
export function useLaunch() {
  const [launched, setLaunched] = useState(false);
  useEffect(startApp, []);
  useEffect(() => {
    restorePreferences().then(() => setLaunched(true));
  }, []);
  // A link's code must land on top of the remembered one, not under it.
  useEffect(() => (launched ? watchInviteLinks() : undefined), [launched]);
  return launched;
}
