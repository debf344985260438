import { readFileSync } from 'node:fs';
import { writeFile } from '@dr.pogodin/react-native-fs';
import { Skia } from '@shopify/react-native-skia';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { extendPath } from '../../src/drawing/strokes';
import * as editorDialogModule from '../../src/media/EditorDialog';
import { getMediaPath } from '../../src/platform/native/mediaPaths';
import {
  drawStroke,
  finishDrawing,
  layOutDrawing,
  queuePickedFiles,
  touchCanvas,
} from '../../test/app/capture';
import {
  fillField,
  pressButton,
  pressControl,
} from '../../test/app/interactions';
import { renderQuestion } from '../../test/app/renderQuestion';
import { decodeImage } from '../../test/imagePixels';
import { createJpeg } from '../../test/mediaUpload';

afterEach(() => jest.restoreAllMocks());

function drawHorizontalLine(yRatio) {
  return drawStroke([
    [0.2, yRatio],
    [0.8, yRatio],
  ]);
}

function readStoredImage([{ localMedia }]) {
  return decodeImage(readFileSync(getMediaPath(localMedia)));
}

async function readColumnColors(values, yRatios) {
  const image = await readStoredImage(values);
  return yRatios.map(yRatio => image.getColorName(0.5, yRatio));
}

async function openDrawingEditor() {
  const question = await renderQuestion('photo');
  queuePickedFiles({ content: await createJpeg({ color: 'white' }) });
  await pressButton('Take photo');
  await layOutDrawing();
  return question;
}

async function openSignaturePad() {
  const question = await renderQuestion('signature');
  await pressButton('Add signature');
  await layOutDrawing();
  return question;
}

test('a path curves through the midpoints and ends on the last point', () => {
  expect(
    [
      { x: 0, y: 0 },
      { x: 10, y: 0 },
      { x: 10, y: 20 },
    ].reduce(extendPath, null).data,
  ).toBe('M0.0 0.0l0.1 0Q10.0 0.0 10.0 10.0L10.0 20.0');
});

describe('Drawing Editor', () => {
  test('three pens draw lines and dots, and Undo reverts a stroke or Clear', async () => {
    const { getValues } = await openDrawingEditor();
    await drawHorizontalLine(0.2);
    await pressControl('radio', 'Yellow');
    await drawHorizontalLine(0.4);
    await pressControl('radio', 'Blue');
    await drawStroke([[0.5, 0.6]]);
    await drawHorizontalLine(0.8);
    await pressButton('Clear');
    await pressButton('Undo');
    await pressButton('Undo');
    await finishDrawing('Save');

    expect(await readColumnColors(getValues(), [0.2, 0.4, 0.6, 0.8])).toEqual([
      'red',
      'yellow',
      'blue',
      'white',
    ]);
  });

  test("Android's Back asks before a drawing is discarded, and the photo stays", async () => {
    const { getValues } = await openDrawingEditor();
    await drawStroke();
    await fireEvent(screen.getByLabelText('Draw on photo'), 'requestClose');
    await screen.findByRole('heading', { name: 'Discard this drawing?' });
    await pressButton('Keep it');
    expect(screen.getByRole('button', { name: 'Undo' })).toBeEnabled();

    await pressButton('Close');
    await pressButton('Discard');
    await waitFor(() =>
      expect(screen.queryAllByLabelText('Drawing area').length).toBe(0),
    );
    expect(getValues()[0].localMedia.kind).toBe('photo');
  });

  test('a failed Save keeps the strokes for another attempt', async () => {
    const { getValues } = await openDrawingEditor();
    await drawStroke();
    writeFile.mockRejectedValueOnce(new Error('ENOSPC'));
    await pressButton('Save');
    await screen.findByText(/Storage on this device may be full/);

    await finishDrawing('Save');
    expect(await readColumnColors(getValues(), [0.5])).toEqual(['red']);
  });

  test('a pen move paints only the active stroke and renders nothing around the canvas', async () => {
    await openDrawingEditor();
    for (let index = 1; index <= 20; index++) {
      await drawHorizontalLine(index / 25);
    }
    const renderDialog = jest.spyOn(editorDialogModule, 'default');
    // The spy is a new component type, so the dialog mounts once more.
    await pressControl('radio', 'Blue');
    await layOutDrawing();
    renderDialog.mockClear();
    const parsePath = jest.spyOn(Skia.Path, 'MakeFromSVGString');

    await touchCanvas('responderGrant', [0.1, 0.9]);
    await touchCanvas('responderMove', [0.2, 0.9]);
    await touchCanvas('responderMove', [0.3, 0.9]);
    expect(parsePath).toHaveBeenCalledTimes(3);
    expect(renderDialog).not.toHaveBeenCalled();

    await touchCanvas('responderRelease', [0.3, 0.9]);
    expect(renderDialog).toHaveBeenCalledTimes(1);
  });
});

describe('Signature Pad', () => {
  test('strokes remain when the phone rotates mid-signature', async () => {
    const { getValues } = await openSignaturePad();
    await drawHorizontalLine(0.2);
    await touchCanvas('responderGrant', [0.2, 0.4]);
    await touchCanvas('responderMove', [0.8, 0.4]);
    await touchCanvas('responderTerminate', [0.8, 0.4]);
    await layOutDrawing({ width: 800, height: 300 });
    await drawHorizontalLine(0.6);
    await finishDrawing('Accept');

    expect(await readColumnColors(getValues(), [0.2, 0.4, 0.6, 0.75])).toEqual([
      'black',
      'black',
      'black',
      'white',
    ]);
  });

  test('a cleared pad and a blank typed name are refused', async () => {
    const { getValues } = await openSignaturePad();
    await drawStroke();
    await pressButton('Clear');
    await pressButton('Accept');
    await screen.findByText('Sign on the line before you accept.');

    await pressButton('Type instead');
    await fillField('Your full name', '   ');
    await pressButton('Accept');
    await screen.findByText('Type your name before you accept.');
    expect(getValues()).toEqual([]);
  });

  test('a long typed name is painted on one line, within the baseline', async () => {
    // CanvasKit has no system fonts.
    const fontProvider = Skia.TypefaceFontProvider.Make();
    const fontData = readFileSync(
      require.resolve('@expo-google-fonts/noto-sans/700Bold/NotoSans_700Bold.ttf'),
    );
    fontProvider.registerFont(
      Skia.Typeface.MakeFreeTypeFaceFromData(Skia.Data.fromBytes(fontData)),
      'serif',
    );
    const createBuilder = Skia.ParagraphBuilder.Make.bind(
      Skia.ParagraphBuilder,
    );
    jest
      .spyOn(Skia.ParagraphBuilder, 'Make')
      .mockImplementation(style => createBuilder(style, fontProvider));

    const { getValues } = await openSignaturePad();
    await pressButton('Type instead');
    await fillField(
      'Your full name',
      'A Very Long Name That Needs A Smaller Size',
    );
    await finishDrawing('Accept');

    const image = await readStoredImage(getValues());
    const ratios = Array.from({ length: 100 }, (_, index) => index / 100);
    const inkPoints = ratios.flatMap(x =>
      ratios
        .filter(y => image.getColorName(x, y) === 'black')
        .map(y => ({ x, y })),
    );
    expect(inkPoints.length).toBeGreaterThan(50);
    expect(
      inkPoints.filter(
        ({ x, y }) => x < 0.05 || x > 0.95 || y < 0.65 || y > 0.8,
      ),
    ).toEqual([]);
  });
});
