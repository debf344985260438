import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useGoBack } from '../navigation/useGoBack';
import { defineStyles, SIZES, SPACING } from '../theme';
import AppText from './AppText';
import IconButton from './IconButton';
import OfflineBanner from './OfflineBanner';

interface ScreenProps {
  /** The header's heading and the browser's page title. */
  title: string;
  /** Shown at the end of the header. */
  actions?: ReactNode;
  width?: 'column' | 'wideColumn';
  /** A tab has no Back button, and the tab bar covers its bottom inset. */
  isTab?: boolean;
  /** False if `children` scroll by themselves; they then fill the screen without padding. */
  isScrollable?: boolean;
  /** Fixed below the content. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The frame of a screen: safe area, header, offline banner, keyboard avoidance and column width. */
export default function Screen({
  title,
  actions,
  width = 'column',
  isTab,
  isScrollable = true,
  footer,
  children,
}: ScreenProps) {
  const styles = useStyles();
  const navigation = useNavigation();
  const goBack = useGoBack();
  const columnStyle = [styles.centered, styles[width]];

  useEffect(() => navigation.setOptions({ title }), [navigation, title]);

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <SafeAreaView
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
              variant="header"
              headingLevel={1}
              numberOfLines={1}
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
        {footer && <View style={[columnStyle, styles.footer]}>{footer}</View>}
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
    padding: SPACING.sm,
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
  footer: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
}));
