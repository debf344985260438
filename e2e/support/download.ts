import { readFile } from 'node:fs/promises';
import type { Locator } from '@playwright/test';

export async function downloadByClick(control: Locator) {
  const [download] = await Promise.all([
    control.page().waitForEvent('download'),
    control.click(),
  ]);
  return {
    fileName: download.suggestedFilename(),
    content: await readFile(await download.path()),
  };
}
