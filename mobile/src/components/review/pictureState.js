/** From a photo's entry in `usePhotoUris`: {uri}, or {absence} to say why there is none. */
export default function pictureState(image) {
  if (!image) return { absence: "loading" };
  if (image.error) return { absence: "failed" };
  return image.uri ? image : { absence: "unsent" };
}
