import { View } from 'react-native';
import AppImage, { type AppImageProps } from '../components/AppImage';
import Banner from '../components/Banner';
import type { LocalMedia } from '../platform/mediaFiles';
import { MISSING_MEDIA_MESSAGE, useOpenedMedia } from './useOpenedMedia';

interface LocalImageProps extends Pick<AppImageProps, 'alt' | 'style'> {
  media: LocalMedia;
}

export default function LocalImage({ media, alt, style }: LocalImageProps) {
  const openedMedia = useOpenedMedia(media);
  if (openedMedia === null) {
    return <Banner tone="error" message={MISSING_MEDIA_MESSAGE} />;
  }
  return openedMedia ? (
    <AppImage uri={openedMedia.uri} alt={alt} style={style} />
  ) : (
    <View style={style} />
  );
}
