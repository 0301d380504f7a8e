import { DateTime } from 'luxon';
import { z } from 'zod';
import { DAY } from '../time';
import { PlatformStatusError, PlatformWords } from './platform';

const MAX_REPLY_BYTES = 64 * 1024;

/** The start of a reply's body: as much as arrives before the request times out, up to a limit. */
export async function readStart({ body }: Response): Promise<string> {
  const chunks: Uint8Array[] = [];
  let length = 0;
  try {
    for await (const chunk of body ?? []) {
      chunks.push(chunk);
      length += chunk.length;
      if (length >= MAX_REPLY_BYTES) break;
    }
  } catch {
    // The status stands, and what did arrive may be enough.
  }
  return new TextDecoder().decode(Buffer.concat(chunks, Math.min(length, MAX_REPLY_BYTES)));
}

const Reason: z.ZodType<string> = z.union([
  z.string().min(1),
  ...['detail', 'message', 'error', 'reason', 'title'].map((field) =>
    z
      .object({
        [field]: z.union([
          z.string().min(1),
          z.object({ message: z.string() }).transform(({ message }) => message),
        ]),
      })
      .transform((reply) => reply[field] ?? ''),
  ),
]);

function reasonIn(body: string): string | undefined {
  try {
    return Reason.safeParse(JSON.parse(body)).data;
  } catch {
    // A proxy's error page says no more than its status.
    return body.trimStart().startsWith('<') ? undefined : body;
  }
}

/** `Retry-After` is a number of seconds, or a date by the platform's own clock. */
function secondsToWait(headers: Headers): number | undefined {
  const timeIn = (name: string): number => DateTime.fromHTTP(headers.get(name) ?? '').toMillis();
  const seconds =
    Number(headers.get('retry-after')) || (timeIn('retry-after') - (timeIn('date') || Date.now())) / 1000;
  return seconds > 0 ? Math.min(Math.ceil(seconds), DAY) : undefined;
}

export async function statusErrorOf(response: Response): Promise<PlatformStatusError> {
  const detail = PlatformWords.parse(reasonIn(await readStart(response)) ?? '');
  return new PlatformStatusError(response.status, detail || null, secondsToWait(response.headers));
}
