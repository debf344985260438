import { StyleSheet, View } from 'react-native';
import { RADII, SPACING } from '../theme';
import AppText from './AppText';
import { TONE_CONTENT_COLORS, useToneStyles, type Tone } from './tones';

interface ChipProps {
  label: string;
  tone?: Tone;
}

export default function Chip({ label, tone = 'neutral' }: ChipProps) {
  const toneStyles = useToneStyles();
  return (
    <View style={[styles.chip, toneStyles[tone]]}>
      <AppText variant="label" color={TONE_CONTENT_COLORS[tone]}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.tag,
  },
});
