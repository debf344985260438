import { useNavigation } from '@react-navigation/native';
import { useSession } from '../store/hooks';

/** Returns the Back action. A screen opened by a link has none behind it, and goes to the first screen. */
export function useGoBack(): () => void {
  const navigation = useNavigation();
  const session = useSession();
  return () =>
    navigation.canGoBack()
      ? navigation.goBack()
      : navigation.reset({ routes: [{ name: session ? 'Home' : 'SignIn' }] });
}
