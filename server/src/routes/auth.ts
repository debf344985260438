import {
  codeRequestSchema,
  codeSignInSchema,
  passwordSignInSchema,
  signUpSchema,
} from '@inkfield/core/schemas';
import type { Router } from 'express';
import type { AppContext } from '../context';
import {
  findOptionalSession,
  getClientAddress,
  requireSession,
} from '../middleware/authentication';
import { parseInput } from '../middleware/validation';
import { serializeIssuedToken } from '../serializers/user';
import { sendLoginCode, signInWithCode } from '../services/codeSignIn';
import { signInWithPassword, signUp } from '../services/passwordSignIn';

export function addAuthRoutes(router: Router, context: AppContext): void {
  const { rateLimiter } = context;

  router.post('/auth/signup', async (request, response) => {
    const body = parseInput(signUpSchema, request.body);
    await rateLimiter.consume('signInPerAddress', getClientAddress(request));
    response
      .status(201)
      .json(serializeIssuedToken(context, await signUp(context, body)));
  });

  router.post('/auth/login', async (request, response) => {
    const body = parseInput(passwordSignInSchema, request.body);
    await rateLimiter.consume('signInPerAddress', getClientAddress(request));
    response.json(
      serializeIssuedToken(context, await signInWithPassword(context, body)),
    );
  });

  router.post('/auth/code/request', async (request, response) => {
    const { email } = parseInput(codeRequestSchema, request.body);
    await rateLimiter.consume(
      'codeRequestPerAddress',
      getClientAddress(request),
    );
    await sendLoginCode(context, email);
    response.status(202).end();
  });

  router.post('/auth/code/verify', async (request, response) => {
    const session = await findOptionalSession(context, request);
    const body = parseInput(codeSignInSchema, request.body);
    await rateLimiter.consume('signInPerAddress', getClientAddress(request));
    response.json(
      serializeIssuedToken(
        context,
        await signInWithCode(context, body, session),
      ),
    );
  });

  router.post('/auth/logout', async (request, response) => {
    const { authToken } = await requireSession(context, request);
    await authToken.destroy();
    response.status(204).end();
  });
}
