import { createPrivateKey, type KeyObject } from 'node:crypto';
import { boolean, object, type AnyObjectSchema, type InferType } from 'yup';
import { parseSettings, requiredSetting, StartupError } from '../config';
import type { Clock } from '../context';
import type { ReceiptVerifier } from './receiptVerifier';
import { APPLE_ROOT_FINGERPRINT } from './stores/appleSignedData';
import { createAppStoreVerifier } from './stores/appStore';
import { createPlayStoreVerifier } from './stores/playStore';

const STORE_ENDPOINTS = {
  appleRootFingerprint: APPLE_ROOT_FINGERPRINT,
  appStoreUrl: 'https://api.storekit.apple.com',
  appStoreSandboxUrl: 'https://api.storekit-sandbox.apple.com',
  playStoreUrl: 'https://androidpublisher.googleapis.com',
  googleTokenUrl: 'https://oauth2.googleapis.com/token',
};

const appStoreSettingsSchema = object({
  APP_STORE_ISSUER_ID: requiredSetting,
  APP_STORE_KEY_ID: requiredSetting,
  APP_STORE_PRIVATE_KEY: requiredSetting,
});

const sandboxSettingSchema = object({
  APP_STORE_ALLOW_SANDBOX: boolean()
    .typeError('${path} must be true or false')
    .default(false),
});

const playStoreSettingsSchema = object({
  PLAY_STORE_CLIENT_EMAIL: requiredSetting.email(),
  PLAY_STORE_PRIVATE_KEY: requiredSetting,
});

/** Returns undefined if `environment` has none of the variables of `schema`. */
function parseOptionalSettings<Schema extends AnyObjectSchema>(
  schema: Schema,
  environment: NodeJS.Dict<string>,
): InferType<Schema> | undefined {
  return Object.keys(schema.fields).some(name => environment[name]?.trim())
    ? parseSettings(schema, environment)
    : undefined;
}

function parsePrivateKey(
  settingName: string,
  pem: string,
  keyType: 'ec' | 'rsa',
): KeyObject {
  const message = `Invalid settings: ${settingName} must be an ${keyType.toUpperCase()} private key in PEM format.`;
  let privateKey: KeyObject;
  try {
    // A key that was copied from a JSON file has `\n` escapes for its line breaks.
    privateKey = createPrivateKey(pem.replaceAll('\\n', '\n'));
  } catch (cause) {
    throw new StartupError(message, { cause });
  }
  if (privateKey.asymmetricKeyType !== keyType) {
    throw new StartupError(message);
  }
  return privateKey;
}

/** Returns a verifier for each store that has settings in `environment`. */
export function createStoreReceiptVerifier(
  environment: NodeJS.Dict<string>,
  clock: Clock,
  endpoints = STORE_ENDPOINTS,
): ReceiptVerifier {
  const apple = parseOptionalSettings(appStoreSettingsSchema, environment);
  const google = parseOptionalSettings(playStoreSettingsSchema, environment);
  const apiUrlByEnvironment = new Map([['Production', endpoints.appStoreUrl]]);
  if (
    parseSettings(sandboxSettingSchema, environment).APP_STORE_ALLOW_SANDBOX
  ) {
    apiUrlByEnvironment.set('Sandbox', endpoints.appStoreSandboxUrl);
  }
  return {
    appStore:
      apple &&
      createAppStoreVerifier(
        {
          issuerId: apple.APP_STORE_ISSUER_ID,
          keyId: apple.APP_STORE_KEY_ID,
          privateKey: parsePrivateKey(
            'APP_STORE_PRIVATE_KEY',
            apple.APP_STORE_PRIVATE_KEY,
            'ec',
          ),
          rootFingerprint: endpoints.appleRootFingerprint,
          apiUrlByEnvironment,
        },
        clock,
      ),
    playStore:
      google &&
      createPlayStoreVerifier(
        {
          clientEmail: google.PLAY_STORE_CLIENT_EMAIL,
          privateKey: parsePrivateKey(
            'PLAY_STORE_PRIVATE_KEY',
            google.PLAY_STORE_PRIVATE_KEY,
            'rsa',
          ),
          tokenUrl: endpoints.googleTokenUrl,
          apiUrl: endpoints.playStoreUrl,
        },
        clock,
      ),
  };
}
