import type { Db } from '../../core/db/tables';
import { SetupError } from '../../core/refusal';
import { isUnderAnotherKey } from '../../core/sessions/credentials';

interface KeyHolder {
  db: Db;
  secretKey: string;
}

/** Stops unless `secretKey` is the one in use. Only a disabled admin may have been left under an earlier one. */
export async function requireRightKey({ db, secretKey }: KeyHolder): Promise<void> {
  const enrolled = await db
    .selectFrom('admins')
    .select(['totpSecret', 'enabled'])
    .where('totpSecret', 'is not', null)
    .execute();
  const shutOut = enrolled.filter((admin) => isUnderAnotherKey(secretKey, admin));
  if (shutOut.some(({ enabled }) => enabled || shutOut.length === enrolled.length)) {
    throw new SetupError(
      "SECRET_KEY: this is not the key that encrypted the admins' authenticator secrets. " +
        'If that key is lost, run `payments-admin admin replace-lost-key` with the new one.',
    );
  }
}
