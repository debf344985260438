import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Video from 'react-native-video';
import AppIcon from '../components/AppIcon';
import AppImage from '../components/AppImage';
import Touchable from '../components/Touchable';
import { defineStyles, SPACING } from '../theme';

export interface VideoPlayerProps {
  uri: string;
  posterUri?: string;
  posterCacheKey?: string;
  label: string;
  /** Called when the clip does not load, or the device cannot decode its picture. */
  onError: () => void;
}

/** Fills its parent. The native player mounts on the first press, because a phone has few decoders. */
export default function VideoPlayer({
  uri,
  posterUri,
  posterCacheKey,
  label,
  onError,
}: VideoPlayerProps) {
  const styles = useStyles();
  const [isStarted, setIsStarted] = useState(false);
  if (isStarted) {
    return (
      <Video
        aria-label={label}
        source={{ uri }}
        controls
        resizeMode="contain"
        ignoreSilentSwitch="ignore"
        onError={onError}
        onLoad={({ naturalSize }) => naturalSize.width === 0 && onError()}
        style={StyleSheet.absoluteFill}
      />
    );
  }
  return (
    <Touchable
      aria-label={`Play: ${label}`}
      onPress={() => setIsStarted(true)}
      style={styles.poster}
    >
      {!!posterUri && (
        <AppImage
          uri={posterUri}
          cacheKey={posterCacheKey}
          alt={label}
          style={StyleSheet.absoluteFill}
        />
      )}
      <View style={styles.playIcon}>
        <AppIcon name="play" color="onPrimary" isFilled />
      </View>
    </Touchable>
  );
}

const useStyles = defineStyles(palette => ({
  poster: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  playIcon: {
    padding: SPACING.md,
    borderRadius: SPACING.xl,
    backgroundColor: palette.primary,
  },
}));
