import { Image } from 'expo-image';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

export interface AppImageProps {
  uri: string;
  /** A stable key, such as the media ID, for an image whose URL expires. */
  cacheKey?: string;
  alt: string;
  fit?: 'contain' | 'cover';
  /** Sets the image's size. */
  style: StyleProp<ViewStyle>;
}

export default function AppImage({
  uri,
  cacheKey,
  alt,
  fit = 'contain',
  style,
}: AppImageProps) {
  return (
    <View style={[styles.frame, style]}>
      <Image
        source={{ uri, cacheKey }}
        accessible
        role="img"
        accessibilityLabel={alt}
        contentFit={fit}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const styles = StyleSheet.create({ frame: { overflow: 'hidden' } });
