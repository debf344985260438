import { crc32 } from 'node:zlib';
import {
  LIMITS,
  UNREADABLE_PHOTO_MESSAGE,
  UNREADABLE_VIDEO_MESSAGE,
} from '@inkfield/core';
import { ALL_FORMATS, BufferSource, Input } from 'mediabunny';
import sharp from 'sharp';
import { startFakeServer } from '../../test/fakeServer';
import { createMediaForm, listStoredKeys } from '../../test/mediaForm';
import {
  createJpeg,
  createPng,
  postChunk,
  readFixture,
  uploadMedia,
} from '../../test/mediaUpload';

const LOCATION = '+48.8584+002.2945';
const START_OF_SCAN = Buffer.of(0xff, 0xda);
let server;
let form;

beforeAll(async () => {
  server = await startFakeServer();
  form = await createMediaForm(server);
});
afterEach(() => jest.restoreAllMocks());
afterAll(() => server.stop());

async function storeMedia(kind, content, poster?) {
  const id = await uploadMedia(
    form.response,
    form.buildMedia(kind, content, poster),
  );
  const download = async variant =>
    (
      await form.owner.client.get(`/media/${id}`, {
        params: { variant },
        responseType: 'arraybuffer',
      })
    ).data;
  return {
    row: await server.context.database.Media.findByPk(id, { raw: true }),
    file: await download('file'),
    thumbnail: await download('thumbnail'),
  };
}

/** Returns each channel of a pixel as 0 or 1, which absorbs JPEG's loss. */
async function readPixel(image, left, top) {
  const pixel = await sharp(image)
    .extract({ left, top, width: 1, height: 1 })
    .raw()
    .toBuffer();
  return [...pixel].map(value => Math.round(value / 255));
}

async function createLocatedJpeg(size) {
  const jpeg = await sharp(await createJpeg(size))
    .withExif({
      IFD0: { ImageDescription: LOCATION },
      IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '48/1 51/1 30/1' },
    })
    .withXmp(`<x:xmpmeta xmlns:x="adobe:ns:meta/">${LOCATION}</x:xmpmeta>`)
    .toBuffer();
  const comment = Buffer.from([
    0xff,
    0xfe,
    0,
    LOCATION.length + 2,
    ...Buffer.from(LOCATION),
  ]);
  // A motion photo appends its video to the image.
  return Buffer.concat([
    jpeg.subarray(0, -2),
    comment,
    jpeg.subarray(-2),
    readFixture('hevc-gps.mov'),
  ]);
}

async function expectNoLocation(image) {
  const { exif, xmp } = await sharp(image).metadata();
  expect({ exif, xmp, hasLocation: image.includes(LOCATION) }).toEqual({
    hasLocation: false,
  });
}

async function expectRefusal(kind, content, message) {
  const media = form.buildMedia(kind, content);
  const reply = await postChunk(form.response, media);
  expect(reply.status).toBe(422);
  expect(reply.data).toEqual({
    code: 'invalid_media',
    message,
    details: [{ field: 'file', questionId: media.questionId, message }],
  });
  expect(await listStoredKeys(server.context.mediaStorage, media.id)).toEqual(
    [],
  );
}

