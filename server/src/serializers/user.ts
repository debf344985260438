import { getEffectivePlan, type AuthSession, type User } from '@inkfield/core';
import type { AppContext } from '../context';
import type { UserRow } from '../models/User';
import { hasBranding } from '../policies/branding';
import type { IssuedToken } from '../services/sessions';

function getLogoUrl(
  { config }: AppContext,
  { logoId }: UserRow,
): string | null {
  return logoId && `${config.publicUrl}/logos/${logoId}`;
}

/** Returns the logo that responders and viewers see; it shows only while the plan is premium. */
export function getBrandingLogoUrl(
  context: AppContext,
  owner: UserRow,
): string | null {
  return hasBranding(context, owner) ? getLogoUrl(context, owner) : null;
}

export function serializeUser(context: AppContext, user: UserRow): User {
  const plan = getEffectivePlan(user, context.clock.now());
  return {
    id: user.id,
    email: user.email,
    displayName: user.displayName,
    plan,
    planRenewsAt:
      (plan === 'premium' && user.planRenewsAt?.toISOString()) || null,
    logoUrl: getLogoUrl(context, user),
    createdAt: user.createdAt.toISOString(),
    isEmailVerified: user.emailVerifiedAt !== null,
    hasPassword: user.passwordHash !== null,
    renewingStoreName: user.renewingStoreName,
  };
}

export function serializeIssuedToken(
  context: AppContext,
  { token, user }: IssuedToken,
): AuthSession {
  return { token, user: serializeUser(context, user) };
}
