const TRIES = 50;
const PAUSE_MS = 100;

// Until its video has begun to play, a picture can come out black.
const isPlaying = () => document.querySelector("video")?.currentTime > 0;

/** A browser's camera reports that it is ready before its first frame has come. */
export async function releaseShutter(camera) {
  for (let tries = 0; !isPlaying(); tries += 1) {
    if (tries === TRIES) throw new Error("The camera gave no picture.");
    await new Promise((resolve) => setTimeout(resolve, PAUSE_MS));
  }
  return camera.takePictureAsync();
}

export const discardPicture = (uri) => URL.revokeObjectURL(uri);
