import { randomUUID } from 'node:crypto';
import { TEST_PASSWORD } from './apiClient';
import { buildQuestion, buildTemplateInput } from './factories';
import type { RouteFixture } from './routeFixture';

/**
 * What admits a caller: nothing; nothing, though a bearer token is checked if sent; any account;
 * the resource's owner; the response's token; or an unrevoked secure link.
 */
export type Access =
  | 'public'
  | 'optionalAccount'
  | 'account'
  | 'owner'
  | 'responseToken'
  | 'secureLink';

export interface RouteRequest {
  /** Values of the path's parameters, in order. */
  pathValues?: unknown[];
  query?: Record<string, unknown>;
  json?: unknown;
  multipart?: Record<string, unknown>;
}

export type RequestBuilder = (fixture: RouteFixture) => RouteRequest;

const DATE_RANGE = {
  startDate: '2020-01-01',
  endDate: '2020-12-31',
  timeZone: 'Europe/Berlin',
};
const PAGE = { limit: 10, cursor: `1700000000000_${randomUUID()}` };
const LOCALE = { locale: 'de-DE', timeZone: 'Europe/Berlin' };
const EXPORT_OPTIONS = {
  ...DATE_RANGE,
  ...LOCALE,
  search: 'van',
  format: 'zip',
};

const withNoInput: RequestBuilder = () => ({});
const withTemplate =
  (request?: RouteRequest): RequestBuilder =>
  ({ template }) => ({ pathValues: [template.id], ...request });
const withResponse =
  (request?: RouteRequest): RequestBuilder =>
  ({ responseId }) => ({ pathValues: [responseId], ...request });
const withShareSlug: RequestBuilder = ({ template }) => ({
  pathValues: [template.shareSlug],
});
const withSecureToken: RequestBuilder = ({ secureToken }) => ({
  pathValues: [secureToken],
  query: LOCALE,
});

function getAnalyticsOptions({
  choiceQuestionId,
}: RouteFixture): Record<string, unknown> {
  return {
    ...DATE_RANGE,
    ...LOCALE,
    filterQuestionId: choiceQuestionId,
    filterValue: 'Damaged',
  };
}

const withAnalyticsQuery: RequestBuilder = fixture => ({
  pathValues: [fixture.template.id],
  query: getAnalyticsOptions(fixture),
});

