// Builds what the installed package runs. npm calls this for a pack and for an install from git, but also for an
// install inside a checkout, which runs from source and needs no bundle.
import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync, rmSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { ROOT } from './files.js';

const { npm_command: command, INIT_CWD: calledFrom = '' } = process.env;
const isCheckoutInstall =
  !['pack', 'publish'].includes(command) && `${resolve(calledFrom)}/`.startsWith(`${resolve(ROOT)}/`);

if (!isCheckoutInstall) {
  // `npm pack` prints the tarball's name on standard output, which must stay clear.
  const run = (...args) => execFileSync(process.execPath, args, { cwd: ROOT, stdio: ['ignore', 2, 2] });
  if (!existsSync(join(ROOT, 'node_modules'))) run('scripts/install.js');
  run('scripts/export-app.js', 'web');

  const { build } = await import('esbuild');
  const { dependencies } = JSON.parse(readFileSync(join(ROOT, 'package.json'), 'utf8'));
  rmSync(join(ROOT, 'server/dist'), { recursive: true, force: true });
  await build({
    absWorkingDir: ROOT,
    entryPoints: {
      main: 'server/src/start/cli/main.ts',
      converter: 'server/src/domains/compliance/documents/converter.ts',
    },
    outdir: 'server/dist/cli',
    external: Object.keys(dependencies),
    bundle: true,
    splitting: true,
    format: 'esm',
    platform: 'node',
    target: 'node20',
  });
}
