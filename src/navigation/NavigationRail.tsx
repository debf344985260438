import { CommonActions, useLinkProps } from '@react-navigation/native';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import BrandMark from '../components/BrandMark';
import { defineStyles, SPACING } from '../theme';
import NavigationItem from './NavigationItem';
import type { HomeTabRoutes } from './types';
import { useUnsentLink } from './useUnsentLink';

function useTabLink(
  screen: keyof HomeTabRoutes,
): ReturnType<typeof useLinkProps> {
  return useLinkProps({
    screen: 'Home',
    params: { screen },
    action: CommonActions.navigate('Home', { screen }, { pop: true }),
  });
}

/** Replaces the tab bar and Home's header actions on a wide screen. */
export default function NavigationRail({
  activeRouteName,
}: {
  activeRouteName?: string;
}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const formsLink = useTabLink('Forms');
  const surveysLink = useTabLink('Surveys');
  const settingsLink = useLinkProps({ screen: 'Settings' });
  const { unsentCount, unsentLink } = useUnsentLink();
  return (
    <View
      role="navigation"
      aria-label="Main"
      style={[
        styles.rail,
        {
          paddingTop: insets.top,
          paddingLeft: insets.left + SPACING.sm,
          paddingBottom: insets.bottom + SPACING.sm,
        },
      ]}
    >
      <View style={styles.brand}>
        <BrandMark size={40} />
      </View>
      <NavigationItem
        icon="form"
        label="Forms"
        isActive={activeRouteName === 'Forms'}
        {...formsLink}
      />
      <NavigationItem
        icon="survey"
        label="Surveys"
        isActive={activeRouteName === 'Surveys'}
        {...surveysLink}
      />
      <NavigationItem
        icon="upload"
        label="Unsent"
        badgeCount={unsentCount}
        isActive={activeRouteName === 'Queue'}
        {...unsentLink}
        style={styles.firstBottomItem}
      />
      <NavigationItem
        icon="settings"
        label="Settings"
        isActive={activeRouteName === 'Settings'}
        {...settingsLink}
      />
    </View>
  );
}

const useStyles = defineStyles(palette => ({
  rail: {
    gap: SPACING.xs,
    paddingRight: SPACING.sm,
    backgroundColor: palette.surface,
  },
  brand: { alignItems: 'center', paddingTop: 12, paddingBottom: SPACING.md },
  firstBottomItem: { marginTop: 'auto' },
}));
