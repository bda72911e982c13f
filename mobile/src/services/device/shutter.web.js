const TRIES = 50;
const PAUSE_MS = 100;

/** A browser's camera reports that it is ready before its first frame has come. */
export async function releaseShutter(camera, triesLeft = TRIES) {
  try {
    return await camera.takePictureAsync();
  } catch (error) {
    if (error.code !== "ERR_CAMERA_NOT_READY" || triesLeft === 0) throw error;
    await new Promise((resolve) => setTimeout(resolve, PAUSE_MS));
    return releaseShutter(camera, triesLeft - 1);
  }
}

export const discardPicture = (uri) => URL.revokeObjectURL(uri);
