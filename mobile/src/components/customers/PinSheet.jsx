import { useEffect, useRef, useState } from "react";
import { parseCoordinates } from "@rules";
import Button from "../Button";
import { LocateFixed } from "../icons";
import Notice from "../Notice";
import Sheet from "../Sheet";
import TextField from "../TextField";

// Any rougher, and the pin could be on another street.
const ROUGHEST_METRES = 100;

const UNREADABLE =
  "No coordinates here. In your maps app, hold a finger on the place and copy its two numbers, latitude first.";

function problemWith(position) {
  if (!position) {
    return "The phone gave no position. Allow location for this app, or paste coordinates.";
  }
  return position.accuracy > ROUGHEST_METRES
    ? `The position is only good to ${Math.round(position.accuracy)} m. Try again in the open, with precise location on.`
    : null;
}

function usePositionHere(locate, onFound) {
  const [status, setStatus] = useState({});
  const open = useRef(true);
  useEffect(() => {
    open.current = true;
    return () => {
      open.current = false;
    };
  }, []);
  async function find() {
    setStatus({ busy: true });
    const position = await locate();
    const problem = problemWith(position);
    setStatus({ problem });
    if (!problem && open.current) onFound(position);
  }
  return { ...status, find };
}

/** `locate()` answers the phone's `{lat, lng, accuracy}`, or null. */
export default function PinSheet({ locate, onPick, onClose }) {
  const here = usePositionHere(locate, onPick);
  const [text, setText] = useState("");
  const [tried, setTried] = useState(false);
  const pasted = parseCoordinates(text);
  const submit = () => (pasted ? onPick(pasted) : setTried(true));
  return (
    <Sheet
      visible
      title="Set the pin"
      onClose={onClose}
      footer={<Button title="Use these coordinates" onPress={submit} />}
    >
      <Button
        variant="quiet"
        icon={LocateFixed}
        title="Use where I am now"
        busy={here.busy}
        onPress={here.find}
      />
      {here.problem && <Notice tone="amber" message={here.problem} />}
      <TextField
        label="Coordinates"
        hint="Paste them, or a map link that holds them."
        placeholder="33.4484, -112.0740"
        autoCapitalize="none"
        autoCorrect={false}
        value={text}
        error={tried && !pasted ? UNREADABLE : undefined}
        onChangeText={setText}
        onSubmitEditing={submit}
      />
    </Sheet>
  );
}
