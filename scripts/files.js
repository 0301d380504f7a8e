import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { gzipSync } from 'node:zlib';

export const ROOT = fileURLToPath(new URL('..', import.meta.url));

function filesUnder(path) {
  if (!existsSync(path)) return [];
  if (!statSync(path).isDirectory()) return [path];
  return readdirSync(path).flatMap((name) => filesUnder(join(path, name)));
}

/** Runs `build` unless `stamp` records that it already ran on these very inputs. Paths are from the root. */
export function whenChanged(inputs, stamp, build) {
  const hash = createHash('sha256');
  for (const file of inputs.flatMap((input) => filesUnder(join(ROOT, input))))
    hash.update(readFileSync(file));
  const digest = hash.digest('hex');

  const stampPath = join(ROOT, stamp);
  if (existsSync(stampPath) && readFileSync(stampPath, 'utf8') === digest) return;
  build();
  mkdirSync(dirname(stampPath), { recursive: true });
  writeFileSync(stampPath, digest);
}

/** The gzipped size of the script that a checkout has built for the web. */
export function webScriptKilobytes(checkout) {
  const scripts = filesUnder(join(checkout, 'app/dist/web')).filter((file) => file.endsWith('.js'));
  return Math.ceil(scripts.reduce((bytes, file) => bytes + gzipSync(readFileSync(file)).length, 0) / 1000);
}
