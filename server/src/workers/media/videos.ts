import { createWriteStream } from 'node:fs';
import { stat, writeFile } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import { assertVideoDuration, MEGABYTE } from '@inkfield/core';
import {
  FilePathSource,
  Input,
  MATROSKA,
  MovOutputFormat,
  MP4,
  Mp4OutputFormat,
  Output,
  PCM_AUDIO_CODECS,
  QTFF,
  StreamTarget,
  WEBM,
  WebMOutputFormat,
  type InputAudioTrack,
  type InputVideoTrack,
  type OutputFormat,
  type StreamTargetChunk,
} from 'mediabunny';
import type { ProcessedFile } from './types';
import { readTrimEndSec } from './videoEdits';
import { addAudioTrack, addVideoTrack, copyPackets } from './videoTracks';
import { isTruncated } from './videoTruncation';

const BUFFER_BYTES = 2 * MEGABYTE;
/** Encoders pad the audio past the last frame; up to this much is not counted as duration. */
const AUDIO_PADDING_SEC = 0.1;

/** Returns the container in which browsers and phones expect the codecs of the tracks. */
async function selectOutputFormat(
  videoTrack: InputVideoTrack,
  audioTrack: InputAudioTrack | null,
): Promise<OutputFormat> {
  const videoCodec = await videoTrack.getCodec();
  const audioCodec = await audioTrack?.getCodec();
  const webm = new WebMOutputFormat();
  if (
    videoCodec &&
    webm.getSupportedVideoCodecs().includes(videoCodec) &&
    (!audioCodec || webm.getSupportedAudioCodecs().includes(audioCodec)) &&
    (videoCodec === 'vp8' || (await videoTrack.getRotation()) === 0)
  ) {
    return webm;
  }
  return PCM_AUDIO_CODECS.some(codec => codec === audioCodec)
    ? new MovOutputFormat({ fastStart: 'reserve' })
    : new Mp4OutputFormat({ fastStart: 'reserve' });
}

/** Mediabunny's `FilePathTarget` ignores short writes, so a full disk would truncate the file unnoticed. */
async function createFileTarget(outputPath: string): Promise<StreamTarget> {
  await writeFile(outputPath, '');
  return new StreamTarget(
    new WritableStream<StreamTargetChunk>({
      write: ({ data, position }) =>
        pipeline(
          [data],
          createWriteStream(outputPath, { flags: 'r+', start: position }),
        ),
    }),
    { chunked: true, chunkSize: BUFFER_BYTES },
  );
}

async function remuxInput(
  input: Input,
  trimEndSec: number,
  outputPath: string,
): Promise<ProcessedFile> {
  const videoTrack = await input.getPrimaryVideoTrack();
  if (!videoTrack) {
    throw new Error('The file has no video track');
  }
  // A recorder whose microphone delivers nothing writes an empty audio track.
  const audioTrack = await input.getPrimaryAudioTrack({
    filter: async track => (await track.getFirstTimestampOrNull()) !== null,
  });
  const tracks = audioTrack ? [videoTrack, audioTrack] : [videoTrack];
  // Packets before time 0 prime the decoder and are not presented.
  const startTimeSec = Math.max(0, await input.getFirstTimestamp(tracks));
  const videoEndSec = await videoTrack.computeDuration();
  const endSec = await input.computeDuration(tracks);
  const durationSec =
    Math.min(
      trimEndSec,
      endSec - videoEndSec < AUDIO_PADDING_SEC ? videoEndSec : endSec,
    ) - startTimeSec;
  assertVideoDuration(durationSec);

  const format = await selectOutputFormat(videoTrack, audioTrack);
  const output = new Output({
    format,
    target: await createFileTarget(outputPath),
  });
  const cursors = [await addVideoTrack(output, videoTrack, trimEndSec)];
  if (audioTrack) {
    cursors.push(await addAudioTrack(output, audioTrack, trimEndSec));
  }
  await output.start();
  await copyPackets(cursors, startTimeSec);
  await output.finalize();
  return {
    content: { path: outputPath, byteLength: (await stat(outputPath)).size },
    mimeType: format.mimeType,
    extension: format.fileExtension.slice(1),
    width: await videoTrack.getDisplayWidth(),
    height: await videoTrack.getDisplayHeight(),
    durationSec: Math.round(durationSec * 1000) / 1000,
  };
}

/**
 * Copies the main video and audio tracks into a new container that has a duration and an index.
 * Tags and data tracks, which hold the location, are left out.
 */
export async function remuxVideo(inputPath: string): Promise<ProcessedFile> {
  const input = new Input({
    formats: [MP4, QTFF, WEBM, MATROSKA],
    source: new FilePathSource(inputPath, { maxCacheSize: BUFFER_BYTES }),
  });
  try {
    if (await isTruncated(input, inputPath)) {
      throw new Error('The file is truncated');
    }
    return await remuxInput(
      input,
      await readTrimEndSec(input, inputPath),
      `${inputPath}.processed`,
    );
  } finally {
    input.dispose();
  }
}