describe('photos', () => {
  test('stores a 4032×3024 photo with orientation 6 upright at 1536×2048', async () => {
    const corner = await createPng({ width: 400, height: 400, color: 'red' });
    const photo = await sharp(
      await createJpeg({ width: 4032, height: 3024, color: 'blue' }),
    )
      .composite([{ input: corner, left: 0, top: 0 }])
      .withMetadata({ orientation: 6 })
      .toBuffer();

    const { row, file, thumbnail } = await storeMedia('photo', photo);

    expect(row).toMatchObject({
      width: 1536,
      height: 2048,
      bytes: file.length,
    });
    expect((await sharp(file).metadata()).orientation).toBeUndefined();
    expect(await readPixel(file, 1500, 30)).toEqual([1, 0, 0]);
    expect(await readPixel(file, 30, 30)).toEqual([0, 0, 1]);
    expect(await sharp(thumbnail).metadata()).toMatchObject({
      format: 'jpeg',
      width: 300,
      height: 400,
    });
  });

  test('applies the orientation of a photo that needs no scaling', async () => {
    const photo = await sharp(await createJpeg())
      .withMetadata({ orientation: 8 })
      .toBuffer();
    const { file } = await storeMedia('photo', photo);
    expect(await sharp(file).metadata()).toMatchObject({
      width: 480,
      height: 640,
    });
  });

  test.each([false, true])(
    'stores a clean JPEG byte for byte (progressive: %s)',
    async progressive => {
      const photo = await sharp(await createPng({ width: 2048, height: 1536 }))
        .jpeg({ progressive })
        .toBuffer();
      const { file } = await storeMedia('annotatedPhoto', photo);
      expect(file.equals(photo)).toBe(true);
    },
  );

  test('stores a JPEG with restart markers byte for byte, without a worker', async () => {
    const runTask = jest.spyOn(server.context.workerPool, 'runTask');
    const photo = readFixture('restart-markers.jpg');
    const { file, thumbnail } = await storeMedia('photo', photo);
    expect(file.equals(photo)).toBe(true);
    expect(await readPixel(thumbnail, 399, 299)).toEqual([1, 0, 0]);
    expect(runTask).not.toHaveBeenCalled();
  });

  test('an accepted JPEG has a thumbnail although its last rows are damaged', async () => {
    const photo = await createJpeg({ color: 'red' });
    const { thumbnail } = await storeMedia(
      'photo',
      Buffer.concat([
        photo.subarray(0, -600),
        Buffer.alloc(2000, 'ff00', 'hex'),
        photo.subarray(-2),
      ]),
    );
    expect(await readPixel(thumbnail, 0, 0)).toEqual([1, 0, 0]);
  });

  test.each([800, 3000])(
    'removes EXIF, XMP, comments and trailers from a photo %i px wide',
    async width => {
      const { file, thumbnail } = await storeMedia(
        'photo',
        await createLocatedJpeg({ width }),
      );
      await expectNoLocation(file);
      await expectNoLocation(thumbnail);
    },
  );

  test.each(['png', 'webp', 'avif'] as const)(
    'converts a %s photo to JPEG without its metadata',
    async format => {
      const photo = await sharp(
        await createLocatedJpeg({ width: 64, height: 64 }),
      )
        .keepMetadata()
        .toFormat(format)
        .toBuffer();
      const { row, file } = await storeMedia('photo', photo);
      expect(row.mimeType).toBe('image/jpeg');
      await expectNoLocation(file);
    },
  );

  test('converts a HEIC to JPEG', async () => {
    const { row, file } = await storeMedia('photo', readFixture('photo.heic'));
    expect(row).toMatchObject({
      mimeType: 'image/jpeg',
      width: 320,
      height: 240,
    });
    expect(await readPixel(file, 40, 120)).toEqual([1, 0, 0]);
    expect(await readPixel(file, 280, 120)).toEqual([0, 0, 1]);
  });

  test('stores a transparent signature as a PNG on white', async () => {
    const signature = await sharp(await createPng({ color: 'black' }))
      .ensureAlpha(0)
      .toBuffer();
    const { row, file } = await storeMedia('signature', signature);
    expect(row.mimeType).toBe('image/png');
    expect(await readPixel(file, 0, 0)).toEqual([1, 1, 1]);
  });

  test.each([
    ['an HTML page', () => Buffer.from('<html><script>alert(1)</script>')],
    [
      'an SVG',
      () =>
        Buffer.from(
          '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
        ),
    ],
    [
      'a TIFF',
      async () =>
        sharp(await createPng())
          .tiff()
          .toBuffer(),
    ],
    ['a video', () => readFixture('h264.mp4')],
    ['a truncated JPEG', async () => (await createJpeg()).subarray(0, 1200)],
    [
      'a JPEG whose scan names an undefined Huffman table',
      async () => {
        const jpeg = await createJpeg();
        jpeg[jpeg.indexOf(START_OF_SCAN) + 6] = 0x33;
        return jpeg;
      },
    ],
    [
      'a JPEG that lost data between its restart markers',
      () => readFixture('restart-markers.jpg').fill(0, 1000, 2500),
    ],
    ['a truncated PNG', async () => (await createPng()).subarray(0, 1200)],
    ['a truncated HEIC', () => readFixture('photo.heic').subarray(0, 300)],
  ])('refuses %s', async (_name, createContent) => {
    await expectRefusal(
      'photo',
      await createContent(),
      UNREADABLE_PHOTO_MESSAGE,
    );
  });

  test('refuses too many pixels from the header, before decoding', async () => {
    const png = await createPng();
    png.writeUInt32BE(20_000, 16);
    png.writeUInt32BE(20_000, 20);
    png.writeUInt32BE(crc32(png.subarray(12, 29)), 29);
    await expectRefusal(
      'photo',
      png,
      'This photo has 400 megapixels. The limit is 120.',
    );
  });

  test('refuses an empty file', async () => {
    await expectRefusal('photo', Buffer.alloc(0), 'This file is empty.');
  });
});

