import {
  CommonActions,
  getFocusedRouteNameFromRoute,
  useNavigation,
  type NavigationState,
} from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect } from 'react';
import { templatesApi } from '../api/templates';

const TAB_NAMES_BY_KIND = { form: 'Forms', survey: 'Surveys' } as const;

/** Switches Home to the tab that lists the open template, so that Back finds it. Returns Home's tab. */
export function useHomeTabSync({ routes, index }: NavigationState): string {
  const navigation = useNavigation();
  const { templateId }: { templateId?: string } = routes[index]?.params ?? {};
  const { kind } = templatesApi.endpoints.getTemplate.useQueryState(
    templateId ?? skipToken,
    { selectFromResult: ({ currentData }) => ({ kind: currentData?.kind }) },
  );
  const homeRoute = routes.find(({ name }) => name === 'Home');
  const homeKey = homeRoute?.key;
  const tabName =
    (homeRoute && getFocusedRouteNameFromRoute(homeRoute)) ?? 'Forms';

  useEffect(() => {
    if (homeKey && kind && TAB_NAMES_BY_KIND[kind] !== tabName) {
      navigation.dispatch({
        ...CommonActions.setParams({ screen: TAB_NAMES_BY_KIND[kind] }),
        source: homeKey,
      });
    }
  }, [navigation, homeKey, kind, tabName]);
  return tabName;
}
