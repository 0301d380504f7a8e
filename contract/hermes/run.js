// Runs the contract's own tests of money, dates and text under Hermes, which lacks much that Node and Chromium have.
// This is Hermes 0.12, the last with a command line on npm. It is older than the app's, and has no Intl.
import { spawnSync } from 'node:child_process';
import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { transformSync } from '@babel/core';
import { buildSync } from 'esbuild';
import { ROOT } from '../../scripts/files.js';

const TESTS = [
  'core/money',
  'core/dates',
  'core/values',
  'merchants/search/highlight',
  'merchants/search/words/folding',
];
const BUILDS = { 'linux x64': 'linux64', 'darwin x64': 'osx', 'darwin arm64': 'osx', 'win32 x64': 'win64' };

const machine = `${process.platform} ${process.arch}`;
if (!BUILDS[machine]) {
  console.log(`Skipped: hermes-engine-cli has no build for ${machine}.`);
  process.exit();
}

const [bundle] = buildSync({
  stdin: {
    contents: `${TESTS.map((name) => `import './${name}.test';`).join('')} import { finish } from 'vitest'; finish();`,
    resolveDir: join(ROOT, 'contract/src'),
  },
  alias: { vitest: join(import.meta.dirname, 'vitest.js') },
  inject: [join(import.meta.dirname, 'since-0.12.js')],
  bundle: true,
  // The contract says that it has no side effects, but its tests do.
  ignoreAnnotations: true,
  target: 'es2020',
  write: false,
}).outputFiles;

// Expo's preset for older Hermes rewrites the classes and Unicode patterns that 0.12 cannot read.
const { code } = transformSync(bundle.text, {
  filename: 'tests.js',
  configFile: false,
  compact: false,
  presets: [['babel-preset-expo', { unstable_transformProfile: 'hermes-v0', enableBabelRuntime: false }]],
});

const script = join(ROOT, '.cache/hermes-tests.js');
mkdirSync(dirname(script), { recursive: true });
writeFileSync(script, code);
const hermes = join(ROOT, `node_modules/hermes-engine-cli/${BUILDS[machine]}-bin/hermes`);
process.exitCode = spawnSync(hermes, ['-w', script], { stdio: 'inherit' }).status ?? 1;
