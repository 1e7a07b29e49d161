import { randomUUID, sign, KeyObject, webcrypto } from 'node:crypto';
import { BasicConstraintsExtension, Extension, X509CertificateGenerator } from '@peculiar/x509';
import { DAY_MS } from '@/domain/time';

export const BUNDLE_ID = 'com.example.blendline';
export const PRODUCT_ID = 'com.example.blendline.pro';

const marker = (oid: string) => new Extension(oid, false, new Uint8Array([5, 0]));
export const AUTHORITY = new BasicConstraintsExtension(true);
export const INTERMEDIATE_MARKER = marker('1.2.840.113635.100.6.2.1');
const LEAF_MARKER = marker('1.2.840.113635.100.6.11.1');

const encode = (value: object) => Buffer.from(JSON.stringify(value)).toString('base64url');

async function certify(subject: string, namedCurve: string, parent, fields: object) {
  const keys = await webcrypto.subtle.generateKey({ name: 'ECDSA', namedCurve }, true, [
    'sign',
    'verify',
  ]);
  const certificate = await X509CertificateGenerator.create({
    subject,
    issuer: parent?.certificate.subject ?? subject,
    publicKey: keys.publicKey,
    signingKey: parent?.key ?? keys.privateKey,
    signingAlgorithm: { name: 'ECDSA', hash: 'SHA-384' },
    notBefore: new Date('2020-01-01'),
    notAfter: new Date('2049-01-01'),
    ...fields,
  });
  return { certificate, key: keys.privateKey };
}

/** A chain shaped like Apple's (two P-384 authorities and a P-256 signer), with optional flaws. */
export async function aStore(flaws: { root?: object; intermediate?: object; leaf?: object } = {}) {
  const root = await certify('CN=Root', 'P-384', undefined, {
    extensions: [AUTHORITY],
    ...flaws.root,
  });
  const intermediate = await certify('CN=Intermediate', 'P-384', root, {
    extensions: [AUTHORITY, INTERMEDIATE_MARKER],
    ...flaws.intermediate,
  });
  const leaf = await certify('CN=Signer', 'P-256', intermediate, {
    extensions: [LEAF_MARKER],
    ...flaws.leaf,
  });
  const x5c = [leaf, intermediate, root].map(({ certificate }) => certificate.toString('base64'));

  return {
    root: root.certificate,
    x5c,
    sign(transaction: object, header: object = {}) {
      const content = `${encode({ alg: 'ES256', x5c, ...header })}.${encode(transaction)}`;
      const key = { key: KeyObject.from(leaf.key), dsaEncoding: 'ieee-p1363' } as const;
      return `${content}.${sign('sha256', Buffer.from(content), key).toString('base64url')}`;
    },
  };
}

/** A month of Pro, bought at `now`. */
export function aTransaction(accountId: string, now: number) {
  return {
    originalTransactionId: randomUUID(),
    bundleId: BUNDLE_ID,
    productId: PRODUCT_ID,
    environment: 'Production',
    type: 'Auto-Renewable Subscription',
    appAccountToken: accountId,
    purchaseDate: now,
    signedDate: now,
    expiresDate: now + 30 * DAY_MS,
  };
}