/** Every route, with who may call it and a valid request. */
export const ROUTE_TABLE: [
  route: string,
  access: Access,
  buildRequest: RequestBuilder,
][] = [
  ['GET /', 'public', withNoInput],
  ['GET /app{/*path}', 'public', withNoInput],
  ['GET /health', 'public', withNoInput],
  ['GET /ready', 'public', withNoInput],
  ['GET /.well-known/apple-app-site-association', 'public', withNoInput],
  ['GET /.well-known/assetlinks.json', 'public', withNoInput],

  [
    'POST /auth/signup',
    'public',
    () => ({
      json: {
        email: `${randomUUID()}@example.com`,
        password: TEST_PASSWORD,
        displayName: 'Owner',
      },
    }),
  ],
  [
    'POST /auth/login',
    'public',
    ({ owner }) => ({
      json: { email: owner.user.email, password: TEST_PASSWORD },
    }),
  ],
  [
    'POST /auth/code/request',
    'public',
    ({ owner }) => ({ json: { email: owner.user.email } }),
  ],
  [
    'POST /auth/code/verify',
    'optionalAccount',
    ({ owner, code }) => ({ json: { email: owner.user.email, code } }),
  ],
  ['POST /auth/logout', 'account', withNoInput],
  ['GET /account', 'account', withNoInput],
  ['PATCH /account', 'account', () => ({ json: { displayName: 'Renamed' } })],
  ['DELETE /account', 'account', withNoInput],
  ['GET /account/password', 'account', withNoInput],
  [
    'PUT /account/password',
    'account',
    () => ({ json: { newPassword: TEST_PASSWORD } }),
  ],
  [
    'PUT /account/logo',
    'account',
    ({ image }) => ({ multipart: { file: image } }),
  ],
  ['DELETE /account/logo', 'account', withNoInput],
  ['GET /logos/:id', 'public', ({ logoId }) => ({ pathValues: [logoId] })],
  [
    'GET /billing/checkout',
    'public',
    () => ({ query: { feature: 'logo', priceText: '$9' } }),
  ],
  ['GET /billing/stores', 'public', withNoInput],
  [
    'POST /billing/receipts',
    'account',
    () => ({
      json: {
        storeName: 'appStore',
        purchaseToken: `fake-active-${randomUUID()}`,
      },
    }),
  ],
  [
    'POST /support',
    'account',
    () => ({ json: { message: 'The export is slow.' } }),
  ],
  ['GET /support', 'account', () => ({ query: PAGE })],

  [
    'POST /templates',
    'account',
    () => ({
      json: {
        ...buildTemplateInput([buildQuestion('multiChoice')]),
        idempotencyKey: randomUUID(),
      },
    }),
  ],
  [
    'GET /templates',
    'account',
    () => ({ query: { ...PAGE, kind: 'survey', deleted: false } }),
  ],
  ['GET /templates/:id', 'owner', withTemplate()],
  [
    'PUT /templates/:id',
    'owner',
    ({ template: { id, kind, title, version, questions } }) => ({
      pathValues: [id],
      json: { kind, title, description: 'Daily', version, questions },
    }),
  ],
  ['DELETE /templates/:id', 'owner', withTemplate()],
  [
    'PUT /templates/:id/notifications',
    'owner',
    withTemplate({ json: { notifyOnResponse: true } }),
  ],
  ['POST /templates/:id/publish', 'owner', withTemplate()],
  ['POST /templates/:id/close', 'owner', withTemplate()],
  ['POST /templates/:id/share-slug', 'owner', withTemplate()],
  ['POST /templates/:id/duplicate', 'owner', withTemplate()],
  ['POST /templates/:id/restore', 'owner', withTemplate()],
  ['GET /forms/:slug', 'public', withShareSlug],
  ['GET /f/:slug', 'public', withShareSlug],

  [
    'POST /responses',
    'optionalAccount',
    ({ template }) => ({
      json: {
        id: randomUUID(),
        shareSlug: template.shareSlug,
        templateVersion: 1,
        startedAt: template.updatedAt,
      },
    }),
  ],
  [
    'POST /responses',
    'owner',
    ({ template }) => ({
      json: {
        id: randomUUID(),
        templateId: template.id,
        templateVersion: 1,
        startedAt: template.updatedAt,
      },
    }),
  ],
  [
    'POST /media',
    'responseToken',
    ({ draft, photoQuestionId, image }) => ({
      multipart: {
        id: randomUUID(),
        responseId: draft.id,
        questionId: photoQuestionId,
        kind: 'photo',
        byteOffset: 0,
        totalBytes: image.size,
        file: image,
      },
    }),
  ],
  [
    'POST /responses/:id/retry',
    'responseToken',
    ({ draft }) => ({ pathValues: [draft.id] }),
  ],
  [
    'POST /responses/:id/submit',
    'responseToken',
    ({ draft, template }) => ({
      pathValues: [draft.id],
      json: {
        answers: [
          { textValue: 'Rusty', choiceValues: [] },
          { mediaId: null },
          { numberValue: 7 },
          { numberValue: 3 },
          { dateValue: '2027-03-14' },
        ].map((value, index) => ({
          questionId: template.questions[index]?.id,
          ...value,
        })),
        respondentName: 'Driver',
        isAnonymous: false,
        clientSubmittedAt: template.updatedAt,
      },
    }),
  ],

  [
    'GET /templates/:id/responses',
    'owner',
    withTemplate({ query: { ...PAGE, ...DATE_RANGE, search: 'van' } }),
  ],
  [
    'GET /templates/:id/export',
    'owner',
    withTemplate({ query: EXPORT_OPTIONS }),
  ],
  [
    'POST /templates/:id/export-link',
    'owner',
    withTemplate({ json: EXPORT_OPTIONS }),
  ],
  ['GET /responses/:id', 'owner', withResponse()],
  ['DELETE /responses/:id', 'owner', withResponse()],
  ['GET /responses/:id/pdf', 'owner', withResponse({ query: LOCALE })],
  ['POST /responses/:id/pdf-link', 'owner', withResponse({ json: LOCALE })],
  [
    'GET /media/:id',
    'owner',
    ({ mediaId }) => ({
      pathValues: [mediaId],
      query: { variant: 'thumbnail' },
    }),
  ],
  ['POST /responses/:id/secure-link', 'owner', withResponse({ json: LOCALE })],
  ['POST /secure/:token/revoke', 'owner', withSecureToken],
  ['GET /secure/:token', 'secureLink', withSecureToken],
  ['GET /secure/:token/pdf', 'secureLink', withSecureToken],
  [
    'GET /secure/:token/media/:id',
    'secureLink',
    ({ secureToken, mediaId }) => ({ pathValues: [secureToken, mediaId] }),
  ],
  ['GET /r/:token', 'secureLink', withSecureToken],

  ['GET /analytics/:id', 'owner', withAnalyticsQuery],
  ['GET /analytics/:id/pdf', 'owner', withAnalyticsQuery],
  [
    'POST /analytics/:id/pdf-link',
    'owner',
    fixture => ({
      pathValues: [fixture.template.id],
      json: getAnalyticsOptions(fixture),
    }),
  ],
  [
    'GET /analytics/:id/questions/:questionId/answers',
    'owner',
    fixture => ({
      pathValues: [fixture.template.id, fixture.photoQuestionId],
      query: { ...PAGE, ...getAnalyticsOptions(fixture) },
    }),
  ],
];
