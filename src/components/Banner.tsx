import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { RADII, SIZES, SPACING } from '../theme';
import AppIcon, { type AppIconName } from './AppIcon';
import AppText from './AppText';
import Row from './Row';
import { TONE_CONTENT_COLORS, useToneStyles, type Tone } from './tones';
import { useAnnouncement } from './useAnnouncement';

interface BannerProps {
  message: string;
  tone?: Exclude<Tone, 'neutral'>;
  icon?: AppIconName;
  style?: StyleProp<ViewStyle>;
  /** Text buttons. */
  children?: ReactNode;
}

export default function Banner({
  message,
  tone = 'info',
  icon = tone,
  style,
  children,
}: BannerProps) {
  const toneStyles = useToneStyles();
  const color = TONE_CONTENT_COLORS[tone];
  useAnnouncement(tone === 'error' ? message : null);
  return (
    <Row style={[styles.banner, toneStyles[tone], style]}>
      <View style={styles.content}>
        <AppIcon name={icon} color={color} size={20} />
        <AppText
          role={tone === 'error' ? 'alert' : 'status'}
          aria-live="polite"
          variant="hint"
          color={color}
          style={styles.message}
        >
          {message}
        </AppText>
      </View>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: SIZES.touchTarget,
    justifyContent: 'flex-end',
    alignContent: 'center',
    gap: 0,
    padding: SPACING.xs,
    borderRadius: RADII.chip,
  },
  content: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 180,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.sm,
  },
  message: { flex: 1 },
});
