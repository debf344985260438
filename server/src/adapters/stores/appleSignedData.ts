import { X509Certificate, type KeyObject } from 'node:crypto';
import { X509Certificate as ParsedCertificate } from '@peculiar/x509';
import jwt from 'jsonwebtoken';
import { number, object, string, tuple } from 'yup';

/** SHA-256 fingerprint of Apple Root CA - G3. */
export const APPLE_ROOT_FINGERPRINT =
  '63:34:3A:BF:B8:9A:6A:03:EB:B5:7E:9B:3F:5F:A7:BE:7C:4F:5C:75:6F:30:17:B3:A8:C4:88:C3:65:3E:91:79';

// The same root certifies developers' own keys; only the App Store's certificates have these extensions.
const LEAF_MARKER_OID = '1.2.840.113635.100.6.11.1';
const INTERMEDIATE_MARKER_OID = '1.2.840.113635.100.6.2.1';

const certificateField = string().required();

const signedDataSchema = object({
  header: object({
    x5c: tuple([
      certificateField,
      certificateField,
      certificateField,
    ]).required(),
  }),
  payload: object({ signedDate: number().required() }),
});

function parseCertificate(base64: string): X509Certificate {
  return new X509Certificate(Buffer.from(base64, 'base64'));
}

function isIssuedBy(
  certificate: X509Certificate,
  issuer: X509Certificate,
): boolean {
  return (
    issuer.ca &&
    certificate.checkIssued(issuer) &&
    certificate.verify(issuer.publicKey)
  );
}

function hasExtension(certificate: X509Certificate, oid: string): boolean {
  return (
    new ParsedCertificate(certificate.toString()).getExtension(oid) !== null
  );
}

/** Returns the public key of the leaf of `chain`, which must have been valid at `signedAt`. */
function verifyCertificateChain(
  chain: [string, string, string],
  signedAt: Date,
  rootFingerprint: string,
): KeyObject {
  const leaf = parseCertificate(chain[0]);
  const intermediate = parseCertificate(chain[1]);
  const root = parseCertificate(chain[2]);
  if (
    root.fingerprint256 !== rootFingerprint ||
    !isIssuedBy(intermediate, root) ||
    !isIssuedBy(leaf, intermediate)
  ) {
    throw new Error('x5c does not chain to the pinned root');
  }
  if (
    !hasExtension(leaf, LEAF_MARKER_OID) ||
    !hasExtension(intermediate, INTERMEDIATE_MARKER_OID)
  ) {
    throw new Error('x5c lacks an App Store marker OID');
  }
  const wasValid = [leaf, intermediate, root].every(
    ({ validFrom, validTo }) =>
      new Date(validFrom) <= signedAt && signedAt <= new Date(validTo),
  );
  if (!wasValid) {
    throw new Error(`x5c was not valid at signedDate=${signedAt.getTime()}`);
  }
  return leaf.publicKey;
}

/** Returns the payload of the JWS `signedData`, and throws unless the App Store signed it. */
export function verifySignedData(
  signedData: string,
  rootFingerprint: string,
): unknown {
  const { header, payload } = signedDataSchema.validateSync(
    jwt.decode(signedData, { complete: true }),
  );
  const publicKey = verifyCertificateChain(
    header.x5c,
    new Date(payload.signedDate),
    rootFingerprint,
  );
  return jwt.verify(signedData, publicKey, { algorithms: ['ES256'] });
}
