import { SetupError } from '../../core/refusal';
import { type Server, startBackgroundWork } from '../server';

export interface Address {
  host: string;
  port: number;
}

/** Listens and works until a signal, which lets what is under way finish. Returns the server's URL. */
export async function listenUntilStopped(server: Server, { host, port }: Address): Promise<string> {
  const url = await server.app.listen({ host, port }).catch(async (error: NodeJS.ErrnoException) => {
    await server.close();
    if (!error.syscall) throw error;
    throw new SetupError(
      `Cannot listen on ${host}:${port} (${error.code}). Choose another with --host or --port.`,
    );
  });
  startBackgroundWork(server);

  // npm passes on a signal that the terminal has already sent, so it can arrive twice.
  let closing: Promise<void> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => void (closing ??= server.close().then(() => process.exit(0))));
  }
  return url;
}
