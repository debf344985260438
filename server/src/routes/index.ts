import { Router } from 'express';
import type { AppContext } from '../context';
import { addAccountRoutes } from './account';
import { addAnalyticsRoutes } from './analytics';
import { addAppLinkRoutes } from './appLinks';
import { addAuthRoutes } from './auth';
import { addBillingRoutes } from './billing';
import { addExportRoutes } from './exports';
import { addHealthRoutes } from './health';
import { addLogoRoutes } from './logos';
import { addMediaRoutes } from './media';
import { addPageRoutes } from './pages';
import { addResponseRoutes } from './responses';
import { addSecureLinkRoutes } from './secureLinks';
import { addSubmissionRoutes } from './submissions';
import { addSupportRoutes } from './support';
import { addTemplateRoutes } from './templates';

export function createRouter(context: AppContext): Router {
  const router = Router();
  addSubmissionRoutes(router, context);
  addMediaRoutes(router, context);
  addAuthRoutes(router, context);
  addTemplateRoutes(router, context);
  addResponseRoutes(router, context);
  addSecureLinkRoutes(router, context);
  addExportRoutes(router, context);
  addAnalyticsRoutes(router, context);
  addAccountRoutes(router, context);
  addLogoRoutes(router, context);
  addBillingRoutes(router, context);
  addSupportRoutes(router, context);
  addAppLinkRoutes(router, context);
  addHealthRoutes(router, context);
  addPageRoutes(router, context);
  return router;
}
