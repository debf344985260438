import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import AppText from '../components/AppText';
import BrandMark from '../components/BrandMark';
import OfflineBanner from '../components/OfflineBanner';
import { defineStyles, RADII, SIZES, SPACING } from '../theme';
import { useIsWide } from '../theme/useIsWide';

interface AuthLayoutProps {
  subtitle: string;
  children: ReactNode;
}

export default function AuthLayout({ subtitle, children }: AuthLayoutProps) {
  const styles = useStyles();
  const isWide = useIsWide();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <SafeAreaView role="main" style={styles.screen}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          <View style={[styles.column, isWide && styles.card]}>
            <View style={styles.brand}>
              <BrandMark size={64} />
              <AppText
                variant="wordmark"
                color="primary"
                headingLevel={1}
                maxFontSizeMultiplier={1.4}
              >
                Inkfield
              </AppText>
              <AppText color="onSurfaceVariant" isCentered>
                {subtitle}
              </AppText>
            </View>
            <OfflineBanner />
            {children}
          </View>
        </ScrollView>
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

const useStyles = defineStyles(palette => ({
  screen: { flex: 1 },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.lg,
  },
  column: { width: '100%', maxWidth: SIZES.narrowColumn, gap: SPACING.md },
  card: {
    padding: SPACING.xl,
    borderRadius: RADII.dialog,
    backgroundColor: palette.surface,
  },
  brand: { alignItems: 'center', gap: SPACING.sm, marginBottom: SPACING.sm },
}));
