import { LIMITS } from "@rules";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { discardPicture, releaseShutter } from "./shutter";

const JPEG_QUALITY = 0.7;

function fittedSize({ width, height }) {
  const scale = LIMITS.photoLongEdge / Math.max(width, height);
  if (scale >= 1) return null;
  return {
    width: Math.round(width * scale),
    height: Math.round(height * scale),
  };
}

async function saveSmaller(shot) {
  const context = ImageManipulator.manipulate(shot.uri);
  const size = fittedSize(shot);
  if (size) context.resize(size);
  const image = await context.renderAsync();
  try {
    return await image.saveAsync({
      format: SaveFormat.JPEG,
      compress: JPEG_QUALITY,
      base64: true,
    });
  } finally {
    // A decoded photo is tens of megabytes that the collector cannot see.
    image.release();
    context.release();
    // In a browser the decoded photo has a copy of its own.
    if (image.uri) discardPicture(image.uri);
  }
}

/** Takes a photo with a mounted camera view, and leaves no file behind. */
export async function takePhoto(camera) {
  const shot = await releaseShutter(camera);
  try {
    const { uri, base64, width, height } = await saveSmaller(shot);
    discardPicture(uri);
    return { type: "image/jpeg", base64, width, height };
  } finally {
    discardPicture(shot.uri);
  }
}
