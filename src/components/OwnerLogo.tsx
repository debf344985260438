import { StyleSheet, View } from 'react-native';
import { PRINT_COLORS, RADII, SPACING } from '../theme';
import AppImage from './AppImage';

/** The logo is on white in both themes, since most logos are designed for paper. */
export default function OwnerLogo({ logoUrl }: { logoUrl: string | null }) {
  return logoUrl ? (
    <View style={styles.frame}>
      <AppImage uri={logoUrl} alt="Logo" style={styles.image} />
    </View>
  ) : null;
}

const styles = StyleSheet.create({
  frame: {
    alignSelf: 'flex-start',
    padding: SPACING.sm,
    borderRadius: RADII.chip,
    backgroundColor: PRINT_COLORS.background,
  },
  image: { width: 144, height: 56 },
});
