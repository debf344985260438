import { createWriteStream } from 'node:fs';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import type { DisplayLocale } from '@inkfield/core';
import type { AppContext } from '../context';
import { withTemporaryDirectory } from '../media/temporaryFiles';
import type { UserRow } from '../models/User';
import { getBrandingLogoKey } from '../services/logos';
import { mapConcurrently } from '../utils/streams';
import type { ImageFile } from './printImages';

const CONCURRENT_READ_COUNT = 4;

/** The regions whose `paperSize` is US-Letter in CLDR, which `Intl` does not expose. */
const LETTER_REGION_PATTERN = /^(?:BZ|CA|CL|CO|CR|GT|MX|NI|PA|PH|PR|SV|US|VE)$/;

function getPaperName(locale: string | undefined): string {
  const region = locale && new Intl.Locale(locale).maximize().region;
  return region && LETTER_REGION_PATTERN.test(region) ? 'us-letter' : 'a4';
}

export interface PdfImage extends Omit<ImageFile, 'path'> {
  storageKey: string;
}

interface PdfDocument {
  /** A file in `templates`, without its extension. */
  templateName: string;
  title: string;
  owner: UserRow;
  displayLocale: DisplayLocale;
  /** The template's `data`; any JSON. */
  data: object;
  images?: readonly PdfImage[];
}

/** Renders a document with the logo of `owner`, on the paper size of `displayLocale`. */
export function renderPdf(
  context: AppContext,
  { templateName, title, owner, displayLocale, data, images = [] }: PdfDocument,
): Promise<Buffer> {
  const logoKey = getBrandingLogoKey(context, owner);
  const allImages = logoKey
    ? [...images, { name: 'logo', storageKey: logoKey }]
    : images;
  return withTemporaryDirectory(async directory => {
    const imageFiles = await mapConcurrently(
      allImages.entries(),
      CONCURRENT_READ_COUNT,
      async ([index, { storageKey, ...image }]) => {
        const imagePath = path.join(directory, String(index));
        await pipeline(
          await context.mediaStorage.readObject(storageKey),
          createWriteStream(imagePath),
        );
        return { ...image, path: imagePath };
      },
    ).toArray();
    return context.workerPool.runTask('compilePdf', {
      templateName,
      document: { title, paper: getPaperName(displayLocale.locale), data },
      images: imageFiles,
    });
  });
}
