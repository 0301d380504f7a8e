import type { RefusalCode } from '@payments-admin/contract';

/** A broken rule. Its message is shown to whoever made the request. */
export class Refusal extends Error {
  constructor(
    readonly code: RefusalCode,
    message: string,
    readonly fields?: Record<string, string>,
  ) {
    super(message);
  }
}

/** A refusal that keeps what its transaction wrote, such as the count of wrong codes. */
export class RecordedRefusal extends Refusal {}

export const notFound = (thing: string): Refusal => new Refusal('not_found', `No such ${thing}`);

export const invalidField = (field: string, problem: string): Refusal =>
  new Refusal('invalid', problem, { [field]: problem });

/** Names every field, and repeats the first problem as the message. */
export function invalidFields(problems: [field: string, problem: string][]): Refusal {
  const [field, problem] = problems[0] ?? ['', 'Invalid request'];
  const more = problems.length > 1 ? ` (and ${problems.length - 1} more)` : '';
  // Reversed, so that a field keeps the first of its problems.
  const fields = Object.fromEntries(problems.toReversed());
  return new Refusal('invalid', `${field ? `${field}: ` : ''}${problem}${more}`, fields);
}

/** Something that the operator must put right. The command line prints only its message. */
export class SetupError extends Error {}
