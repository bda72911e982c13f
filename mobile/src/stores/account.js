import { openServerPage } from "@/services/device/webPage";
import { api } from "./data";
import { setInviteCode } from "./preferences";
import { useRemote } from "./remote";
import { joined, leftWorkspace, signOut, useSession } from "./session";
import { useSignIn } from "./signIn";
import { sendEverything } from "./sync";

export const openPrivacyPage = () => openServerPage("/privacy");

export const rename = async (displayName) =>
  joined(await api.patch("/me", { displayName }));

export async function signOutAndWipe() {
  await signOut();
  setInviteCode("");
}

/** An owner leaves by closing the company. What could not be sent is kept. */
export async function leaveCompany() {
  const isOwner = useSession.getState().membership.role === "owner";
  // Work that arrives from a former member counts only as evidence.
  await sendEverything();
  await api.post(isOwner ? "/workspaces/close" : "/workspaces/leave");
  await leftWorkspace();
}

// Asked afresh, because the company may have been handed to this person just now.
async function loadSuccessors() {
  const { membership } = await api.get("/me");
  if (membership?.role !== "owner") return { isOwner: false };
  const { members } = await api.get("/members");
  const successors = members.filter(({ role }) => role !== "owner");
  return { isOwner: true, successors };
}

export const useSuccessors = () => useRemote(loadSuccessors);

/** `choice` is an owner's: `{successorId}` or `{closeWorkspace: true}`. */
export async function requestDeletion(choice) {
  await api.post("/me/delete-request", choice);
  useSignIn.setState({ outcome: { kind: "deletionRequested" } });
  await signOutAndWipe();
}
