import { randomUUID } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import { pathToFileURL } from 'node:url';
import { CachesDirectoryPath } from '@dr.pogodin/react-native-fs';
import type { Size } from '@inkfield/core';
import { afterEach, jest } from '@jest/globals';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { StyleSheet, type ViewStyle } from 'react-native';
import {
  launchCamera,
  launchImageLibrary,
  type Asset,
  type ImagePickerResponse,
} from 'react-native-image-picker';
import { createJpeg, readFixture } from '../mediaUpload';
import { pressButton } from './interactions';

type RelativePoint = readonly [xRatio: number, yRatio: number];

const CENTER_LINE: RelativePoint[] = [
  [0.2, 0.5],
  [0.5, 0.5],
  [0.8, 0.5],
];
const CANVAS_LABEL = /^(Drawing|Signature) area$/;

const queuedResponses: ImagePickerResponse[] = [];
afterEach(() => void queuedResponses.splice(0));

/** Writes `files` to the picker's cache as the result of the next camera or library launch, and returns their paths. */
export function queuePickedFiles(
  ...files: (Asset & { content: Buffer })[]
): string[] {
  const assets = files.map(({ content, ...asset }) => {
    const originalPath = `${CachesDirectoryPath}/picked ${randomUUID()}`;
    writeFileSync(originalPath, content);
    return {
      uri: pathToFileURL(originalPath).href,
      fileSize: content.length,
      width: 640,
      height: 480,
      ...asset,
      originalPath,
    };
  });
  queuedResponses.push({ assets });
  for (const launchPicker of [launchCamera, launchImageLibrary]) {
    jest
      .mocked(launchPicker)
      .mockImplementation(() =>
        Promise.resolve(queuedResponses.shift() ?? { didCancel: true }),
      );
  }
  return assets.map(asset => asset.originalPath);
}

/** Gives the open Drawing Editor or Signature Pad its space, as layout or a rotation does. */
export async function layOutDrawing(
  layout: Size = { width: 390, height: 600 },
): Promise<void> {
  await fireEvent(await screen.findByTestId('drawing-surface'), 'layout', {
    nativeEvent: { layout },
  });
}

/** Sends one responder event to the canvas, which lies at an offset from the page's origin. */
export async function touchCanvas(
  eventName: string,
  [xRatio, yRatio]: RelativePoint,
): Promise<void> {
  const canvas = screen.getByLabelText(CANVAS_LABEL);
  const { width, height } = StyleSheet.flatten(
    canvas.parent?.props.style as ViewStyle,
  ) as Size;
  const touch = {
    identifier: 1,
    locationX: xRatio * width,
    locationY: yRatio * height,
    pageX: xRatio * width + 16,
    pageY: yRatio * height + 120,
  };
  await fireEvent(canvas, eventName, {
    nativeEvent: { ...touch, changedTouches: [touch] },
  });
}

export async function drawStroke(points = CENTER_LINE): Promise<void> {
  if (!screen.queryByLabelText(CANVAS_LABEL)) {
    await layOutDrawing();
  }
  for (const [index, point] of points.entries()) {
    await touchCanvas(index === 0 ? 'responderGrant' : 'responderMove', point);
  }
  await touchCanvas('responderRelease', [0, 0]);
}

/** Presses Save or Accept and waits until the editor has closed. */
export async function finishDrawing(
  buttonName: 'Save' | 'Accept',
): Promise<void> {
  await pressButton(buttonName);
  await waitFor(() => {
    if (screen.queryByTestId('drawing-surface')) {
      throw new Error(`The editor is still open after ${buttonName}`);
    }
  });
}

/** Attaches a photo without drawing on it, and returns the path of the picker's copy. */
export async function takePhoto(): Promise<string | undefined> {
  const [path] = queuePickedFiles({ content: await createJpeg() });
  await pressButton('Take photo');
  await finishDrawing('Save');
  return path;
}

export async function recordVideo(
  content = readFixture('10-seconds.mp4'),
): Promise<void> {
  queuePickedFiles({ content, type: 'video/mp4', duration: 10 });
  await pressButton('Record video');
  await screen.findByRole('button', { name: 'Remove video' });
}
