import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import {
  QUESTION_RULES,
  type Answer,
  type MediaKind,
  type Question,
} from '@inkfield/core';
import sharp from 'sharp';
import type { AppContext } from '../server/src/context';
import { storeChunk } from '../server/src/media/chunkUpload';

const WALL_COLORS = ['#C9D3DD', '#DCD3C2', '#B9CBBE', '#D8C6C0', '#AEB9C9'];
const PHOTO_CAPTIONS = ['Pressure gauge', 'After refilling'];
const VIDEO_PATH = path.join(__dirname, '../test/fixtures/h264.mp4');

function drawGaugePhoto(variant: number): Promise<Buffer> {
  const tickMarks = Array.from(
    { length: 9 },
    (_, index) =>
      `<path d="M0 -120v22" transform="rotate(${index * 30 - 120})"/>`,
  );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="960" height="720">
    <rect width="960" height="720" fill="${WALL_COLORS[variant % WALL_COLORS.length]}"/>
    <rect y="540" width="960" height="70" fill="#B4703C"/>
    <rect y="550" width="960" height="12" fill="#DBA06C"/>
    <g transform="translate(${400 + ((variant * 53) % 160)} 290)" stroke="#2E3440" stroke-width="6">
      <path d="M-24 140h48v95h46v100h-140v-100h46z" fill="#C7A84E" stroke="none"/>
      <circle r="150" fill="#FAFAF7" stroke-width="20"/>
      ${tickMarks.join('')}
      <path d="M0 20V-105" stroke="#B3261E" transform="rotate(${((variant * 47) % 200) - 100})"/>
      <circle r="10"/>
    </g>
  </svg>`;
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
}

function drawSignature(variant: number): Promise<Buffer> {
  const loops = Array.from({ length: 7 }, (_, index) => {
    const height = 40 + (((variant + 3) * (index + 2) * 37) % 130);
    return `c70 -${height} -30 -${height} 55 0`;
  });
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="600" height="240">
    <rect width="600" height="240" fill="white"/>
    <path d="M70 170${loops.join('')}l70 -25" fill="none" stroke="#0D1117" stroke-width="4" stroke-linejoin="round"/>
  </svg>`;
  return sharp(Buffer.from(svg)).png().toBuffer();
}

interface SampleFile {
  content: Buffer;
  poster?: Buffer;
  caption?: string;
}

async function createSampleFiles(
  kind: MediaKind,
  variant: number,
): Promise<SampleFile[]> {
  if (kind === 'signature') {
    return [{ content: await drawSignature(variant) }];
  }
  if (kind === 'video') {
    return variant % 3 === 0
      ? [
          {
            content: await readFile(VIDEO_PATH),
            poster: await drawGaugePhoto(variant),
          },
        ]
      : [];
  }
  return Promise.all(
    PHOTO_CAPTIONS.slice(0, 1 + (variant % 2)).map(async (caption, index) => ({
      content: await drawGaugePhoto(2 * variant + index),
      caption,
    })),
  );
}

/** Uploads drawn files for a media `question`, and returns their answers. `variant` selects the drawing. */
export async function uploadSampleMedia(
  context: AppContext,
  response: { responseId: string; tokenHash: string },
  { id: questionId, type }: Question,
  variant: number,
): Promise<Answer[]> {
  const kind = QUESTION_RULES[type].mediaKinds?.[0];
  if (!kind) {
    return [];
  }
  const answers: Answer[] = [];
  for (const { content, poster, caption } of await createSampleFiles(
    kind,
    variant,
  )) {
    const { id } = await storeChunk(context, {
      ...response,
      id: randomUUID(),
      questionId,
      kind,
      byteOffset: 0,
      totalBytes: content.length,
      file: content,
      poster,
    });
    answers.push({ questionId, mediaId: id, textValue: caption });
  }
  return answers;
}
