import { createCipheriv, createDecipheriv, hkdfSync, randomBytes } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';
import { Secret, TOTP } from 'otpauth';
import type { Row } from '../db/tables';
import { SetupError } from '../refusal';
import { newToken } from './tokens';

type Account = Row<'admins'>;

export type CodeVerdict = { kind: 'right'; step: number } | { kind: 'reused' } | { kind: 'wrong' };

export interface Credentials {
  checkPassword(account: Account | undefined, password: string): Promise<boolean>;
  checkCode(account: Account, code: string, now: Date): CodeVerdict;
  /** Enabling such an account would keep the server from starting again. */
  isUnderAnotherKey(account: Account): boolean;
}

const CIPHER = 'aes-256-gcm';

const deriveKey = (secretKey: string): Buffer => Buffer.from(hkdfSync('sha256', secretKey, '', 'totp', 32));

export function sealSecret(secretKey: string, secret: Secret): string {
  const nonce = randomBytes(12);
  const cipher = createCipheriv(CIPHER, deriveKey(secretKey), nonce);
  const sealed = Buffer.concat([cipher.update(secret.bytes), cipher.final()]);
  return Buffer.concat([nonce, cipher.getAuthTag(), sealed]).toString('base64');
}

export function openSecret(secretKey: string, stored: string): Secret {
  const bytes = Buffer.from(stored, 'base64');
  try {
    const decipher = createDecipheriv(CIPHER, deriveKey(secretKey), bytes.subarray(0, 12));
    decipher.setAuthTag(bytes.subarray(12, 28));
    return Secret.fromHex(
      Buffer.concat([decipher.update(bytes.subarray(28)), decipher.final()]).toString('hex'),
    );
  } catch {
    throw new SetupError("SECRET_KEY: this is not the key that encrypted the admins' authenticator secrets");
  }
}

export function isUnderAnotherKey(secretKey: string, { totpSecret }: Pick<Account, 'totpSecret'>): boolean {
  try {
    if (totpSecret !== null) openSecret(secretKey, totpSecret);
    return false;
  } catch {
    return true;
  }
}

// Keyboards differ in how they compose accents.
const normalised = (password: string): string => password.normalize('NFKC');

export const hashPassword = (password: string): Promise<string> => hash(normalised(password));

/** An argon2id password and an RFC 6238 code, one step either side. */
export function liveCredentials(secretKey: string): Credentials {
  // An unknown email costs as much time as a known one.
  const decoy = hashPassword(newToken());

  return {
    checkPassword: async (account, password) =>
      verify(account?.passwordHash ?? (await decoy), normalised(password)),

    checkCode({ totpSecret, lastTotpStep }, token, now) {
      if (totpSecret === null) return { kind: 'wrong' };
      const timestamp = now.getTime();
      const drift = TOTP.validate({ token, secret: openSecret(secretKey, totpSecret), timestamp, window: 1 });
      if (drift === null) return { kind: 'wrong' };
      const step = TOTP.counter({ timestamp }) + drift;
      return step > lastTotpStep ? { kind: 'right', step } : { kind: 'reused' };
    },

    isUnderAnotherKey: (account) => isUnderAnotherKey(secretKey, account),
  };
}
