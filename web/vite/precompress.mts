import { readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';

/** Writes a `.br` and a `.gz` copy of each script below `directory`. */
export async function precompressScripts(directory: string): Promise<void> {
  const fileNames = (await readdir(directory, { recursive: true })).filter(
    name => name.endsWith('.js'),
  );
  await Promise.all(
    fileNames.map(async fileName => {
      const filePath = path.join(directory, fileName);
      const content = await readFile(filePath);
      await writeFile(
        `${filePath}.br`,
        await promisify(brotliCompress)(content),
      );
      await writeFile(
        `${filePath}.gz`,
        await promisify(gzip)(content, { level: 9 }),
      );
    }),
  );
}
