import type { PickedImage } from './capture';

declare global {
  /** The DOM's declaration lacks the file descriptor that React Native's `FormData` takes. */
  interface FormData {
    append(name: string, value: PickedImage['part']): void;
  }
}
