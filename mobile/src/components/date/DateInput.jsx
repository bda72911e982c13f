import DateTimePicker, {
  DateTimePickerAndroid,
} from "@react-native-community/datetimepicker";
import { format } from "date-fns/format";
import { parse } from "date-fns/parse";
import { useState } from "react";
import { Platform } from "react-native";
import Button from "../Button";
import { Calendar, Clock } from "../icons";
import PickerBox from "../PickerBox";
import Sheet from "../Sheet";

const modes = {
  date: {
    stored: "yyyy-MM-dd",
    shown: "EEE, MMM d, yyyy",
    icon: Calendar,
    display: "inline",
  },
  time: { stored: "HH:mm", shown: "h:mm a", icon: Clock, display: "spinner" },
};

/** Android has its own picker dialog. iOS has only a view, so it goes in a sheet. */
export default function DateInput({ mode, label, error, value, onChange }) {
  const { stored, shown, icon, display } = modes[mode];
  const [draft, setDraft] = useState(null);
  const current = value ? parse(value, stored, new Date()) : null;
  const choose = (date) => {
    setDraft(null);
    onChange(format(date, stored));
  };
  const open = () => {
    const start = current ?? new Date();
    if (Platform.OS === "ios") setDraft(start);
    else
      DateTimePickerAndroid.open({
        mode,
        value: start,
        onValueChange: (_, date) => choose(date),
      });
  };
  return (
    <>
      <PickerBox
        {...{ label, error, icon }}
        text={current && format(current, shown)}
        placeholder="Choose"
        onPress={open}
      />
      {draft && (
        <Sheet
          visible
          title={label}
          onClose={() => setDraft(null)}
          footer={<Button title="Done" onPress={() => choose(draft)} />}
        >
          <DateTimePicker
            {...{ mode, display }}
            value={draft}
            themeVariant="light"
            style={{ alignSelf: "center" }}
            onValueChange={(_, date) => setDraft(date)}
          />
        </Sheet>
      )}
    </>
  );
}
