import { useEffect, useRef, useState } from "react";
import { photoUri as loadUri } from "@/services/sync/photos";
import { session, useSession, useSync } from "./session";

/** A data URI, from the phone or else the server. Null while the bytes are on another phone. */
export const photoUri = (photo) =>
  loadUri({ db: useSession.getState().db, client: session.api() }, photo);

/**
 * By photo id: `{uri}`, `{error}`, `{uri: null}` for bytes that the server has
 * not received, or nothing while loading.
 */
export function usePhotoUris(photos) {
  const [images, setImages] = useState({});
  const loaded = useRef(new Set());
  const online = useSync((state) => state.online);
  const key = JSON.stringify(
    photos.map(({ id, remoteUrl }) => ({ id, remoteUrl })),
  );
  useEffect(() => {
    let isCurrent = true;
    async function loadEach() {
      for (const photo of JSON.parse(key)) {
        if (loaded.current.has(photo.id)) continue;
        const image = await photoUri(photo).then(
          (uri) => ({ uri }),
          (error) => ({ error }),
        );
        if (!isCurrent) return;
        if (image.uri) loaded.current.add(photo.id);
        setImages((earlier) => ({ ...earlier, [photo.id]: image }));
      }
    }
    loadEach();
    return () => {
      isCurrent = false;
    };
  }, [key, online]);
  return images;
}
