import { isInviteCode, readInviteCode } from "@rules";
import { watchLinks } from "@/services/device/links";
import { api } from "./data";
import { setInviteCode } from "./preferences";
import { useRemote } from "./remote";
import { joined, refreshAccount, useSession } from "./session";

let foundedId = null;

/** Whether this company was started here, since the app was opened. */
export const isJustFounded = (workspace) => workspace.id === foundedId;

// The sign-in's return address has a `code` too, so only this path counts.
const INVITE_PATH = /\/join\/([^/?#]+)/;

export const watchInviteLinks = () =>
  watchLinks((url) => {
    const code = readInviteCode(url.match(INVITE_PATH)?.[1] ?? "");
    if (isInviteCode(code)) setInviteCode(code);
  });

const loadPreview = (code) => api.post("/workspaces/preview", { code });

export const useInvitePreview = (code) =>
  useRemote(loadPreview, isInviteCode(code) ? code : null);

async function enter(path, body) {
  try {
    const place = await api.post(path, body);
    setInviteCode("");
    // The server withdraws a deletion request when work starts again.
    const user = { ...useSession.getState().user, deleteRequestedAt: null };
    await joined({ ...place, user });
  } catch (error) {
    if (error.code !== "already_in_workspace") throw error;
    // An earlier try got through, or another phone's did.
    await refreshAccount();
  }
}

export const joinCompany = (code) => enter("/workspaces/join", { code });

/** Sending the same `id` again, after a lost reply, makes no second company. */
export function createCompany(company) {
  foundedId = company.id;
  return enter("/workspaces", company);
}
