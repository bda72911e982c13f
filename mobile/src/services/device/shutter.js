import { File } from "expo-file-system";

export const releaseShutter = (camera) => camera.takePictureAsync();

/** The camera and the resizer both leave unencrypted files in the cache. */
export function discardPicture(uri) {
  const file = new File(uri);
  if (file.exists) file.delete();
}
