import { SetupError } from '../../core/refusal';
import { type Server, startBackgroundWork } from '../server';

export interface Address {
  host: string;
  port: number;
}

const HANG_UP_AFTER_MS = 15_000;
const EXIT_AFTER_MS = 25_000;

/** Whatever is cut off is as safe as after a crash: transactions roll back, and jobs go to another instance. */
async function stop({ app, context, close }: Server): Promise<void> {
  setTimeout(() => app.server.closeAllConnections(), HANG_UP_AFTER_MS);
  setTimeout(() => {
    context.log.warn('stopped with work unfinished');
    process.exit(0);
  }, EXIT_AFTER_MS);
  await close();
  process.exit(0);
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
    process.on(signal, () => void (closing ??= stop(server)));
  }
  return url;
}
