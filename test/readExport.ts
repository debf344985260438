import { buffer } from 'node:stream/consumers';
import { parse } from 'csv-parse/sync';
import { fromBufferPromise } from 'yauzl';

export function readCsv(content: Buffer): Record<string, string>[] {
  return parse(content, { bom: true, columns: true });
}

export async function readZip(content: Buffer): Promise<Map<string, Buffer>> {
  const archive = await fromBufferPromise(content);
  const contentsByName = new Map<string, Buffer>();
  for await (const entry of archive.eachEntry()) {
    contentsByName.set(
      entry.fileName,
      await buffer(await archive.openReadStreamPromise(entry)),
    );
  }
  return contentsByName;
}
