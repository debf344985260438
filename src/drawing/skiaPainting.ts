import {
  FontSlant,
  PaintStyle,
  Skia,
  StrokeCap,
  StrokeJoin,
  TextAlign,
  type SkCanvas,
  type SkParagraph,
} from '@shopify/react-native-skia';
import {
  BASELINE,
  fitFontSize,
  SIGNATURE_PEN,
  SIGNATURE_SIZE,
  TYPED_NAME_FONT_FAMILIES,
} from './signatureStyle';
import type { Stroke } from './strokes';

/** Wide enough that no name wraps while it is measured. */
const UNBOUNDED_WIDTH = 1e6;

export function paintStrokes(
  canvas: SkCanvas,
  strokes: readonly Stroke[],
): void {
  const paint = Skia.Paint();
  paint.setStyle(PaintStyle.Stroke);
  paint.setStrokeCap(StrokeCap.Round);
  paint.setStrokeJoin(StrokeJoin.Round);
  for (const stroke of strokes) {
    const path = Skia.Path.MakeFromSVGString(stroke.path);
    if (!path) {
      throw new Error(`stroke.path is not SVG path data: ${stroke.path}`);
    }
    paint.setColor(Skia.Color(stroke.color));
    paint.setStrokeWidth(stroke.width);
    canvas.drawPath(path, paint);
  }
}

/** Unlike a single font, a paragraph shapes text and falls back to other fonts for other scripts. */
function layOutName(
  name: string,
  fontSize: number,
  width: number,
): SkParagraph {
  const paragraph = Skia.ParagraphBuilder.Make({ textAlign: TextAlign.Center })
    .pushStyle({
      color: Skia.Color(SIGNATURE_PEN.color),
      fontFamilies: TYPED_NAME_FONT_FAMILIES,
      fontSize,
      fontStyle: { slant: FontSlant.Italic },
    })
    .addText(name)
    .build();
  paragraph.layout(width);
  return paragraph;
}

export function paintTypedName(canvas: SkCanvas, name: string): void {
  const fontSize = fitFontSize(size =>
    layOutName(name, size, UNBOUNDED_WIDTH).getLongestLine(),
  );
  const paragraph = layOutName(name, fontSize, SIGNATURE_SIZE.width);
  const baselineOffset = paragraph.getLineMetrics()[0]?.baseline ?? 0;
  paragraph.paint(canvas, 0, BASELINE.y - baselineOffset);
}
