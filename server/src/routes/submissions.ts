import {
  createResponseSchema,
  parseAnswers,
  submitResponseSchema,
} from '@inkfield/core/schemas';
import type { Router } from 'express';
import type { AppContext } from '../context';
import {
  findOptionalUser,
  getClientAddress,
  requireResponseTokenHash,
  requireUser,
} from '../middleware/authentication';
import { parseInput } from '../middleware/validation';
import { findOwnedTemplate } from '../policies/templates';
import { createResponse, retryResponse } from '../services/responseCreation';
import { submitResponse } from '../services/responseSubmission';

export function addSubmissionRoutes(router: Router, context: AppContext): void {
  router.post('/responses', async (request, response) => {
    const user = await findOptionalUser(context, request);
    const tokenHash = requireResponseTokenHash(request);
    const {
      shareSlug,
      templateId = '',
      ...body
    } = parseInput(createResponseSchema, request.body);
    await context.rateLimiter.consume(
      'responsePerAddress',
      getClientAddress(request),
    );
    if (!shareSlug) {
      await findOwnedTemplate(
        context,
        user ?? (await requireUser(context, request)),
        templateId,
      );
    }
    const selector = shareSlug ? { shareSlug } : { id: templateId };
    response
      .status(201)
      .json(await createResponse(context, selector, { ...body, tokenHash }));
  });

  router.post('/responses/:id/submit', async (request, response) => {
    const user = await findOptionalUser(context, request);
    const tokenHash = requireResponseTokenHash(request);
    const body = parseInput(submitResponseSchema, request.body);
    const answers = parseAnswers(body.answers);
    response.json(
      await submitResponse(context, {
        ...body,
        answers,
        responseId: request.params.id,
        tokenHash,
        user,
      }),
    );
  });

  router.post('/responses/:id/retry', async (request, response) => {
    await findOptionalUser(context, request);
    response.json(
      await retryResponse(
        context,
        request.params.id,
        requireResponseTokenHash(request),
      ),
    );
  });
}
