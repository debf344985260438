import { createRouter } from '../../server/src/routes';
import { hashText } from '../../server/src/utils/tokens';
import { TEST_PASSWORD } from '../../test/apiClient';
import { startFakeServer } from '../../test/fakeServer';
import { sendRouteRequest } from '../../test/routeClient';
import {
  ALL_ROUTES_SETTINGS,
  createRouteFixture,
  signInWithCode,
} from '../../test/routeFixture';
import { ROUTE_TABLE } from '../../test/routeTable';

const ALLOWED = 'allowed';

const EXPECTED_BY_ACCESS = {
  public: {
    guest: ALLOWED,
    otherOwner: ALLOWED,
    revokedLink: ALLOWED,
    expiredToken: ALLOWED,
  },
  optionalAccount: {
    guest: ALLOWED,
    otherOwner: ALLOWED,
    revokedLink: ALLOWED,
    expiredToken: 401,
  },
  account: {
    guest: 401,
    otherOwner: ALLOWED,
    revokedLink: 401,
    expiredToken: 401,
  },
  owner: { guest: 401, otherOwner: 404, revokedLink: 401, expiredToken: 401 },
  responseToken: {
    guest: 404,
    otherOwner: 404,
    revokedLink: 404,
    expiredToken: 401,
  },
  secureLink: {
    guest: ALLOWED,
    otherOwner: ALLOWED,
    revokedLink: 404,
    expiredToken: ALLOWED,
  },
};

let server;
beforeAll(async () => {
  server = await startFakeServer({ settings: ALL_ROUTES_SETTINGS });
});
afterAll(() => server.stop());

async function createExpiredToken(email) {
  const { token } = await signInWithCode(server, email);
  await server.context.database.AuthToken.update(
    { lastUsedAt: new Date(0) },
    { where: { tokenHash: hashText(token) } },
  );
  return token;
}

test('the route table lists every route of the server', () => {
  const routes = createRouter(server.context).stack.flatMap(({ route }) =>
    Object.keys(route.methods).map(
      method => `${method.toUpperCase()} ${route.path}`,
    ),
  );
  expect(new Set(ROUTE_TABLE.map(([route]) => route))).toEqual(new Set(routes));
});

test.each(ROUTE_TABLE)(
  '%s has %s access',
  async (route, access, buildRequest) => {
    const fixture = await createRouteFixture(server);
    const { owner, draft } = fixture;
    const otherFixture = await createRouteFixture(server);
    const otherResponseToken = otherFixture.draft.responseToken;
    if (route === 'POST /auth/login') {
      await owner.client.put('/account/password', {
        newPassword: TEST_PASSWORD,
      });
    }
    const credentialsByCaller = {
      guest: { responseToken: otherResponseToken },
      otherOwner: {
        token: otherFixture.owner.token,
        responseToken: otherResponseToken,
      },
      revokedLink: { responseToken: fixture.revokedSecureToken },
      expiredToken: {
        token: await createExpiredToken(owner.user.email),
        responseToken: draft.responseToken,
      },
      // The last caller shows that the request is valid, and that the refused calls changed nothing.
      owner: { token: owner.token, responseToken: draft.responseToken },
    };

    const actual = {};
    for (const [caller, credentials] of Object.entries(credentialsByCaller)) {
      await owner.client.post('/auth/code/request', {
        email: owner.user.email,
      });
      const request = buildRequest({
        ...fixture,
        code: server.getMailedCode(owner.user.email),
        secureToken:
          caller === 'revokedLink'
            ? fixture.revokedSecureToken
            : fixture.secureToken,
      });
      const { status, text } = await sendRouteRequest(
        server,
        route,
        request,
        credentials,
      );
      actual[caller] = status < 300 ? ALLOWED : status;
      if (caller !== 'owner' && !route.startsWith('POST /auth/')) {
        expect(text).not.toContain(owner.user.email);
        expect(text).not.toContain(owner.user.id);
      }
    }
    expect(actual).toEqual({ ...EXPECTED_BY_ACCESS[access], owner: ALLOWED });

    const logText = server.logLines.splice(0).join('');
    const secrets = [
      owner.token,
      owner.user.email,
      draft.responseToken,
      fixture.secureToken,
      fixture.template.shareSlug,
      TEST_PASSWORD,
      'Damaged',
    ];
    expect(logText).toContain('"requestId"');
    expect(secrets.filter(secret => logText.includes(secret))).toEqual([]);
  },
);
