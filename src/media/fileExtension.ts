/** For the image and video types that answers have. */
export function getFileExtension(mimeType: string): string {
  return mimeType.replace(/.*\//, '').replace('quicktime', 'mov');
}
