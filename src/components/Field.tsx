import { useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../theme';
import AppText from './AppText';
import FieldError from './FieldError';

/** What an input needs to be announced with its label, hint and error. */
export interface InputAccessibility {
  label: string;
  describedBy?: string;
  isInvalid?: boolean;
  isRequired?: boolean;
}

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string | null;
}

/** Lays out a label, an input, and its error or hint. */
export default function Field({
  label,
  hint,
  error,
  children,
}: FieldProps & {
  children: (accessibility: InputAccessibility) => ReactNode;
}) {
  const descriptionId = useId();
  return (
    <View style={styles.field}>
      <AppText variant="label" color="onSurfaceVariant" aria-hidden>
        {label}
      </AppText>
      {children({
        label,
        describedBy: error || hint ? descriptionId : undefined,
        isInvalid: !!error,
      })}
      <FieldError id={descriptionId} message={error} />
      {!error && !!hint && (
        <AppText id={descriptionId} variant="hint" color="onSurfaceVariant">
          {hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: SPACING.xs } });
