import { StyleSheet, View } from 'react-native';
import type { AppImageProps } from './AppImage';

export default function AppImage({
  uri,
  alt,
  fit = 'contain',
  style,
}: AppImageProps) {
  return (
    <View style={[styles.frame, style]}>
      <img
        src={uri}
        alt={alt}
        style={{
          position: 'absolute',
          width: '100%',
          height: '100%',
          objectFit: fit,
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({ frame: { overflow: 'hidden' } });
