import { useEffect, useState } from "react";
import { Image, View } from "react-native";
import log from "@/utils/log";

/** A photo or signature, read through `photoUri` only once it is on screen. */
export default function StoredPicture({
  photo,
  photoUri,
  label,
  whole = false,
  className,
}) {
  const [uri, setUri] = useState(null);
  useEffect(() => {
    photoUri(photo).then(setUri, () => log.warn("photo.unread", photo.id));
  }, [photo, photoUri]);
  return (
    <View className={`overflow-hidden ${className}`}>
      {uri && (
        <Image
          accessible
          aria-label={label}
          source={{ uri }}
          resizeMode={whole ? "contain" : "cover"}
          resizeMethod="resize"
          style={{ width: "100%", height: "100%" }}
        />
      )}
    </View>
  );
}
