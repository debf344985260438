import Config from 'react-native-config';

const ORIGIN_PATTERN = /^https?:\/\/[^\s/?#@]+\/?$/i;

/** Returns the origin of the `SERVER_URL` that the native build compiled in from .env.phone. */
export function readServerUrl(): string {
  const serverUrl = Config.SERVER_URL?.trim();
  if (!serverUrl) {
    throw new Error(
      'SERVER_URL is not set; set it in .env.phone and rebuild the app',
    );
  }
  if (!ORIGIN_PATTERN.test(serverUrl)) {
    throw new Error(
      `SERVER_URL must be an HTTP or HTTPS URL without a path; received "${serverUrl}"`,
    );
  }
  return new URL(serverUrl).origin;
}
