import { useEffect, useState } from 'react';
import type { LocalMedia, OpenedMedia } from '../platform/mediaFiles';
import { useFillServices } from '../platform/ServicesContext';

export const MISSING_MEDIA_MESSAGE =
  'This file is no longer on this device. Remove it and add it again.';

/** Returns undefined while `media` opens, and null if it is not in app storage. */
export function useOpenedMedia(
  media: LocalMedia,
): OpenedMedia | null | undefined {
  const { mediaFiles } = useFillServices();
  const [openedMedia, setOpenedMedia] = useState<OpenedMedia | null>();
  useEffect(() => {
    let isCurrent = true;
    const opening = mediaFiles.openMedia(media).catch(() => null);
    void opening.then(result => isCurrent && setOpenedMedia(result));
    return () => {
      isCurrent = false;
      void opening.then(result => result?.release());
    };
  }, [mediaFiles, media]);
  return openedMedia;
}
