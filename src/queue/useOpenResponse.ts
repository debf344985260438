import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import type { LocalResponse } from './localResponse';

/** Returns a function that opens a draft or a refused response in its Fill screen. */
export function useOpenResponse(): (response: LocalResponse) => void {
  const navigation = useNavigation();
  return useCallback(
    ({ id: responseId, target }) =>
      'shareSlug' in target
        ? navigation.navigate('SharedFill', { ...target, responseId })
        : navigation.navigate('Fill', { ...target, responseId }),
    [navigation],
  );
}
