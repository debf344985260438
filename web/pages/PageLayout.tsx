import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SIZES, SPACING } from '../../src/theme';

/** The centred column of a server-rendered page, which scrolls with the document. */
export default function PageLayout({ children }: { children: ReactNode }) {
  return (
    <View role="main" style={styles.column}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  column: {
    flexGrow: 1,
    width: '100%',
    maxWidth: SIZES.column + 2 * SPACING.md,
    alignSelf: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xl,
  },
});
