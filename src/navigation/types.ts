import type {
  AnalyticsFilter,
  PremiumFeature,
  TemplateKind,
} from '@inkfield/core';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type HomeTabRoutes = {
  Forms: undefined;
  Surveys: undefined;
};

/** Parameters hold IDs, never entities, so every screen has a URL. */
export type StackRoutes = {
  SignIn: undefined;
  SignUp: undefined;
  Home: NavigatorScreenParams<HomeTabRoutes> | undefined;
  NewTemplate: { kind: TemplateKind };
  TemplateBuilder: {
    templateId?: string;
    kind?: TemplateKind;
    starterId?: string;
    /** Names the device's copy of a template that has never been saved. */
    workingCopyId?: string;
  };
  TemplateDetail: { templateId: string };
  Share: { templateId: string };
  /** The owner's own template; `responseId` resumes a draft or corrects a refused response. */
  Fill: { templateId: string; responseId?: string };
  /** A share link; available signed out too. */
  SharedFill: { shareSlug: string; responseId?: string };
  /** Drafts and pending responses; available signed out too. */
  Queue: undefined;
  /** `responseId` is the selected row of the wide layout. */
  Responses: { templateId: string; responseId?: string };
  ResponseDetail: { responseId: string };
  Analytics: { templateId: string } & Omit<AnalyticsFilter, 'timeZone'>;
  Settings: undefined;
  Account: undefined;
  Checkout: { feature?: PremiumFeature } | undefined;
  Support: undefined;
  DeletedTemplates: undefined;
};

export type ScreenProps<Name extends keyof StackRoutes> =
  NativeStackScreenProps<StackRoutes, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackRoutes {}
  }
}
