import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { MEGABYTE, type Size } from '@inkfield/core';
import { NodeCompiler } from '@myriaddreamin/typst-ts-node-compiler';
import {
  encodeThumbnail,
  openStoredImage,
  readImageMetadata,
  THUMBNAIL_LONG_SIDE_PX,
} from '../media/imageFiles';
import { mapConcurrently } from '../utils/streams';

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

/** About 250 dots per inch at the widest that a photo is printed. */
const IMAGE_LONG_SIDE_PX = 1280;
/** To bound the document's size, more images than this share the same number of pixels. */
const MAX_FULL_SIZE_IMAGE_COUNT = 80;
/** Reducing a photo takes longer than typesetting a page, so a document within these totals keeps its originals. */
const MAX_UNCHANGED_IMAGE_COUNT = 8;
const MAX_UNCHANGED_IMAGE_BYTES = 5 * MEGABYTE;
const MAX_CACHED_IMAGE_COUNT = 4;
/** The size of the thread pool that sharp runs on. */
const IMAGE_CONCURRENCY = 4;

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

/** A JPEG or PNG file. */
export interface ImageFile {
  /** The template shows the image with `render-image(name)`. */
  name: string;
  path: string;
  isThumbnail?: boolean;
}

export interface CompileInput {
  /** A file in `templates`, without its extension. */
  templateName: string;
  /** Passed as JSON, so that users' text is never read as markup. */
  document: object;
  images: ImageFile[];
}

async function reduceToPrintSize(
  content: Buffer,
  size: Size,
  imageCount: number,
): Promise<Buffer> {
  const longSidePx = Math.ceil(
    IMAGE_LONG_SIDE_PX *
      Math.min(1, Math.sqrt(MAX_FULL_SIZE_IMAGE_COUNT / imageCount)),
  );
  const isEmbeddedUnchanged =
    Math.max(size.width, size.height) <= longSidePx ||
    (imageCount <= MAX_UNCHANGED_IMAGE_COUNT &&
      content.length <= MAX_UNCHANGED_IMAGE_BYTES / imageCount);
  if (isEmbeddedUnchanged) {
    return content;
  }
  // Chroma subsampling would blur the coloured strokes of a drawing.
  return openStoredImage(content)
    .resize(longSidePx, longSidePx, {
      fit: 'inside',
      kernel: 'cubic',
    })
    .jpeg({ force: false, chromaSubsampling: '4:4:4', optimiseCoding: false })
    .toBuffer();
}

async function readPrintImage(
  { name, path, isThumbnail }: ImageFile,
  imageCount: number,
): Promise<{ name: string; content: Buffer; aspectRatio: number }> {
  const content = await readFile(path);
  const size = await readImageMetadata(content);
  return {
    name,
    content: await (isThumbnail &&
    Math.max(size.width, size.height) > THUMBNAIL_LONG_SIDE_PX
      ? encodeThumbnail(openStoredImage(content))
      : reduceToPrintSize(content, size, imageCount)),
    aspectRatio: size.width / size.height,
  };
}

/** Blocks its process while it compiles, and must not run concurrently; call it through the worker pool. */
export async function compilePdf({
  templateName,
  document,
  images,
}: CompileInput): Promise<Buffer> {
  try {
    const aspectRatios: Record<string, number> = {};
    const printImages = mapConcurrently(images, IMAGE_CONCURRENCY, image =>
      readPrintImage(image, images.length),
    );
    for await (const { name, content, aspectRatio } of printImages) {
      compiler.mapShadow(
        path.join(TEMPLATE_DIRECTORY, 'images', name),
        content,
      );
      aspectRatios[name] = aspectRatio;
    }
    const compilation = compiler.compile({
      mainFilePath: path.join(TEMPLATE_DIRECTORY, `${templateName}.typ`),
      inputs: { document: JSON.stringify({ ...document, aspectRatios }) },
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
    compiler.evictCache(images.length <= MAX_CACHED_IMAGE_COUNT ? 1 : 0);
  }
}
