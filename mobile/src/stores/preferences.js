import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";
import { secrets } from "@/services/device/secrets";

const storage = createJSONStorage(() => ({
  getItem: secrets.get,
  setItem: secrets.set,
  removeItem: secrets.remove,
}));

/**
 * What this phone remembers, whoever is signed in. The invite code is here
 * because Android may end the app while the provider's page is in front.
 */
export const usePreferences = create(
  persist(() => ({ sunMode: true, inviteCode: "" }), {
    name: "preferences",
    storage,
    skipHydration: true,
  }),
);

export const restorePreferences = async () =>
  usePreferences.persist.rehydrate();

export const setSunMode = (sunMode) => usePreferences.setState({ sunMode });

export const setInviteCode = (inviteCode) =>
  usePreferences.setState({ inviteCode });
