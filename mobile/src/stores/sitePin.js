import { useEffect, useState } from "react";
import { currentPosition } from "@/services/device/location";
import { api } from "./data";
import { useSync } from "./session";

const PAUSE_IN_TYPING_MS = 700;
const KNOWN_MISSES = ["address_not_found", "no_address_table"];

const plain = (address) =>
  (address ?? "")
    .toLowerCase()
    .replace(/[\s,.]+/g, " ")
    .trim();

/** `{state, pin?}` for the address as it is now. A late reply for another is dropped. */
function useLookUp(address) {
  const online = useSync((sync) => sync.online);
  const [reply, setReply] = useState(null);
  useEffect(() => {
    if (!address) return;
    let wanted = true;
    const keep = (outcome) => wanted && setReply({ address, ...outcome });
    const timer = setTimeout(
      () =>
        api.post("/geocode", { address }).then(
          ({ lat, lng }) => keep({ state: "found", pin: { lat, lng } }),
          ({ code }) =>
            keep({ state: KNOWN_MISSES.includes(code) ? code : "unanswered" }),
        ),
      PAUSE_IN_TYPING_MS,
    );
    return () => {
      wanted = false;
      clearTimeout(timer);
    };
  }, [address, online]);
  if (!address) return { state: "no_address" };
  return reply?.address === address ? reply : { state: "looking" };
}

/**
 * The pin that a site form would save. A pin belongs to the address that it was set
 * for: once that changes it is the `oldPin`, and counts only if the user keeps it.
 */
export function useSitePin(address, site) {
  const [byHand, setByHand] = useState(null);
  const own = byHand ?? (site?.lat == null ? null : site);
  const ownPin = own && { lat: own.lat, lng: own.lng };
  const fits = own && [plain(address), ""].includes(plain(own.address));
  const lookUp = useLookUp(fits ? "" : (address?.trim() ?? ""));
  return {
    state: fits ? "set" : lookUp.state,
    pin: fits ? ownPin : lookUp.pin,
    oldPin: fits ? null : ownPin,
    setByHand: Boolean(byHand),
    locate: currentPosition,
    setPin: ({ lat, lng }) => setByHand({ lat, lng, address }),
  };
}

export const pinFields = ({ pin }) => pin ?? { lat: null, lng: null };
