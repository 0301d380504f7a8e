import { COMMANDS, type CommandTerms } from '@payments-admin/contract';
import { z } from 'zod';

const SIGNED_HEADERS = {
  'webhook-id': 'The same on every retry. Act once for each.',
  'webhook-timestamp': 'When this attempt was sent, in seconds since 1970.',
  'webhook-signature': 'By Standard Webhooks, under PLATFORM_SECRET.',
};

const jsonOf = (schema: z.ZodType) => ({
  'application/json': { schema: z.toJSONSchema(schema, { io: 'input' }) as object },
});

const describeCommand = (type: string, { data, reply }: CommandTerms) => ({
  post: {
    parameters: Object.entries(SIGNED_HEADERS).map(([name, description]) => ({
      name,
      in: 'header',
      required: true,
      description,
      schema: { type: 'string' as const },
    })),
    requestBody: { required: true, content: jsonOf(z.object({ type: z.literal(type), data })) },
    responses: {
      '2XX': { description: 'Accepted.', content: reply && jsonOf(reply) },
      '4XX': { description: 'Refused, and staff are shown the reason in the body. 408 and 429 mean later.' },
      default: { description: 'It is sent again, and not before any Retry-After.' },
    },
  },
});

/** The commands to the platform, as OpenAPI webhooks. */
export const describeCommands = () =>
  Object.fromEntries(Object.entries(COMMANDS).map(([type, terms]) => [type, describeCommand(type, terms)]));
