import { PREMIUM_FEATURES } from '@inkfield/core';
import type { LinkingOptions } from '@react-navigation/native';
import type { StackRoutes } from './types';

const kindParser = {
  kind: (kind: string) => (kind === 'survey' ? kind : 'form'),
};

export function createLinkingOptions(
  serverUrl: string,
): LinkingOptions<StackRoutes> {
  return {
    prefixes: ['inkfield://', serverUrl],
    config: {
      initialRouteName: 'Home',
      screens: {
        SignIn: 'app/sign-in',
        SignUp: 'app/sign-up',
        Home: { path: 'app', screens: { Forms: 'forms', Surveys: 'surveys' } },
        NewTemplate: { path: 'app/new/:kind', parse: kindParser },
        TemplateBuilder: {
          path: 'app/builder/:templateId?',
          parse: kindParser,
        },
        TemplateDetail: 'app/forms/:templateId',
        Share: 'app/forms/:templateId/share',
        Fill: 'app/forms/:templateId/fill',
        Responses: 'app/forms/:templateId/responses',
        Analytics: 'app/forms/:templateId/analytics',
        ResponseDetail: 'app/responses/:responseId',
        SharedFill: { path: 'app/f/:shareSlug', alias: ['f/:shareSlug'] },
        Queue: 'app/unsent',
        Settings: 'app/settings',
        Account: 'app/settings/account',
        Support: 'app/settings/support',
        DeletedTemplates: 'app/settings/deleted',
        Checkout: {
          path: 'app/upgrade',
          parse: {
            feature: name => PREMIUM_FEATURES.find(feature => feature === name),
          },
        },
      },
    },
  };
}
