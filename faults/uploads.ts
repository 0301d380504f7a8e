import { request } from 'node:http';
import { onTestFinished } from 'vitest';

/** Begins an empty batch of this size, and stalls until `finish` is called. */
export function stallUpload(url, ingestKey, bytes = 100) {
  const upload = request(`${url}/api/ingest/plans`, {
    method: 'POST',
    agent: false,
    headers: {
      authorization: `Bearer ${ingestKey}`,
      'content-type': 'application/json',
      'content-length': bytes,
    },
  });
  onTestFinished(() => void upload.destroy());
  const start = '{"records":[';
  upload.write(start);
  return {
    /** The reply, or null if the server hung up. */
    reply: new Promise((resolve) =>
      upload.on('response', (reply) => resolve(reply.resume())).on('error', () => resolve(null)),
    ),
    finish: () => upload.end(']}'.padStart(bytes - start.length)),
    abandon: () => upload.destroy(),
  };
}
