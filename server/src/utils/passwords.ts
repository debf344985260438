import { randomBytes, scrypt } from 'node:crypto';
import { isSameSecret } from './tokens';

/** The 16 MiB variant of OWASP's scrypt recommendation. */
const SCRYPT_PARAMETERS = '16384,8,5';

function deriveKey(
  password: string,
  parameters: string,
  salt: string,
): Promise<string> {
  const [N, r, p] = parameters.split(',').map(Number);
  return new Promise((resolve, reject) => {
    // Keyboards differ in whether they compose accented letters.
    scrypt(password.normalize('NFKC'), salt, 32, { N, r, p }, (error, key) =>
      error ? reject(error) : resolve(key.toString('base64url')),
    );
  });
}

/** Returns `N,r,p$salt$key`. */
export async function hashPassword(password: string): Promise<string> {
  const salt = randomBytes(16).toString('base64url');
  return [
    SCRYPT_PARAMETERS,
    salt,
    await deriveKey(password, SCRYPT_PARAMETERS, salt),
  ].join('$');
}

/** Takes equally long for a null `passwordHash`, so timing does not reveal which accounts exist. */
export async function verifyPassword(
  password: string,
  passwordHash: string | null,
): Promise<boolean> {
  const [parameters = SCRYPT_PARAMETERS, salt = '', expectedKey = ''] =
    passwordHash?.split('$') ?? [];
  return isSameSecret(await deriveKey(password, parameters, salt), expectedKey);
}
