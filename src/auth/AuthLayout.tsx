import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import AppText from '../components/AppText';
import Banner from '../components/Banner';
import BrandMark from '../components/BrandMark';
import { useScreenFocus } from '../navigation/useScreenFocus';
import { useIsOnline } from '../platform/useIsOnline';
import {
  defineStyles,
  HEADING_MAX_FONT_SCALE,
  RADII,
  SIZES,
  SPACING,
} from '../theme';
import { useIsWide } from '../theme/useIsWide';

interface AuthLayoutProps {
  subtitle: string;
  children: ReactNode;
}

export default function AuthLayout({ subtitle, children }: AuthLayoutProps) {
  const styles = useStyles();
  const isWide = useIsWide();
  const isOnline = useIsOnline();
  const screenId = useScreenFocus();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <SafeAreaView id={screenId} role="main" style={styles.screen}>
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
                maxFontSizeMultiplier={HEADING_MAX_FONT_SCALE}
              >
                Inkfield
              </AppText>
              <AppText color="onSurfaceVariant" isCentered>
                {subtitle}
              </AppText>
            </View>
            {!isOnline && (
              <Banner
                icon="offline"
                message="You are offline. Signing in needs a connection."
              />
            )}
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
