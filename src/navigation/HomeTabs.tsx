import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { useLinkProps } from '@react-navigation/native';
import { View } from 'react-native';
import HomeScreen from '../screens/HomeScreen';
import { defineStyles, SIZES } from '../theme';
import { useIsWide } from '../theme/useIsWide';
import NavigationItem from './NavigationItem';
import type { HomeTabRoutes } from './types';

const Tab = createBottomTabNavigator<HomeTabRoutes>();

function TabBar({ state, insets }: BottomTabBarProps) {
  const styles = useStyles();
  const formsLink = useLinkProps({
    screen: 'Home',
    params: { screen: 'Forms' },
  });
  const surveysLink = useLinkProps({
    screen: 'Home',
    params: { screen: 'Surveys' },
  });
  return (
    <View
      role="navigation"
      aria-label="Main"
      style={[styles.bar, { paddingBottom: insets.bottom }]}
    >
      <NavigationItem
        icon="form"
        label="Forms"
        isActive={state.index === 0}
        {...formsLink}
        style={styles.tab}
      />
      <NavigationItem
        icon="survey"
        label="Surveys"
        isActive={state.index === 1}
        {...surveysLink}
        style={styles.tab}
      />
    </View>
  );
}

export default function HomeTabs() {
  const isWide = useIsWide();
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={props => !isWide && <TabBar {...props} />}
    >
      <Tab.Screen name="Forms" component={HomeScreen} />
      <Tab.Screen name="Surveys" component={HomeScreen} />
    </Tab.Navigator>
  );
}

const useStyles = defineStyles(palette => ({
  bar: { flexDirection: 'row', backgroundColor: palette.surface },
  tab: { flex: 1, minHeight: SIZES.tabBar },
}));
