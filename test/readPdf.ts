import { execFileSync } from 'node:child_process';
import path from 'node:path';
import type { Size } from '@inkfield/core';

export interface PdfContent {
  /** The text of all pages, with single spaces for white space. */
  text: string;
  /** In pixels, in the order of drawing. */
  imageSizes: Size[];
  /** In points. */
  pageWidth: number;
  textRuns: { text: string; rightEdge: number }[];
  /** Characters that are drawn as an empty box. */
  missingGlyphCount: number;
}

/** Runs in a child process, because Jest's sandbox cannot import PDF.js, an ES module. */
export function readPdf(content: Buffer): PdfContent {
  const output = execFileSync(
    process.execPath,
    [path.join(__dirname, 'pdfReader.mjs')],
    { input: content, encoding: 'utf8' },
  );
  // PDF.js can print a warning first.
  return JSON.parse(output.slice(output.indexOf('{'))) as PdfContent;
}
