import { Currency, Email } from '@payments-admin/contract';
import { IANAZone } from 'luxon';
import { z } from 'zod';
import { type Receiver, receiverAt } from '../../core/platform/receiver';
import { SetupError } from '../../core/refusal';
import { DAY, HOUR } from '../../core/time';

const required = z.string('is required');
const secret = required.min(32, 'must have at least 32 characters');

const SECONDS_RULE = 'must be a whole number of seconds, up to 30 days';
const seconds = z.coerce
  .number(SECONDS_RULE)
  .int(SECONDS_RULE)
  .min(1, SECONDS_RULE)
  .max(30 * DAY, SECONDS_RULE);

// The least that Standard Webhooks allows.
const SIGNING_SECRET_BYTES = 24;

const signingSecret = required.refine((value) => {
  const key = z.base64().safeParse(/^whsec_(.+)/s.exec(value)?.[1]);
  return key.success && Buffer.byteLength(key.data, 'base64') >= SIGNING_SECRET_BYTES;
}, `must be whsec_ followed by at least ${SIGNING_SECRET_BYTES} bytes in base64`);

const receiverUrl = required
  .pipe(z.url({ protocol: /^https?$/, error: 'must be an http or https URL' }))
  .refine(
    (url) => !/^\w+:\/\/[^/?#]*@/.test(url),
    'must not hold a user name or password: requests are signed',
  );

const Networks = z.array(z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]));

// Intl also takes abbreviations, and not as people mean them: BST is Dhaka, and EST has no summer time.
const isPlainZone = (zone: string): boolean => /^UTC$|\//i.test(zone) && IANAZone.isValidZone(zone);

const Shared = z
  .object({
    REPORTING_TIME_ZONE: z
      .string()
      .refine(isPlainZone, 'must be an IANA time zone in the form Area/City, like Europe/London, or UTC')
      .default('Europe/London'),
    REPORTING_CURRENCY: Currency.default('GBP'),
    LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info']).default('warn'),
    ALERT_URL: receiverUrl.optional(),
    ALERT_SECRET: signingSecret.optional(),
    METRICS_KEY: z.string().optional(),
    TRUST_PROXY: z
      .string()
      .transform((list) => list.split(/[\s,]+/))
      .refine(
        (list) => Networks.safeParse(list).success,
        'must list addresses or ranges, like 127.0.0.1,10.0.0.0/8',
      )
      .optional(),
  })
  .refine(({ ALERT_URL, ALERT_SECRET }) => !ALERT_URL || ALERT_SECRET, {
    path: ['ALERT_SECRET'],
    error: 'is required with ALERT_URL',
  });

export const DemoEnvironment = Shared.extend({
  INGEST_KEY: z.string().default('demo-ingest-key'),
  SESSION_TTL_SECONDS: seconds.default(HOUR),
});

export const AdminEnvironment = z.object({
  DATABASE_URL: required.regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
  SECRET_KEY: secret,
});

export const LiveEnvironment = Shared.extend({
  ...AdminEnvironment.shape,
  INGEST_KEY: secret,
  PLATFORM_URL: receiverUrl,
  PLATFORM_SECRET: signingSecret,
  SESSION_TTL_SECONDS: seconds.default(8 * HOUR),
  SMTP_URL: z.url({ protocol: /^smtps?$/, hostname: /./, error: 'must be an smtp or smtps URL' }).optional(),
  MAIL_FROM: z
    .string()
    .refine(
      (sender) => Email.safeParse(/<(.*)>$/.exec(sender)?.[1] ?? sender).success,
      'must be an address, like Billing <billing@example.com>',
    )
    .optional(),
}).refine(({ SMTP_URL, MAIL_FROM }) => !SMTP_URL || MAIL_FROM, {
  path: ['MAIL_FROM'],
  error: 'is required with SMTP_URL',
});

/** Stops with one line for each setting that is missing or bad. A blank setting counts as missing. */
export function readEnvironment<Values>(schema: z.ZodType<Values>): Values {
  const given = Object.entries(process.env).flatMap(([name, value]) =>
    value?.trim() ? [[name, value.trim()]] : [],
  );
  const result = schema.safeParse(Object.fromEntries(given));
  if (result.success) return result.data;
  throw new SetupError(
    result.error.issues.map(({ path, message }) => `${path.join()}: ${message}`).join('\n'),
  );
}

export const settingsFrom = (environment: z.infer<typeof DemoEnvironment>) => ({
  timeZone: environment.REPORTING_TIME_ZONE,
  currency: environment.REPORTING_CURRENCY,
  sessionTtlSeconds: environment.SESSION_TTL_SECONDS,
  ingestKey: environment.INGEST_KEY,
  metricsKey: environment.METRICS_KEY,
  trustedProxies: environment.TRUST_PROXY,
});

export const pagerFrom = ({ ALERT_URL, ALERT_SECRET }: z.infer<typeof Shared>): Receiver | undefined =>
  ALERT_URL && ALERT_SECRET ? receiverAt(ALERT_URL, ALERT_SECRET) : undefined;
