import { randomUUID } from 'node:crypto';
import path from 'node:path';
import { NodeCompiler } from '@myriaddreamin/typst-ts-node-compiler';
import {
  encodePrintImage,
  readPrintImages,
  type ImageFile,
  type PrintImage,
} from './printImages';

const TEMPLATE_DIRECTORY = path.join(__dirname, 'templates');

/** templates/text.typ names the same families. */
const FONT_PACKAGES = [
  'noto-sans',
  'noto-sans-arabic',
  'noto-sans-hebrew',
  'noto-sans-devanagari',
  'noto-sans-thai',
  'noto-sans-bengali',
  'noto-sans-tamil',
  'noto-sans-telugu',
  'noto-sans-gujarati',
  'noto-sans-gurmukhi',
  'noto-sans-kannada',
  'noto-sans-malayalam',
  'noto-sans-sinhala',
  'noto-sans-khmer',
  'noto-sans-lao',
  'noto-sans-myanmar',
  'noto-sans-ethiopic',
  'noto-sans-armenian',
  'noto-sans-georgian',
  'noto-sans-sc',
  'noto-sans-jp',
  'noto-sans-kr',
  'noto-emoji',
  'noto-sans-symbols-2',
];
const FONT_WEIGHT_DIRECTORIES = ['400Regular', '600SemiBold'];

const MAX_CACHED_IMAGE_COUNT = 4;

const compiler = NodeCompiler.create({
  workspace: TEMPLATE_DIRECTORY,
  fontArgs: [
    {
      fontPaths: FONT_PACKAGES.flatMap(name => {
        const packageDirectory = path.dirname(
          require.resolve(`@expo-google-fonts/${name}/package.json`),
        );
        return FONT_WEIGHT_DIRECTORIES.map(weight =>
          path.join(packageDirectory, weight),
        );
      }),
    },
  ],
});

export interface CompileInput {
  /** A file in `templates`, without its extension. */
  templateName: string;
  /** Passed as JSON, so that users' text is never read as markup. */
  document: object;
  images: ImageFile[];
}

/**
 * Returns the template's link to an image. Paths are reused, because Typst aborts at 65,536 distinct
 * ones. It caches an SVG by its text and not by what it links to, so each link has a new `id`.
 */
function mountImage(
  { content, aspectRatio }: PrintImage,
  index: number,
): { id: string; path: string; aspectRatio: number } {
  const imagePath = `images/${index}`;
  compiler.mapShadow(path.join(TEMPLATE_DIRECTORY, imagePath), content);
  return { id: randomUUID(), path: imagePath, aspectRatio };
}

function typesetDocument(
  { templateName, document }: CompileInput,
  printImages: readonly PrintImage[],
): Buffer {
  try {
    const images = Object.fromEntries(
      printImages.map((image, index) => [image.name, mountImage(image, index)]),
    );
    const compilation = compiler.compile({
      mainFilePath: path.join(TEMPLATE_DIRECTORY, `${templateName}.typ`),
      inputs: { document: JSON.stringify({ ...document, images }) },
    });
    const { result } = compilation;
    if (!result) {
      const diagnostics = JSON.stringify(
        compilation.takeError()?.shortDiagnostics,
      );
      throw new Error(
        `Typst failed: templateName=${templateName} diagnostics=${diagnostics}`,
      );
    }
    return compiler.pdf(result);
  } finally {
    compiler.resetShadow();
    // The cache saves parsing the template and fonts again, but also holds the images.
    compiler.evictCache(printImages.length <= MAX_CACHED_IMAGE_COUNT ? 1 : 0);
  }
}

/** Blocks its process while it compiles; call it through the worker pool. */
export async function compilePdf(input: CompileInput): Promise<Buffer> {
  const images = await readPrintImages(input.images);
  const pdf = typesetDocument(input, images);
  // Typst reports no error for a linked JPEG whose header it rejects, and is stricter than libjpeg.
  const omittedImages = images.filter(
    image => image.isOriginalJpeg && !pdf.includes(image.content),
  );
  for (const image of omittedImages) {
    image.content = await encodePrintImage(image.content);
  }
  return omittedImages.length > 0 ? typesetDocument(input, images) : pdf;
}
