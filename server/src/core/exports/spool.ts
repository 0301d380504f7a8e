import { randomUUID } from 'node:crypto';
import { EventEmitter, once } from 'node:events';
import { type FileHandle, open, unlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Readable } from 'node:stream';

const CHUNK_BYTES = 64 * 1024;

/** It has no name, so nothing else can open it, and not even a crash leaves it behind. */
async function scratchFile(): Promise<FileHandle> {
  const path = join(tmpdir(), `payments-admin-${randomUUID()}`);
  const file = await open(path, 'ax+', 0o600);
  await unlink(path);
  return file;
}

/**
 * A stream of what `produce` writes. The text passes through a file, so the producer never waits for the reader and
 * memory stays flat. It resolves at the first write; a failure after that breaks the stream. Once the stream is
 * destroyed, or has gone unread for `patienceMs`, the next write throws.
 */
export async function spool(
  produce: (write: (text: string) => Promise<void>) => Promise<void>,
  patienceMs: number,
): Promise<Readable> {
  const file = await scratchFile();
  const progress = new EventEmitter();
  let written = 0;
  let sent = 0;
  let outcome: 'complete' | Error | undefined;

  async function hasMore(): Promise<boolean> {
    while (sent === written && !outcome) await once(progress, 'step');
    if (outcome && outcome !== 'complete') throw outcome;
    return sent < written;
  }

  async function nextChunk(): Promise<Buffer | null> {
    if (!(await hasMore())) return null;
    const buffer = Buffer.alloc(Math.min(CHUNK_BYTES, written - sent));
    const { bytesRead } = await file.read({ buffer, position: sent });
    sent += bytesRead;
    return buffer.subarray(0, bytesRead);
  }

  const awaitReader = (): NodeJS.Timeout => setTimeout(() => stream.destroy(), patienceMs).unref();
  let unread = awaitReader();
  const stream = new Readable({
    read() {
      clearTimeout(unread);
      nextChunk().then(
        (chunk) => {
          unread = awaitReader();
          this.push(chunk);
        },
        (error: Error) => this.destroy(error),
      );
    },
    destroy(error, done) {
      clearTimeout(unread);
      file.close().then(() => done(error), done);
    },
  });

  async function write(text: string): Promise<void> {
    await file.appendFile(text);
    written += Buffer.byteLength(text);
    progress.emit('step');
  }

  void produce(write)
    .then(
      () => (outcome = 'complete'),
      (error: Error) => (outcome = error),
    )
    .then(() => progress.emit('step'));

  await hasMore().catch((error: unknown) => {
    stream.destroy();
    throw error;
  });
  return stream;
}
