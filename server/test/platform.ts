import { once } from 'node:events';
import { createServer } from 'node:http';
import { pipeline, Readable } from 'node:stream';
import { text } from 'node:stream/consumers';
import { Webhook } from 'standardwebhooks';

const SECRET = `whsec_${Buffer.from('a signing secret for the tests').toString('base64')}`;

const agree = ({ type, data }) => ({
  body: {
    'refund.create': { status: 'succeeded' },
    'payment_link.create': { url: `https://pay.example/${data.id}` },
  }[type],
});

/** The outside platform: checks each signature, keeps each command, and replies as `answer` says. */
export async function startTestPlatform() {
  const platform = {
    secret: SECRET,
    commands: [],
    /** Replace it to misbehave. It gives `{ status?, headers?, body? }`, or a promise of that. */
    answer: agree,
    behave: () => void (platform.answer = agree),
    received: (type, id) =>
      platform.commands.filter(
        (command) => command.type === type && (id === undefined || command.data.id === id),
      ),
  };

  const server = createServer(async (request, response) => {
    const payload = await text(request).catch(() => undefined);
    if (payload === undefined) return;
    const command = {
      ...new Webhook(SECRET).verify(payload, request.headers),
      webhookId: request.headers['webhook-id'],
    };
    platform.commands.push(command);
    const { status = 200, headers, body } = await platform.answer(command);
    response.writeHead(status, headers);
    if (body instanceof Readable) pipeline(body, response, () => undefined);
    else response.end(typeof body === 'string' ? body : JSON.stringify(body));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return Object.assign(platform, {
    url: `http://127.0.0.1:${server.address().port}/commands`,
    close() {
      server.closeAllConnections();
      server.close();
    },
  });
}
