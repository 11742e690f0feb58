import { createHash, createHmac, timingSafeEqual } from 'node:crypto';

/** Derives a document ID that is valid whatever characters `parts` hold. */
export function deriveId(...parts: (string | number)[]): string {
  return createHash('sha256')
    .update(JSON.stringify(parts))
    .digest('hex')
    .slice(0, 32);
}

export function computeKeyedHash(secret: string, ...parts: string[]): string {
  return createHmac('sha256', secret)
    .update(JSON.stringify(parts))
    .digest('hex');
}

/** Compares in constant time; hashing first makes the lengths equal. */
export function areSecretsEqual(actual: string, expected: string): boolean {
  return timingSafeEqual(
    Buffer.from(deriveId(actual)),
    Buffer.from(deriveId(expected)),
  );
}
