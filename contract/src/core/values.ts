import { z } from 'zod';
import { maskCardNumbers } from './card-numbers';
import { bareAddress, trimInvisibles, withoutInvisibles } from './pasted-text';

// PostgreSQL can store neither a NUL nor half of a surrogate pair.
const UNSTORABLE = /\0|\p{Surrogate}/u;

export const isStorable = (value: string): boolean => !UNSTORABLE.test(value);

const cleanedText = (clean: (pasted: string) => string, maxLength: number) =>
  z
    .string({ error: (issue) => (issue.input === undefined ? 'Required' : 'Must be text') })
    .overwrite(clean)
    .max(maxLength, `Use at most ${maxLength} characters`)
    .refine(isStorable, 'Contains a character that cannot be stored');

/** What someone searches for. It is never stored, so nothing in it is masked. */
export const soughtText = (maxLength: number) => cleanedText(trimInvisibles, maxLength);

/** Free text, trimmed and with its card numbers masked. It may be empty. */
export const anyText = (maxLength: number) =>
  soughtText(maxLength).overwrite((text) => (text.length > maxLength ? text : maskCardNumbers(text)));

export const requiredText = (maxLength: number) => anyText(maxLength).min(1, 'Required');

/** Absent, null and blank all mean none. */
const orNone = (text: z.ZodString) => text.nullish().transform((value) => value || null);

export const optionalText = (maxLength: number) => orNone(anyText(maxLength));

/** A phone number, SKU or another system's ID, which may look like a card number by chance. It may be empty. */
export const anyCode = (maxLength: number) => cleanedText(withoutInvisibles, maxLength);

export const requiredCode = (maxLength: number) => anyCode(maxLength).min(1, 'Required');

export const optionalCode = (maxLength: number) => orNone(anyCode(maxLength));

export const RecordId = z
  .string()
  .overwrite(withoutInvisibles)
  .regex(/^[\w.-]{1,64}$/, 'Use 1–64 letters, digits, "_", "-" or "."');

export const IdParams = z.object({ id: RecordId });

/** An `Idempotency-Key` or a chat `clientId`. */
export const ClientKey = z.string().regex(/^[\x20-\x7e]{1,255}$/, 'Use 1–255 printable characters');

export const Email = cleanedText(bareAddress, 254)
  .min(1, 'Required')
  .regex(/^[^\s@<>,;"]+@[^\s@<>,;".]+(\.[^\s@<>,;".]+)+$/, 'Enter an email address like name@example.com');

/** A time in a reply: ISO 8601 in UTC. */
export const Timestamp = z.string().meta({ format: 'date-time' });

const TIME_RULE = 'Use an ISO 8601 time with its offset, like 2026-07-01T09:30:00Z';
const TIME_PARTS = /^(.{10})[T ](\d\d:\d\d)(:[\d.]+)?(?:Z|([+-]\d\d):?(\d\d)?)$/i;

/** Java writes an offset as +0100, and PostgreSQL as +01 after a space. */
const inFull = (time: string): string =>
  withoutInvisibles(time).replace(
    TIME_PARTS,
    (_, day, minute, seconds = ':00', hours, minutes = '00') =>
      `${day}T${minute}${seconds}${hours ? `${hours}:${minutes}` : 'Z'}`,
  );

const timeInput = () =>
  z
    .string(TIME_RULE)
    .overwrite(inFull)
    .check(z.iso.datetime({ offset: true, error: TIME_RULE }))
    .transform((value) => new Date(value).toISOString())
    .refine((value) => value >= '1970' && value < '3000', 'Must lie between the years 1970 and 2999');

/** A time in a request: ISO 8601 with any offset, read as UTC. Ingest refuses one that lies in the future. */
export const TimestampInput = timeInput();

/** A time at which something is due, such as a renewal or an expiry, and which may therefore lie ahead. */
export const DueTimeInput = timeInput();

/** The version of a record that an edit was based on. */
export const Version = z.int32().min(1);

export const Reason = requiredText(1000);
export const OptionalReason = optionalText(1000);
