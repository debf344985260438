import type { CompileInput } from '../pdf/compiler';

/** Typst and its fonts are loaded on first use, so that a worker that only processes media stays small. */
export async function compilePdf(input: CompileInput): Promise<Buffer> {
  const compiler = await import('../pdf/compiler');
  return compiler.compilePdf(input);
}
