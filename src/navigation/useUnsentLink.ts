import { useLinkProps } from '@react-navigation/native';
import type { TouchableProps } from '../components/Touchable';
import { useUnsentCount } from '../queue/useUnsentCount';

/** Returns the props of a link to the Queue screen, named with the count that its badge shows. */
export function useUnsentLink(): {
  unsentCount: number;
  unsentLink: TouchableProps;
} {
  const unsentCount = useUnsentCount();
  const linkProps = useLinkProps({ screen: 'Queue' });
  return {
    unsentCount,
    unsentLink: {
      ...linkProps,
      'aria-label': unsentCount > 0 ? `Unsent (${unsentCount})` : 'Unsent',
    },
  };
}
