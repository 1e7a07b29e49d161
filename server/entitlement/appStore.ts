import { createPublicKey } from 'node:crypto';
import { BasicConstraintsExtension, X509Certificate } from '@peculiar/x509';
import { compactVerify, decodeProtectedHeader } from 'jose';
import * as z from 'zod';
import { Refusal } from '../refusal';
import type { Purchase, ReceiptVerifier } from './verifier';

export const APP_STORE_ENVIRONMENTS = ['Production', 'Sandbox'] as const;

// Apple's root also certifies developers' own keys. These extensions mark the store's.
const RECEIPT_SIGNER = '1.2.840.113635.100.6.11.1';
const APPLE_INTERMEDIATE = '1.2.840.113635.100.6.2.1';

const COMPACT_JWS = /^[\w-]+\.[\w-]+\.[\w-]*$/;

export interface AppStoreSettings {
  root: X509Certificate;
  bundleId: string;
  productIds: readonly string[];
  environments: readonly string[];
}

const headerSchema = z.object({ x5c: z.tuple([z.base64(), z.base64(), z.base64()]) });

const transactionSchema = z.object({
  originalTransactionId: z.string(),
  bundleId: z.string(),
  productId: z.string(),
  environment: z.string(),
  appAccountToken: z.string().toLowerCase().optional(),
  purchaseDate: z.number(),
  signedDate: z.number(),
  expiresDate: z.number().optional(),
  revocationDate: z.number().optional(),
});

type Transaction = z.infer<typeof transactionSchema>;

/** The transaction, if the App Store signed it. Malformed input throws. */
async function readSigned(jws: string, root: X509Certificate): Promise<Transaction | undefined> {
  // The third certificate is the sender's idea of the root, and is never read.
  const { x5c } = headerSchema.parse(decodeProtectedHeader(jws));
  const leaf = new X509Certificate(x5c[0]);
  const intermediate = new X509Certificate(x5c[1]);

  const key = createPublicKey(leaf.publicKey.toString('pem'));
  const { payload } = await compactVerify(jws, key, { algorithms: ['ES256'] });
  const transaction = transactionSchema.parse(JSON.parse(Buffer.from(payload).toString()));

  const signedAt = new Date(transaction.signedDate);
  const trusted =
    [leaf, intermediate, root].every(
      ({ notBefore, notAfter }) => notBefore <= signedAt && signedAt <= notAfter,
    ) &&
    leaf.getExtension(RECEIPT_SIGNER) &&
    intermediate.getExtension(APPLE_INTERMEDIATE) &&
    intermediate.getExtension(BasicConstraintsExtension)?.ca &&
    (await isIssuedBy(leaf, intermediate)) &&
    (await isIssuedBy(intermediate, root));
  return trusted ? transaction : undefined;
}

async function isIssuedBy(certificate: X509Certificate, issuer: X509Certificate): Promise<boolean> {
  return (
    certificate.issuer === issuer.subject &&
    certificate.verify({ publicKey: issuer, signatureOnly: true })
  );
}

function toPurchase(transaction: Transaction): Purchase {
  return {
    originalTransactionId: transaction.originalTransactionId,
    accountId: transaction.appAccountToken || undefined,
    purchasedAt: transaction.purchaseDate,
    signedAt: transaction.signedDate,
    expiresAt: transaction.expiresDate,
    revokedAt: transaction.revocationDate,
  };
}

function refuse(reason: string): never {
  throw new Refusal('invalid_receipt', `The receipt ${reason}.`);
}

/** Verifies StoreKit 2 signed transactions, with no call to Apple. */
export function createAppStoreVerifier(settings: AppStoreSettings): ReceiptVerifier {
  return {
    store: 'app-store',
    async verify(receipt) {
      if (!COMPACT_JWS.test(receipt)) return undefined;
      const transaction = await readSigned(receipt, settings.root).catch(() => undefined);
      if (!transaction) refuse('was not signed by the App Store');
      const { bundleId, productId, environment } = transaction;
      if (bundleId !== settings.bundleId) refuse('is for another app');
      if (!settings.productIds.includes(productId)) refuse('is for another product');
      if (!settings.environments.includes(environment))
        refuse(`is from the ${environment} environment`);
      return toPurchase(transaction);
    },
  };
}
