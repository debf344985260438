import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import * as fc from 'fast-check';
import { startFakeServer } from '../../test/fakeServer';
import { listStoredKeys } from '../../test/mediaForm';
import { sendRouteRequest } from '../../test/routeClient';
import {
  ALL_ROUTES_SETTINGS,
  createRouteFixture,
} from '../../test/routeFixture';
import { ROUTE_TABLE } from '../../test/routeTable';
import { waitUntil } from '../../test/waitUntil';

const SEED = Number(process.env.PROPERTY_SEED ?? 8);
const RUNS_PER_FIELD = 8;

const malformedValue = fc.oneof(
  {
    weight: 3,
    arbitrary: fc.constantFrom(
      ...[
        undefined,
        null,
        true,
        -1,
        0,
        1.5,
        2 ** 31,
        1e308,
        5e-324,
        [],
        [null],
        ['a', 'b'],
        {},
        { toString: 1, valueOf: 1 },
      ],
      ...[
        '',
        ' ',
        '\0',
        'a\0b',
        '\uD83D',
        '%',
        '\\',
        "'",
        '$1',
        '../x',
        '__proto__',
        'constructor',
        'a'.repeat(3000),
        '😀'.repeat(200),
      ],
      ...[
        '0000-00-00',
        '2027-02-30',
        '1000-01-01',
        '9999-12-31',
        '1000-01-01T00:00+23:59',
        '9999-12-31T23:59-23:59',
        '+25:00',
        'en-',
      ],
      ...[
        '00000000-0000-0000-0000-000000000000',
        '9999999999999_00000000-0000-0000-0000-000000000000',
        '99999999999999999999',
      ],
    ),
  },
  fc.jsonValue({ maxDepth: 2, stringUnit: 'binary' }),
  fc.uint8Array().map(bytes => new Blob([bytes])),
);

const malformedEnvelope = fc.record(
  {
    body: fc.oneof(
      fc.string(),
      fc.json({ maxDepth: 1 }),
      fc.constant('['.repeat(50_000) + ']'.repeat(50_000)),
      fc.constant(
        '--x\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\nabc',
      ),
    ),
    headers: fc.constantFrom(
      { 'Content-Type': 'application/json' },
      { 'Content-Type': 'application/json; charset=latin1' },
      { 'Content-Type': 'multipart/form-data' },
      { 'Content-Type': 'multipart/form-data; boundary=x' },
      { 'Content-Encoding': 'gzip' },
      { 'Accept-Language': 'x_y;q=z,*' },
      { Range: 'bytes=9999999-1' },
      { 'X-Response-Token': 'short' },
    ),
  },
  { requiredKeys: ['headers'] },
);

/** Returns the path of every value nested in `value`. */
function listFieldPaths(value) {
  return typeof value === 'object' && value !== null && !(value instanceof Blob)
    ? Object.entries(value).flatMap(([key, child]) => [
        [key],
        ...listFieldPaths(child).map(childPath => [key, ...childPath]),
      ])
    : [];
}

function replaceField(target, [key, ...remainingPath], value) {
  return Object.assign(Array.isArray(target) ? [] : {}, target, {
    [key]:
      remainingPath.length > 0
        ? replaceField(target[key], remainingPath, value)
        : value,
  });
}

let server;
let temporaryDirectory;
beforeAll(async () => {
  server = await startFakeServer({ settings: ALL_ROUTES_SETTINGS });
  temporaryDirectory = mkdtempSync(path.join(os.tmpdir(), 'inkfield-test-'));
  jest.spyOn(os, 'tmpdir').mockReturnValue(temporaryDirectory);
});
afterAll(async () => {
  jest.restoreAllMocks();
  await server.stop();
  rmSync(temporaryDirectory, { recursive: true });
});

test.each(
  ROUTE_TABLE.map(([route, , buildRequest], index) => [
    route,
    buildRequest,
    SEED + index,
  ]),
)(
  '%s answers malformed input without a server error, and leaves no file',
  async (route, buildRequest, seed) => {
    const fixture = await createRouteFixture(server);
    const { owner, draft } = fixture;
    const fieldPaths = listFieldPaths(buildRequest(fixture)).filter(
      fieldPath => fieldPath.length > 1,
    );
    const malformedRequest = fc.oneof(
      malformedEnvelope.map(envelope => ({
        ...buildRequest(fixture),
        ...envelope,
      })),
      ...fieldPaths.map(fieldPath =>
        malformedValue.map(value =>
          replaceField(buildRequest(fixture), fieldPath, value),
        ),
      ),
    );

    await fc.assert(
      fc.asyncProperty(malformedRequest, async request => {
        const { status } = await sendRouteRequest(server, route, request, {
          token: owner.token,
          responseToken: draft.responseToken,
        });
        expect(status).toBeLessThan(500);
      }),
      {
        seed,
        numRuns: RUNS_PER_FIELD * (fieldPaths.length + 1),
        endOnFailure: true,
      },
    );

    const { database, mediaStorage } = server.context;
    const media = await database.Media.findAll({
      where: { ownerId: owner.user.id },
    });
    const referencedKeys = media.flatMap(
      ({ fileKey, thumbnailKey, chunkKeys }) => [
        fileKey,
        thumbnailKey,
        ...chunkKeys,
      ],
    );
    expect(referencedKeys).toEqual(
      expect.arrayContaining(await listStoredKeys(mediaStorage, draft.id)),
    );
    await waitUntil(
      'the temporary files are removed',
      () =>
        !readdirSync(temporaryDirectory, {
          recursive: true,
          withFileTypes: true,
        }).some(entry => entry.isFile()),
    );
  },
);
