// Exports the app: `web` into app/dist/web if it is stale, or `native` to prove that both phone bundles build.
import { execSync } from 'node:child_process';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { ROOT, webScriptKilobytes, whenChanged } from './files.js';

const APP = join(ROOT, 'app');
const MAX_SCRIPT_KB = 720;

function expoExport(flags) {
  execSync(`npx expo export ${flags}`, {
    cwd: APP,
    stdio: 'inherit',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}

function checkScriptSize() {
  const kilobytes = webScriptKilobytes(ROOT);
  console.log(`The web script is ${kilobytes} kB gzipped.`);
  if (kilobytes > MAX_SCRIPT_KB) throw new Error(`The web script is over its limit of ${MAX_SCRIPT_KB} kB.`);
}

if (process.argv[2] === 'native') {
  // Hermes' compiler has no build for Linux on Arm.
  const bytecode = process.platform === 'linux' && process.arch === 'arm64' ? '--no-bytecode' : '';
  expoExport(`--platform ios --platform android --output-dir dist/native ${bytecode}`);
} else {
  const notBundled = /^(\..*|node_modules|dist|ios|android|jest|__tests__)$/;
  const appFiles = readdirSync(APP).flatMap((name) => (notBundled.test(name) ? [] : `app/${name}`));
  whenChanged([...appFiles, 'contract/src', 'package-lock.json'], 'app/dist/web/.built', () => {
    console.log('Building the web app. The first build takes a minute or two.');
    expoExport('--platform web --output-dir dist/web');
    checkScriptSize();
  });
}
