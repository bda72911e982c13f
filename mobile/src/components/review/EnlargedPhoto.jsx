import { Image } from "react-native";
import { dayAndTime } from "@/utils/dates";
import Sheet from "../Sheet";
import Text from "../Text";

export default function EnlargedPhoto({ photo, onClose }) {
  const aspectRatio = photo.width / photo.height || 1;
  return (
    <Sheet visible title={photo.title} onClose={onClose}>
      <Image
        aria-label={photo.title}
        source={{ uri: photo.uri }}
        resizeMode="contain"
        style={{ marginHorizontal: -16, aspectRatio }}
      />
      <Text tone="soft">Taken {dayAndTime(photo.takenAt)}</Text>
    </Sheet>
  );
}
