import { createReadStream } from 'node:fs';
import { appendFile } from 'node:fs/promises';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { Readable, type Writable } from 'node:stream';
import type { ExportFormat, RemoteFile, ResponseFilter } from '@inkfield/core';
import { ObjectNotFoundError } from '../adapters/mediaStorage';
import type { AppContext } from '../context';
import { withTemporaryDirectory } from '../media/temporaryFiles';
import type { TemplateRow } from '../models/Template';
import { createFileName } from '../utils/fileNames';
import { sendStream } from '../utils/streams';
import { getZonedCalendarDate } from '../utils/timeZones';
import { listQuestionColumns, type QuestionColumn } from './columns';
import { BYTE_ORDER_MARK, createCsvFormatter } from './csv';
import { readResponseBatches } from './responseBatches';
import { createTable, type MediaFile } from './table';
import { generateZip, type ZipEntry } from './zip';

const MIME_TYPES: Record<ExportFormat, string> = {
  csv: 'text/csv',
  zip: 'application/zip',
};
const CSV_ENTRY_NAME = 'responses.csv';
const MISSING_LIST_ENTRY_NAME = 'missing-files.txt';

interface ExportOptions extends ResponseFilter {
  format: ExportFormat;
  timeZone: string;
  locale?: string;
}

export function describeExportFile(
  { clock }: AppContext,
  { title }: TemplateRow,
  { format, timeZone }: ExportOptions,
): Omit<RemoteFile, 'url'> {
  return {
    fileName: createFileName(
      [title, 'Responses', getZonedCalendarDate(clock.now(), timeZone)],
      format,
    ),
    mimeType: MIME_TYPES[format],
  };
}

interface CsvChunk {
  text: string;
  /** The files that `text` names. */
  files: MediaFile[];
}

async function* generateCsvChunks(
  context: AppContext,
  templateId: string,
  columns: QuestionColumn[],
  options: ExportOptions,
): AsyncGenerator<CsvChunk> {
  const { headers, createRow } = createTable(columns, options.timeZone);
  const formatCsv = createCsvFormatter(options.locale);
  yield { text: BYTE_ORDER_MARK + formatCsv([headers]), files: [] };
  for await (const batch of readResponseBatches(
    context,
    templateId,
    options,
    columns.length,
  )) {
    const rows = batch.map(createRow);
    yield {
      text: formatCsv(rows.map(row => row.cells)),
      files: rows.flatMap(row => row.files),
    };
  }
}

async function* generateCsvText(
  chunks: AsyncIterable<CsvChunk>,
): AsyncGenerator<string> {
  for await (const { text } of chunks) {
    yield text;
  }
}

async function* generateCsvWithManifest(
  chunks: AsyncIterable<CsvChunk>,
  manifestPath: string,
): AsyncGenerator<Buffer> {
  for await (const { text, files } of chunks) {
    await appendFile(
      manifestPath,
      files.map(file => `${JSON.stringify(file)}\n`).join(''),
    );
    yield Buffer.from(text);
  }
}

async function* readManifest(manifestPath: string): AsyncGenerator<MediaFile> {
  const input = createReadStream(manifestPath);
  try {
    for await (const line of createInterface({ input })) {
      yield JSON.parse(line) as MediaFile;
    }
  } finally {
    input.destroy();
  }
}

/** The files that the CSV names are listed on disk while it is sent, so no row stays in memory while they are. */
async function* generateZipEntries(
  { mediaStorage }: AppContext,
  chunks: AsyncIterable<CsvChunk>,
  spoolDirectory: string,
): AsyncGenerator<ZipEntry> {
  const manifestPath = path.join(spoolDirectory, 'manifest');
  const missingListPath = path.join(spoolDirectory, MISSING_LIST_ENTRY_NAME);
  yield {
    name: CSV_ENTRY_NAME,
    content: generateCsvWithManifest(chunks, manifestPath),
  };

  let hasMissingFiles = false;
  for await (const { archivePath, fileKey, bytes } of readManifest(
    manifestPath,
  )) {
    try {
      // With its range, a small file is read into one buffer of its own size.
      const content = await mediaStorage.readObject(fileKey, {
        start: 0,
        end: bytes - 1,
      });
      yield { name: archivePath, content };
    } catch (error) {
      // A response can be deleted while a long export runs.
      if (!(error instanceof ObjectNotFoundError)) {
        throw error;
      }
      hasMissingFiles = true;
      await appendFile(missingListPath, `${archivePath}\r\n`);
    }
  }
  if (hasMissingFiles) {
    yield {
      name: MISSING_LIST_ENTRY_NAME,
      content: createReadStream(missingListPath),
    };
  }
}

/** Streams the responses that match `options` to `destination`, and stops if it closes. */
export async function writeExport(
  context: AppContext,
  template: TemplateRow,
  options: ExportOptions,
  destination: Writable,
): Promise<void> {
  const columns = await listQuestionColumns(context, template);
  const chunks = generateCsvChunks(context, template.id, columns, options);
  // The readable stream prepares the next chunk while `destination` compresses the last.
  const writeContent = (
    content: AsyncIterable<string | Buffer>,
  ): Promise<void> => sendStream(Readable.from(content), destination);

  if (options.format === 'csv') {
    await writeContent(generateCsvText(chunks));
    return;
  }
  await withTemporaryDirectory(directory =>
    writeContent(
      generateZip(
        generateZipEntries(context, chunks, directory),
        getZonedCalendarDate(context.clock.now(), options.timeZone),
        path.join(directory, 'central-directory'),
      ),
    ),
  );
}
