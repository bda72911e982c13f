import { View } from "react-native";
import Button from "../Button";
import Card from "../Card";
import Fact from "../Fact";
import { MessageSquare, Phone, StickyNote } from "../icons";

/** `onContact` gets "tel" or "sms". */
export default function Contact({ customer, onContact }) {
  const { name, phone, notes } = customer;
  if (!phone && !notes) return null;
  return (
    <Card>
      <Fact icon={StickyNote} text={notes} />
      <Fact icon={Phone} text={phone} />
      {/\d/.test(phone) && (
        <View className="flex-row gap-2">
          <Button
            title="Call"
            label={`Call ${name}`}
            icon={Phone}
            variant="quiet"
            className="flex-1"
            onPress={() => onContact("tel")}
          />
          <Button
            title="Text"
            label={`Text ${name}`}
            icon={MessageSquare}
            variant="quiet"
            className="flex-1"
            onPress={() => onContact("sms")}
          />
        </View>
      )}
    </Card>
  );
}
