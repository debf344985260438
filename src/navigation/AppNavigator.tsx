import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { lazy, Suspense, useMemo } from 'react';
import { useReceiptDelivery } from '../billing/useReceiptDelivery';
import LoadingState from '../components/LoadingState';
import RenderErrorBoundary from '../components/RenderErrorBoundary';
import { useAppServices } from '../platform/ServicesContext';
import SignInScreen from '../screens/SignInScreen';
import SignUpScreen from '../screens/SignUpScreen';
import { useDisplayNameSync } from '../settings/useDisplayNameSync';
import { useAppSelector } from '../store/hooks';
import { usePalette } from '../theme';
import HomeTabs from './HomeTabs';
import { createLinkingOptions } from './linking';
import StackLayout from './StackLayout';
import type { StackRoutes } from './types';

// On the web, each of these screens is a chunk that Sign in and Home do not wait for.
const AccountScreen = lazy(() => import('../screens/AccountScreen'));
const AnalyticsScreen = lazy(() => import('../screens/AnalyticsScreen'));
const CheckoutScreen = lazy(() => import('../screens/CheckoutScreen'));
const DeletedTemplatesScreen = lazy(
  () => import('../screens/DeletedTemplatesScreen'),
);
const FillScreen = lazy(() => import('../screens/FillScreen'));
const NewTemplateScreen = lazy(() => import('../screens/NewTemplateScreen'));
const QueueScreen = lazy(() => import('../screens/QueueScreen'));
const ResponseDetailScreen = lazy(
  () => import('../screens/ResponseDetailScreen'),
);
const ResponsesScreen = lazy(() => import('../screens/ResponsesScreen'));
const SettingsScreen = lazy(() => import('../screens/SettingsScreen'));
const ShareScreen = lazy(() => import('../screens/ShareScreen'));
const SharedFillScreen = lazy(() => import('../screens/SharedFillScreen'));
const SupportScreen = lazy(() => import('../screens/SupportScreen'));
const TemplateBuilderScreen = lazy(
  () => import('../screens/TemplateBuilderScreen'),
);
const TemplateDetailScreen = lazy(
  () => import('../screens/TemplateDetailScreen'),
);

const Stack = createNativeStackNavigator<StackRoutes>();

export default function AppNavigator() {
  const { serverUrl } = useAppServices();
  const { isRestored, current: session } = useAppSelector(
    state => state.session,
  );
  const { background } = usePalette();
  const linking = useMemo(() => createLinkingOptions(serverUrl), [serverUrl]);
  useReceiptDelivery();
  useDisplayNameSync();

  if (!isRestored) {
    return <LoadingState />;
  }
  return (
    <NavigationContainer
      linking={linking}
      theme={{
        ...DefaultTheme,
        colors: { ...DefaultTheme.colors, background },
      }}
      documentTitle={{
        formatter: options =>
          [options?.title, 'Inkfield'].filter(Boolean).join(' · '),
      }}
    >
      <Stack.Navigator
        // Opens the screen of a link that was followed before signing in.
        UNSTABLE_routeNamesChangeBehavior="lastUnhandled"
        screenOptions={{ headerShown: false }}
        layout={({ state, children }) => (
          <StackLayout state={state}>{children}</StackLayout>
        )}
        screenLayout={({ children }) => (
          <RenderErrorBoundary>
            <Suspense fallback={<LoadingState />}>{children}</Suspense>
          </RenderErrorBoundary>
        )}
      >
        {session ? (
          <>
            <Stack.Screen name="Home" component={HomeTabs} />
            <Stack.Screen name="NewTemplate" component={NewTemplateScreen} />
            <Stack.Screen
              name="TemplateBuilder"
              component={TemplateBuilderScreen}
            />
            <Stack.Screen
              name="TemplateDetail"
              component={TemplateDetailScreen}
            />
            <Stack.Screen name="Share" component={ShareScreen} />
            <Stack.Screen name="Fill" component={FillScreen} />
            <Stack.Screen name="Responses" component={ResponsesScreen} />
            <Stack.Screen
              name="ResponseDetail"
              component={ResponseDetailScreen}
            />
            <Stack.Screen name="Analytics" component={AnalyticsScreen} />
            <Stack.Screen name="Settings" component={SettingsScreen} />
            <Stack.Screen name="Account" component={AccountScreen} />
            <Stack.Screen name="Checkout" component={CheckoutScreen} />
            <Stack.Screen name="Support" component={SupportScreen} />
            <Stack.Screen
              name="DeletedTemplates"
              component={DeletedTemplatesScreen}
            />
          </>
        ) : (
          <>
            <Stack.Screen
              name="SignIn"
              component={SignInScreen}
              options={{ title: 'Sign in' }}
            />
            <Stack.Screen
              name="SignUp"
              component={SignUpScreen}
              options={{ title: 'Sign up' }}
            />
          </>
        )}
        {/* The key closes these screens when the account changes, so that they never show another's answers. */}
        <Stack.Group navigationKey={session?.userId ?? 'guest'}>
          <Stack.Screen name="SharedFill" component={SharedFillScreen} />
          <Stack.Screen name="Queue" component={QueueScreen} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
