import type { NavigationState } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSession } from '../store/hooks';
import { useIsWide } from '../theme/useIsWide';
import NavigationRail from './NavigationRail';
import type { StackRoutes } from './types';
import { useHomeTabSync } from './useHomeTabSync';

/** The rail's destination for each screen that does not belong to a tab of Home. */
const RAIL_ROUTE_NAMES: Record<string, keyof StackRoutes | undefined> = {
  Queue: 'Queue',
  Settings: 'Settings',
  Account: 'Settings',
  Checkout: 'Settings',
  Support: 'Settings',
  DeletedTemplates: 'Settings',
};

interface StackLayoutProps {
  state: NavigationState;
  children: ReactNode;
}

export default function StackLayout({ state, children }: StackLayoutProps) {
  const isWide = useIsWide();
  const session = useSession();
  const homeTabName = useHomeTabSync(state);
  const routeName = state.routes[state.index]?.name ?? '';
  return (
    <View style={styles.layout}>
      {isWide && session && (
        <NavigationRail
          activeRouteName={RAIL_ROUTE_NAMES[routeName] ?? homeTabName}
        />
      )}
      <View style={styles.screens}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  layout: { flex: 1, flexDirection: 'row' },
  screens: { flex: 1 },
});
