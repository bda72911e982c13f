import { addDays } from "date-fns";
import { inviteLink, inviteMessage } from "@rules";
import { serverUrl } from "@/services/device/serverUrl";
import { api } from "./data";
import { useRemote } from "./remote";
import { joined, useSession } from "./session";
import { syncNow } from "./sync";

export { shareText } from "@/services/device/shareText";

async function loadCrew() {
  const [{ members }, { inviteCodes }] = await Promise.all([
    api.get("/members"),
    api.get("/invite-codes"),
  ]);
  return { members, inviteCodes };
}

/** `{members, inviteCodes}`, from the server. Only the office may ask. */
export const useCrew = () => useRemote(loadCrew);

export const createInvite = ({ days, ...invite }) =>
  api.post("/invite-codes", {
    ...invite,
    expiresAt: addDays(new Date(), days).toISOString(),
  });

export const revokeInvite = (code) => api.delete(`/invite-codes/${code}`);

export function wordsToShare(code) {
  const workspaceName = useSession.getState().workspace.name;
  return {
    link: inviteLink({ serverUrl, code }),
    message: inviteMessage({ serverUrl, code, workspaceName }),
  };
}

// The job form and the day board read members from the phone, so each change pulls.

export async function changeRole(userId, role) {
  await api.patch(`/members/${userId}`, { role });
  syncNow();
}

export async function removeMember(userId) {
  await api.delete(`/members/${userId}`);
  syncNow();
}

export async function handOver(userId) {
  await joined(await api.post("/workspaces/hand-over", { userId }));
  syncNow();
}
