import { KeyObject, X509Certificate } from 'node:crypto';
import {
  BasicConstraintsExtension,
  Extension,
  X509CertificateGenerator,
} from '@peculiar/x509';
import jwt from 'jsonwebtoken';

const ALGORITHM = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
const ASN1_NULL = new Uint8Array([5, 0]);

interface ChainOptions {
  leafOid?: string;
  intermediateOid?: string;
  isIntermediateCa?: boolean;
  notAfter?: Date;
}

export interface AppleSigner {
  rootFingerprint: string;
  /** Leaf, intermediate and root, as base64 DER. */
  chain: string[];
  signPayload(payload: object, chain?: string[]): string;
}

/** Generates a certificate chain shaped like the App Store's. */
export async function createAppleSigner({
  leafOid = '1.2.840.113635.100.6.11.1',
  intermediateOid = '1.2.840.113635.100.6.2.1',
  isIntermediateCa = true,
  notAfter = new Date('2200-01-01'),
}: ChainOptions = {}): Promise<AppleSigner> {
  const generateKeys = () =>
    crypto.subtle.generateKey(ALGORITHM, true, ['sign', 'verify']);
  const root = {
    name: 'CN=Test Root',
    keys: await generateKeys(),
    extensions: [new BasicConstraintsExtension(true)],
  };
  const intermediate = {
    name: 'CN=Test Intermediate',
    keys: await generateKeys(),
    extensions: [
      new BasicConstraintsExtension(isIntermediateCa),
      new Extension(intermediateOid, false, ASN1_NULL),
    ],
  };
  const leaf = {
    name: 'CN=Test Leaf',
    keys: await generateKeys(),
    extensions: [new Extension(leafOid, false, ASN1_NULL)],
  };

  async function issueCertificate(
    subject: typeof leaf,
    issuer: typeof leaf,
  ): Promise<string> {
    const certificate = await X509CertificateGenerator.create({
      subject: subject.name,
      issuer: issuer.name,
      notBefore: new Date('2020-01-01'),
      notAfter,
      publicKey: subject.keys.publicKey,
      signingKey: issuer.keys.privateKey,
      signingAlgorithm: ALGORITHM,
      extensions: subject.extensions,
    });
    return certificate.toString('base64');
  }

  const rootCertificate = await issueCertificate(root, root);
  const chain = [
    await issueCertificate(leaf, intermediate),
    await issueCertificate(intermediate, root),
    rootCertificate,
  ];
  return {
    rootFingerprint: new X509Certificate(Buffer.from(rootCertificate, 'base64'))
      .fingerprint256,
    chain,
    signPayload: (payload, x5c = chain) =>
      jwt.sign(
        { signedDate: Date.now(), ...payload },
        KeyObject.from(leaf.keys.privateKey),
        {
          algorithm: 'ES256',
          header: { alg: 'ES256', x5c },
          noTimestamp: true,
        },
      ),
  };
}
