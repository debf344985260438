import { LIMITS, type Size } from '@inkfield/core';
import decodeHeic from 'heic-decode';

/** `bitmap` is absent for a photo over the pixel limit; the reply is null for a damaged file. */
export type HeicReply = { size: Size; bitmap?: ImageBitmap } | null;

async function decodeFile(file: Blob): Promise<HeicReply> {
  const [image] = await decodeHeic.all({
    buffer: new Uint8Array(await file.arrayBuffer()),
  });
  if (!image) {
    return null;
  }
  const { width, height } = image;
  if (width * height > LIMITS.photoPixelCount) {
    return { size: { width, height } };
  }
  const pixels = new ImageData(width, height);
  pixels.data.set((await image.decode()).data);
  return { size: { width, height }, bitmap: await createImageBitmap(pixels) };
}

self.onmessage = async ({ data: file }: MessageEvent<Blob>) => {
  const reply = await decodeFile(file).catch(() => null);
  self.postMessage(reply, { transfer: reply?.bitmap ? [reply.bitmap] : [] });
};
