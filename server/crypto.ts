import { createHash, createHmac, timingSafeEqual } from 'node:crypto';

export function hashSha256(content: string | Uint8Array): string {
  return createHash('sha256').update(content).digest('base64url');
}

/** `purpose` keeps a signature made for one use from being valid for another. */
export function signText(secret: string, purpose: string, text: string): string {
  return createHmac('sha256', secret).update(`${purpose}\n${text}`).digest('base64url');
}

/** Compares in constant time, whatever the lengths. */
export function isSameSecret(actual: string, expected: string): boolean {
  return timingSafeEqual(Buffer.from(hashSha256(actual)), Buffer.from(hashSha256(expected)));
}
