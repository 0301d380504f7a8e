import { getRandomValues } from 'expo-crypto';

/** An id for a record that the app names before the server has it, or for an idempotency key. */
export function newId(prefix: string): string {
  // A browser has `randomUUID` only over HTTPS.
  const bytes = getRandomValues(new Uint8Array(10));
  return `${prefix}_${Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('')}`;
}
