const { execFile } = require('node:child_process');
const { writeFile } = require('node:fs/promises');
const { join } = require('node:path');
const { promisify } = require('node:util');
const { cssToReactNativeRuntimeOptions } = require('nativewind/dist/metro/common');
const { cssToReactNativeRuntime } = require('react-native-css-interop/css-to-rn');
const { require: requireTypeScript } = require('tsx/cjs/api');

const { startServer } = requireTypeScript('../../e2e/support/server.ts', __filename);

const APP = join(__dirname, '..');

/** Compiles global.css as Metro does for a phone, so that tests see the real styles. */
async function compileStyles() {
  const { stdout } = await promisify(execFile)(
    process.execPath,
    [require.resolve('tailwindcss/lib/cli.js'), '--input', 'global.css'],
    { cwd: APP, env: { ...process.env, NATIVEWIND_OS: 'ios' } },
  );
  const styles = cssToReactNativeRuntime(stdout, { ...cssToReactNativeRuntimeOptions, inlineRem: 16 });
  await writeFile(join(__dirname, 'styles.generated.json'), JSON.stringify(styles));
}

// A server for each worker, so that no test changes what another is looking at.
module.exports = async ({ maxWorkers }) => {
  const starting = Array.from({ length: maxWorkers }, () => startServer());
  [, ...globalThis.servers] = await Promise.all([compileStyles(), ...starting]);
  globalThis.servers.forEach(({ url }, index) => (process.env[`TEST_SERVER_URL_${index + 1}`] = url));
};
