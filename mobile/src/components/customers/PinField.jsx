import { useState } from "react";
import Button from "../Button";
import { MapPin } from "../icons";
import Notice from "../Notice";
import Row from "../Row";
import RowGroup from "../RowGroup";
import PinSheet from "./PinSheet";

const BY_ADDRESS = "Until it has a pin, workers navigate by address.";

const STATES = {
  no_address: {
    title: "No pin yet",
    subtitle: "It is found from the address.",
  },
  looking: { title: "Looking for the address", subtitle: "You can save now." },
  found: { title: "Pin found", tone: "green" },
  set: { title: "Pin set", tone: "green" },
  address_not_found: {
    title: "Address not found",
    subtitle: `Check it, or tap to set the pin. ${BY_ADDRESS}`,
    tone: "amber",
  },
  no_address_table: {
    title: "Your server has no address list",
    subtitle: `Tap to set the pin. ${BY_ADDRESS}`,
    tone: "amber",
  },
  unanswered: {
    title: "Can't look it up now",
    subtitle: "Save anyway. The server looks for the pin when this site syncs.",
  },
};

export default function PinField({ state, pin, oldPin, setPin, locate }) {
  const [setting, setSetting] = useState(false);
  const pick = (picked) => {
    setSetting(false);
    setPin(picked);
  };
  return (
    <>
      <RowGroup>
        <Row
          icon={MapPin}
          subtitle={pin && `${pin.lat.toFixed(5)}, ${pin.lng.toFixed(5)}`}
          {...STATES[state]}
          accessibilityHint="Sets the pin by hand"
          onPress={() => setSetting(true)}
        />
      </RowGroup>
      {oldPin && (
        <Notice
          tone="amber"
          message="The address changed, so the old pin will not be kept."
        >
          <Button
            variant="quiet"
            title="Keep the old pin"
            onPress={() => setPin(oldPin)}
          />
        </Notice>
      )}
      {setting && (
        <PinSheet
          locate={locate}
          onPick={pick}
          onClose={() => setSetting(false)}
        />
      )}
    </>
  );
}