describe('videos', () => {
  async function inspectVideo(content) {
    const input = new Input({
      formats: ALL_FORMATS,
      source: new BufferSource(content),
    });
    const tracks = await Promise.all(
      (await input.getTracks()).map(async track => ({
        codec: await track.getCodec(),
        rotation: track.isVideoTrack() && (await track.getRotation()),
        frameCount:
          track.isVideoTrack() &&
          (await track.computePacketStats()).packetCount,
      })),
    );
    return {
      tracks: new Set(tracks),
      headerDurationSec: await input.getDurationFromMetadata(),
    };
  }

  test.each([
    ['h264.mp4', 'video/mp4', 2, 160, 120],
    ['hevc-gps.mov', 'video/quicktime', 1, 120, 160],
    ['browser.mp4', 'video/mp4', 2, 320, 240],
    ['browser.webm', 'video/webm', 2, 320, 240],
  ] as const)(
    'remuxes %s with its tracks and a duration in the header',
    async (name, mimeType, durationSec, width, height) => {
      const { row, file } = await storeMedia('video', readFixture(name));

      expect(row).toMatchObject({
        mimeType,
        width,
        height,
        bytes: file.length,
        thumbnailKey: null,
      });
      expect(row.durationSec).toBeCloseTo(durationSec, 0);
      const { tracks, headerDurationSec } = await inspectVideo(file);
      expect(headerDurationSec).toBeCloseTo(durationSec, 0);
      expect(tracks).toEqual((await inspectVideo(readFixture(name))).tracks);
    },
  );

  test.each(['h264.mp4', 'browser.mp4'] as const)(
    'puts the whole index of %s before its packets',
    async name => {
      const { file } = await storeMedia('video', readFixture(name));
      expect(file.indexOf('moov')).toBeLessThan(file.indexOf('mdat'));
      expect(file.includes('moof')).toBe(false);
    },
  );

  test.each([1920, 3840])(
    'removes the location from a video, and reduces its poster of %i px',
    async width => {
      const video = readFixture('hevc-gps.mov');
      expect(video.includes(LOCATION)).toBe(true);
      const { file, thumbnail } = await storeMedia(
        'video',
        video,
        await createLocatedJpeg({ width }),
      );
      expect(file.includes(LOCATION)).toBe(false);
      await expectNoLocation(thumbnail);
      expect((await sharp(thumbnail).metadata()).width).toBe(960);
    },
  );

  /** Sets the length of both tracks' edit lists, as a trim without re-encoding does. */
  function trimVideo(durationMs) {
    const video = readFixture('h264.mp4');
    for (const offset of [video.indexOf('elst'), video.lastIndexOf('elst')]) {
      video.writeUInt32BE(durationMs, offset + 12);
    }
    return video;
  }

  test.each([
    [1000, 1],
    [0, 2],
    [5000, 2],
  ])(
    'stores a 2 s clip whose edit list ends at %i ms with %i s',
    async (durationMs, expectedSec) => {
      const { row, file } = await storeMedia('video', trimVideo(durationMs));
      expect(row.durationSec).toBe(expectedSec);
      expect((await inspectVideo(file)).headerDurationSec).toBeCloseTo(
        expectedSec,
        0,
      );
    },
  );

  test('does not count audio padding as duration', async () => {
    const { row } = await storeMedia('video', readFixture('hevc-gps.mov'));
    expect(row.durationSec).toBe(1);
  });

  test('keeps a video whose poster is unreadable', async () => {
    const { row } = await storeMedia(
      'video',
      readFixture('h264.mp4'),
      Buffer.from('no image'),
    );
    expect(row).toMatchObject({ uploadState: 'uploaded', thumbnailKey: null });
  });

  test('refuses a 121 s clip and names its length', async () => {
    await expectRefusal(
      'video',
      readFixture('121-seconds.mp4'),
      `This video is 121 seconds long. The limit is ${LIMITS.videoDurationSec} seconds.`,
    );
  });

  test.each([
    ['a photo', () => createJpeg()],
    ['a HEIC', () => readFixture('photo.heic')],
    ['a playlist', () => Buffer.from('#EXTM3U\n#EXTINF:1,\nclip.ts\n')],
    [
      'a clip cut before its index',
      () => readFixture('h264.mp4').subarray(0, 6000),
    ],
    [
      'a clip cut after its index',
      async () =>
        (await storeMedia('video', readFixture('h264.mp4'))).file.subarray(
          0,
          -3000,
        ),
    ],
  ])('refuses %s', async (_name, createContent) => {
    await expectRefusal(
      'video',
      await createContent(),
      UNREADABLE_VIDEO_MESSAGE,
    );
  });
});
