import { View } from 'react-native';
import { defineStyles } from '../theme';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  ratio: number;
}

export default function ProgressBar({ label, ratio }: ProgressBarProps) {
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.floor(ratio * 100)}
      style={styles.track}
    >
      <View style={[styles.indicator, { width: `${ratio * 100}%` }]} />
    </View>
  );
}

const useStyles = defineStyles(palette => ({
  track: {
    height: 8,
    borderRadius: 4,
    overflow: 'hidden',
    backgroundColor: palette.outlineVariant,
  },
  indicator: {
    height: '100%',
    borderRadius: 4,
    backgroundColor: palette.primary,
  },
}));
