import { Image, View } from "react-native";
import Icon from "../Icon";
import { CloudUpload, Picture, WifiOff } from "../icons";
import Text from "../Text";
import Touchable from "../Touchable";

const ABSENCES = {
  loading: { icon: Picture, text: "Loading" },
  unsent: { icon: CloudUpload, text: "Not arrived" },
  failed: { icon: WifiOff, text: "Connect to see it" },
};

function Tile({ label, picture, isSignature, size, onOpen }) {
  const frame = `overflow-hidden rounded-field border-2 border-edge ${size}`;
  if (picture.uri) {
    return (
      <Touchable
        label={`Enlarge ${label}`}
        onPress={onOpen}
        className={`${frame} bg-card`}
      >
        <Image
          aria-label={label}
          source={{ uri: picture.uri }}
          resizeMode={isSignature ? "contain" : "cover"}
          resizeMethod="resize"
          style={{ flex: 1 }}
        />
      </Touchable>
    );
  }
  const { icon, text } = ABSENCES[picture.absence];
  return (
    <View className={`${frame} items-center justify-center gap-1 bg-quiet p-1`}>
      <Icon icon={icon} />
      <Text variant="caption" className="text-center">
        {text}
      </Text>
    </View>
  );
}

function sizeFor(count, isSignature) {
  if (isSignature) return "h-32 w-full";
  return count === 1 ? "h-56 w-full" : "h-36 w-[48%]";
}

/** `pictureOf(photo)` gives {uri}, or {absence} to say why there is none. */
export default function ReceivedPhotos({ item, pictureOf, onOpen }) {
  const isSignature = item.step.type === "signature";
  const size = sizeFor(item.photos.length, isSignature);
  return (
    <View className="flex-row flex-wrap gap-2">
      {item.photos.map((photo, index) => {
        const label = isSignature ? "signature" : `photo ${index + 1}`;
        const picture = pictureOf(photo);
        return (
          <Tile
            key={photo.id}
            {...{ label, picture, isSignature, size }}
            onOpen={() => onOpen({ ...photo, ...picture, title: item.title })}
          />
        );
      })}
    </View>
  );
}
