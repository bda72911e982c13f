import { PURGE_AFTER_DAYS, providerName } from "@rules";
import { WifiOff } from "../icons";
import Notice from "../Notice";

const notices = {
  cancelled: () => ({ title: "Sign-in cancelled" }),
  offline: () => ({
    tone: "amber",
    icon: WifiOff,
    title: "Connect to sign in",
    message: "The server can't be reached. Find signal or Wi-Fi.",
  }),
  providerDown: (name) => ({
    tone: "amber",
    title: `${name} didn't answer`,
    message: "Try again in a minute.",
  }),
  blocked: () => ({
    tone: "amber",
    title: "The sign-in window was blocked",
    message: "Allow pop-ups for this page, then try again.",
  }),
  refused: (name) => ({
    tone: "red",
    title: `Sign-in with ${name} was refused`,
    message: "Try again. If it keeps happening, tell your office.",
  }),
  noProviders: () => ({
    tone: "amber",
    title: "Sign-in is not set up",
    message: "Ask whoever runs the server to add Apple or Google.",
  }),
  deletionRequested: () => ({
    tone: "green",
    title: "Deletion requested",
    message: `This phone is wiped. The server erases your personal data in ${PURGE_AFTER_DAYS} days.`,
  }),
};

export default function OutcomeNotice({ kind, provider }) {
  return <Notice {...notices[kind](providerName(provider))} />;
}
