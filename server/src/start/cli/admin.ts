import { text } from 'node:stream/consumers';
import promptPassword from '@inquirer/password';
import { Email, NewPassword, Permission, requiredText } from '@payments-admin/contract';
import { Command } from 'commander';
import QRCode from 'qrcode';
import { z } from 'zod';
import { databaseClock } from '../../core/db/clock';
import { SetupError } from '../../core/refusal';
import {
  addAdmin,
  disableAdmin,
  enableAdmin,
  listAccounts,
  type Operator,
  replaceLostKey,
  replacePermissions,
  resetAdmin,
} from '../../domains/team/operator';
import { parsedWith } from './arguments';
import { AdminEnvironment, readEnvironment } from './environment';
import { openLiveDatabase } from './live';

const email = parsedWith(Email);
const permissions = parsedWith(
  z
    .string()
    .transform((list) => [...new Set(list.toLowerCase().match(/[^\s,]+/g))])
    .pipe(z.array(Permission)),
);

async function readPassword(): Promise<string> {
  const password = process.stdin.isTTY
    ? await promptPassword({ message: 'Password' }, { output: process.stderr })
    : (await text(process.stdin)).replace(/\r?\n$/, '');
  if (!NewPassword.safeParse(password).success)
    throw new SetupError('The password must have 12 to 1,024 characters');
  return password;
}

async function printEnrolment(uri: string): Promise<void> {
  console.log(uri);
  if (process.stdout.isTTY) console.log(await QRCode.toString(uri, { type: 'terminal', small: true }));
}

async function asOperator(task: (operator: Operator) => Promise<void>): Promise<void> {
  const environment = readEnvironment(AdminEnvironment);
  const { db, close } = await openLiveDatabase(environment.DATABASE_URL);
  await task({ db, clock: await databaseClock(db), secretKey: environment.SECRET_KEY }).finally(close);
}

export function adminCommand(): Command {
  const admin = new Command('admin').description('manage the admins of a live database');
  const onEmail = (name: string, description: string): Command =>
    admin.command(name).description(description).argument('<email>', "the admin's email", email);

  onEmail('add', 'add an admin; reads the password from standard input or a prompt')
    .requiredOption('--name <name>', 'shown in the audit log', parsedWith(requiredText(200)))
    .requiredOption('--permissions <a,b>', Permission.options.join(', '), permissions)
    .action((email: string, options: { name: string; permissions: Permission[] }) =>
      asOperator(async (operator) =>
        printEnrolment(await addAdmin(operator, { email, ...options, password: await readPassword() })),
      ),
    );

  admin
    .command('list')
    .description('list the admins')
    .action(() =>
      asOperator(async (operator) => {
        for (const { email, name, enabled, permissions } of await listAccounts(operator)) {
          console.log([email, name, enabled ? 'enabled' : 'disabled', permissions.join()].join('\t'));
        }
      }),
    );

  onEmail('permissions', "replace an admin's permissions")
    .argument('<a,b>', Permission.options.join(', '), permissions)
    .action((email: string, granted: Permission[]) =>
      asOperator((operator) => replacePermissions(operator, email, granted)),
    );

  onEmail('reset', 'set a new password and authenticator secret, lift a lock and end every session').action(
    (email: string) =>
      asOperator(async (operator) => printEnrolment(await resetAdmin(operator, email, await readPassword()))),
  );

  onEmail('disable', 'end every session and refuse new ones').action((email: string) =>
    asOperator((operator) => disableAdmin(operator, email)),
  );

  onEmail('enable', 'let a disabled admin sign in again').action((email: string) =>
    asOperator((operator) => enableAdmin(operator, email)),
  );

  admin
    .command('replace-lost-key')
    .description('take SECRET_KEY as the new key; admins enrolled under another cannot sign in until reset')
    .option('--yes', 'forget their authenticator secrets for good')
    .action(({ yes }: { yes?: boolean }) =>
      asOperator(async (operator) => {
        if (!yes) {
          throw new SetupError(
            'This forgets, for good, every authenticator secret that SECRET_KEY cannot open. Add --yes to go on.',
          );
        }
        const emails = await replaceLostKey(operator);
        console.log(
          emails.length > 0
            ? 'Now run `admin reset` for each of these:'
            : 'This key already opens every secret.',
        );
        for (const email of emails) console.log(email);
      }),
    );
  return admin;
}
