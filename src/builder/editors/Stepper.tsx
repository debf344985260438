import { formatNumber } from '@inkfield/core';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import IconButton from '../../components/IconButton';
import { SPACING } from '../../theme';

interface StepperProps {
  label: string;
  value: number;
  min: number;
  max: number;
  onChange: (value: number) => void;
}

export default function Stepper({
  label,
  value,
  min,
  max,
  onChange,
}: StepperProps) {
  return (
    <View style={styles.row}>
      <AppText style={styles.label}>{label}</AppText>
      <IconButton
        icon="subtract"
        label={`${label}: decrease`}
        color="primary"
        disabled={value <= min}
        onPress={() => onChange(value - 1)}
      />
      <AppText
        variant="strong"
        aria-live="polite"
        isCentered
        style={styles.value}
      >
        {formatNumber(value)}
      </AppText>
      <IconButton
        icon="add"
        label={`${label}: increase`}
        color="primary"
        disabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginRight: -SPACING.sm },
  label: { flex: 1 },
  value: { minWidth: SPACING.lg },
});
