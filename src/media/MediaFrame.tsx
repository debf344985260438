import type { MediaKind } from '@inkfield/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { defineStyles, PRINT_COLORS, RADII } from '../theme';

const MAX_HEIGHT = 480;
const MAX_SIGNATURE_HEIGHT = 200;
/** A narrower or wider file is letterboxed, which leaves room for a player's controls. */
const MIN_ASPECT_RATIO = 9 / 16;
const MAX_ASPECT_RATIO = 3;

interface MediaFrameProps {
  media: { kind: MediaKind; width?: number | null; height?: number | null };
  /** Covers the frame without being clipped by it, so that its focus ring shows. */
  overlay?: ReactNode;
  children: ReactNode;
}

/** Reserves the space of `media` before it loads. */
export default function MediaFrame({
  media: { kind, width, height },
  overlay,
  children,
}: MediaFrameProps) {
  const styles = useStyles();
  const isSignature = kind === 'signature';
  const aspectRatio =
    width && height
      ? Math.min(MAX_ASPECT_RATIO, Math.max(MIN_ASPECT_RATIO, width / height))
      : 16 / 9;
  // Yoga applies `aspectRatio` before `maxWidth`, so they are on separate views.
  return (
    <View
      style={{
        width: '100%',
        maxWidth:
          aspectRatio * (isSignature ? MAX_SIGNATURE_HEIGHT : MAX_HEIGHT),
      }}
    >
      <View
        style={[styles.frame, isSignature && styles.signature, { aspectRatio }]}
      >
        {children}
      </View>
      {overlay}
    </View>
  );
}

const useStyles = defineStyles(palette => ({
  frame: {
    overflow: 'hidden',
    borderRadius: RADII.chip,
    backgroundColor: palette.surfaceVariant,
  },
  signature: {
    borderWidth: 1,
    borderColor: palette.outlineVariant,
    backgroundColor: PRINT_COLORS.background,
  },
}));
