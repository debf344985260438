import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { InputAccessibility } from '../components/Field';

/** Names a media question's buttons after it and ties them to its help text and error. */
export default function MediaGroup({
  label,
  describedBy,
  children,
}: InputAccessibility & { children: ReactNode }) {
  return (
    <View
      role="group"
      aria-label={label}
      aria-describedby={describedBy}
      style={styles.group}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ group: { gap: 12 } });
