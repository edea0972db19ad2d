import { createHash, randomBytes, timingSafeEqual } from 'node:crypto';

const AUTH_TOKEN_BYTES = 32;

export function generateAuthToken(): string {
  return randomBytes(AUTH_TOKEN_BYTES).toString('base64url');
}

/** Tokens and device ids are random values, so they need no salt or key stretching. */
export function hashSecret(secret: string): string {
  return createHash('sha256').update(secret).digest('hex');
}

/** Compares in constant time. Hashing gives both operands the same length. */
export function areSecretsEqual(actual: string, expected: string): boolean {
  return timingSafeEqual(Buffer.from(hashSecret(actual)), Buffer.from(hashSecret(expected)));
}
