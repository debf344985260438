import {
  getFocusedRouteNameFromRoute,
  type NavigationState,
} from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSession } from '../store/hooks';
import { useIsWide } from '../theme/useIsWide';
import NavigationRail from './NavigationRail';

interface StackLayoutProps {
  state: NavigationState;
  children: ReactNode;
}

export default function StackLayout({ state, children }: StackLayoutProps) {
  const isWide = useIsWide();
  const session = useSession();
  const route = state.routes[state.index];
  const activeRouteName =
    route?.name === 'Home'
      ? (getFocusedRouteNameFromRoute(route) ?? 'Forms')
      : route?.name;
  return (
    <View style={styles.layout}>
      {isWide && session && (
        <NavigationRail activeRouteName={activeRouteName} />
      )}
      <View style={styles.screens}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  layout: { flex: 1, flexDirection: 'row' },
  screens: { flex: 1 },
});
