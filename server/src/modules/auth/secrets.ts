import { createHash, randomBytes, timingSafeEqual } from 'node:crypto';

export function generateToken(byteCount = 32): string {
  return randomBytes(byteCount).toString('hex');
}

export function hashSecret(secret: string): string {
  return createHash('sha256').update(secret).digest('hex');
}

/** Compares in constant time. */
export function isSameSecret(first: string, second: string): boolean {
  return timingSafeEqual(Buffer.from(hashSecret(first)), Buffer.from(hashSecret(second)));
}
