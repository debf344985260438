import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useGoBack } from '../navigation/useGoBack';
import { useScreenFocus } from '../navigation/useScreenFocus';
import { defineStyles, HEADING_MAX_FONT_SCALE, SIZES, SPACING } from '../theme';
import AppText from './AppText';
import IconButton from './IconButton';
import OfflineBanner from './OfflineBanner';

interface ScreenProps {
  /** The header's heading and the browser's page title. */
  title: string;
  /** The form or survey that the screen is about; it leads the page title. */
  subject?: string;
  /** A smaller heading, for a header with many `actions`. */
  isCompact?: boolean;
  /** Shown at the end of the header. */
  actions?: ReactNode;
  width?: 'column' | 'wideColumn';
  /** A tab has no Back button, and the tab bar covers its bottom inset. */
  isTab?: boolean;
  /** False if `children` scroll by themselves; they then fill the screen without padding. */
  isScrollable?: boolean;
  children: ReactNode;
}

/** The frame of a screen: safe area, header, offline banner, keyboard avoidance and column width. */
export default function Screen({
  title,
  subject,
  isCompact,
  actions,
  width = 'column',
  isTab,
  isScrollable = true,
  children,
}: ScreenProps) {
  const styles = useStyles();
  const navigation = useNavigation();
  const goBack = useGoBack();
  const columnStyle = [styles.centered, styles[width]];

  const screenId = useScreenFocus();
  const pageTitle = subject ? `${subject} · ${title}` : title;
  useEffect(
    () => navigation.setOptions({ title: pageTitle }),
    [navigation, pageTitle],
  );

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <SafeAreaView
        id={screenId}
        role="main"
        edges={isTab ? ['top', 'left', 'right'] : undefined}
        style={styles.expanded}
      >
        <View style={columnStyle}>
          <View style={styles.header}>
            {!isTab && (
              <IconButton
                icon="back"
                label="Back"
                color="onSurface"
                onPress={goBack}
              />
            )}
            <AppText
              variant={isCompact ? 'section' : 'header'}
              headingLevel={1}
              maxFontSizeMultiplier={HEADING_MAX_FONT_SCALE}
              style={styles.title}
            >
              {title}
            </AppText>
            {actions}
          </View>
          <OfflineBanner style={styles.banner} />
        </View>
        {isScrollable ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[columnStyle, styles.content]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[columnStyle, styles.expanded]}>{children}</View>
        )}
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

const useStyles = defineStyles(palette => ({
  screen: { flex: 1, backgroundColor: palette.background },
  expanded: { flex: 1 },
  centered: { width: '100%', alignSelf: 'center' },
  column: { maxWidth: SIZES.column + 2 * SPACING.md },
  wideColumn: { maxWidth: SIZES.wideColumn },
  header: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
  },
  title: { flex: 1, paddingHorizontal: SPACING.sm },
  banner: { marginHorizontal: SPACING.md, marginBottom: SPACING.sm },
  content: {
    flexGrow: 1,
    gap: SPACING.md,
    padding: SPACING.md,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.xl,
  },
}));
