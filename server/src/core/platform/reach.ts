import { once } from 'node:events';
import net from 'node:net';
import tls from 'node:tls';
import { urlToHttpOptions } from 'node:url';

/** Opens a connection as a request to `url` would, and sends nothing: a platform has no command for a test. */
export async function reach(url: string, signal: AbortSignal): Promise<void> {
  const { protocol, hostname, port } = urlToHttpOptions(new URL(url));
  const host = hostname ?? '';
  const isSecure = protocol === 'https:';
  const socket = isSecure
    ? tls.connect({ host, port: Number(port ?? 443), servername: net.isIP(host) ? undefined : host })
    : net.connect({ host, port: Number(port ?? 80) });
  await once(socket, isSecure ? 'secureConnect' : 'connect', { signal }).finally(() => socket.destroy());
}
