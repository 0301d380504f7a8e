// These reach the npm registry and build the web app, so they run apart: `npm run test:install`.
import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { VIEWER_PATH } from '@payments-admin/contract';
import { expect, onTestFinished, test } from 'vitest';
import { startPostgres } from '../server/test/postgres-cluster';
import { enrolAdmin, httpClient, liveSettings, ROOT, startCli } from '../server/test/program';

const run = (cwd, [program, ...args], env) =>
  execFileSync(program, args, {
    cwd,
    encoding: 'utf8',
    stdio: 'pipe',
    env: { ...process.env, NODE_ENV: undefined, ...env },
  });

function emptyFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'payments-admin-install-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  return folder;
}

/** A repository of the files as they are now, whatever the checkout's own state. */
function committedCopy() {
  const repository = emptyFolder();
  run(repository, ['git', 'init', '--bare']);
  const git = (...args) => run(ROOT, ['git', '--git-dir', repository, '--work-tree', ROOT, ...args]);
  git('add', '--all');
  git('-c', 'user.name=Test', '-c', 'user.email=test@example.com', 'commit', '--quiet', '--message', 'Copy');
  return repository;
}

test.each([
  [
    'a tarball',
    (folder) => `./${run(ROOT, ['npm', 'pack', '--silent', '--pack-destination', folder]).trim()}`,
  ],
  ['a git URL', () => `git+file://${committedCopy()}`],
])('installed from %s, it runs the demo, serve and admin with no build tools', async (_, source) => {
  const folder = emptyFolder();
  writeFileSync(join(folder, 'package.json'), '{}');
  run(folder, ['npm', 'install', source(folder)]);
  const isInstalled = (name) => existsSync(join(folder, 'node_modules', name));
  expect(['expo', 'react-native', 'esbuild', 'tsx', 'typescript'].filter(isInstalled)).toEqual([]);
  const program = [join(folder, 'node_modules/.bin/payments-admin')];

  const demo = await startCli(['demo', '--data', join(folder, 'data')], {}, program);
  const page = await (await fetch(`${demo.url}/merchants/any`)).text();
  const script = await fetch(demo.url + /<script src="(.+?)"/.exec(page)[1], { method: 'HEAD' });
  expect(script.headers.get('content-type')).toContain('javascript');
  const pdfViewer = await fetch(`${demo.url}${VIEWER_PATH}build/pdf.min.mjs`, { method: 'HEAD' });
  expect(pdfViewer.headers.get('content-type')).toContain('javascript');
  expect((await httpClient(demo.url).get('/info')).body.demo.code).toBe('123456');
  await demo.stop();

  const postgres = await startPostgres();
  onTestFinished(postgres.remove);
  const settings = liveSettings(postgres.url);
  const signIn = await enrolAdmin(settings, 'ops@example.com', program);
  const live = await startCli(['serve'], settings, program);
  expect((await httpClient(live.url, await signIn(live.url)).get('/metrics')).status).toBe(200);
  await live.stop();
});

test.each([false, true])('expo prebuild succeeds; Firebase files present: %s', (withFirebase) => {
  const folder = emptyFolder();
  const app = join(folder, 'app');
  cpSync(join(ROOT, 'app'), app, {
    recursive: true,
    filter: (path) => !/app[\\/](dist|ios|android)$/.test(path),
  });
  symlinkSync(join(ROOT, 'node_modules'), join(folder, 'node_modules'));
  if (withFirebase) {
    writeFileSync(join(app, 'google-services.json'), '{}');
    writeFileSync(
      join(app, 'GoogleService-Info.plist'),
      '<?xml version="1.0"?><plist version="1.0"><dict/></plist>',
    );
  }

  run(app, ['npx', 'expo', 'prebuild', '--no-install'], {
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    CI: '1',
  });

  const generated = (path) => readFileSync(join(app, path), 'utf8');
  expect(generated('android/app/build.gradle').includes('crashlytics')).toBe(withFirebase);
  expect(generated('android/app/src/main/AndroidManifest.xml')).toContain('android:allowBackup="false"');
  const made = [
    'ios/Podfile',
    'android/app/src/main/res/mipmap-xxhdpi/ic_launcher_foreground.webp',
    'android/app/src/main/res/drawable-xxhdpi/splashscreen_logo.png',
  ];
  expect(made.filter((path) => !existsSync(join(app, path)))).toEqual([]);
});
