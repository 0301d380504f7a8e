// The command line as an operator runs it: real processes, real clock.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { URI } from 'otpauth';

export const ROOT = fileURLToPath(new URL('../..', import.meta.url));
export const FROM_SOURCE = ['--import', 'tsx', 'server/src/start/cli/main.ts'];

export const liveSettings = (
  databaseUrl,
  platformUrl = 'http://127.0.0.1:9',
  platformSecret = `whsec_${btoa('a secret of at least 24 bytes')}`,
) => ({
  DATABASE_URL: databaseUrl,
  SECRET_KEY: 'a secret key of at least thirty-two characters',
  INGEST_KEY: 'an-ingest-key-of-at-least-thirty-two-characters',
  PLATFORM_URL: platformUrl,
  PLATFORM_SECRET: platformSecret,
});

/** Runs Node with `args`. */
export function launch(args, env, input = '') {
  const child = spawn(process.execPath, args, { cwd: ROOT, env: { PATH: process.env.PATH, ...env } });
  const kill = () => child.kill('SIGKILL');
  process.once('exit', kill);
  child.stdin.end(input);

  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (chunk) => (output += chunk));
  const ended = once(child, 'close').then(([status]) => {
    process.off('exit', kill);
    return { status, output };
  });

  return {
    pid: child.pid,
    ended,
    output: () => output,
    stop: (signal = 'SIGKILL') => (child.kill(signal), ended),
    /** Waits until it prints something that matches, and gives that text. */
    printed: (pattern) =>
      new Promise((resolve, reject) => {
        const check = () => pattern.test(output) && resolve(pattern.exec(output)[0]);
        check();
        child.stdout.on('data', check);
        ended.then(() => reject(new Error(`It ended first:\n${output}`)));
      }),
  };
}

export const runCli = (args, env, input, program = FROM_SOURCE) =>
  launch([...program, ...args], env, input).ended;

/** Starts `serve` or `demo`, and waits until it listens. */
export async function startCli(args, env, program = FROM_SOURCE) {
  const running = launch([...program, ...args, ...(args.includes('--port') ? [] : ['--port', '0'])], env);
  return { ...running, url: await running.printed(/http:\/\/127\.0\.0\.1:\d+/) };
}

/** Calls under `/api`. Each gives `{ status, body }`. */
export function httpClient(url, token) {
  const call = (method) => async (path, body, headers) => {
    const reply = await fetch(`${url}/api${path}`, {
      method,
      body: typeof body === 'object' ? JSON.stringify(body) : body,
      headers: { 'content-type': 'application/json', authorization: `Bearer ${token}`, ...headers },
    });
    const text = await reply.text();
    return {
      status: reply.status,
      body: reply.headers.get('content-type')?.includes('json') ? JSON.parse(text) : text,
    };
  };
  return {
    get: call('GET'),
    post: call('POST'),
    put: call('PUT'),
    patch: call('PATCH'),
    delete: call('DELETE'),
    stream: async (path) =>
      (await fetch(`${url}/api${path}`, { headers: { authorization: `Bearer ${token}` } })).body,
  };
}

export async function signInToDemo(url) {
  const { post } = httpClient(url);
  const { challenge } = (await post('/auth/login', { email: 'admin@example.com', password: 'any' })).body;
  return (await post('/auth/mfa', { challenge, code: '123456' })).body;
}

/** Adds an admin with every permission through the command line. Gives a function that signs them in. */
export async function enrolAdmin(env, email = 'ops@example.com', program = FROM_SOURCE) {
  // Playwright loads this file too, and its loader cannot read the contract's JSON imports.
  const { Permission } = await import('@payments-admin/contract');
  const password = 'a long enough password';
  const args = ['admin', 'add', email, '--name', 'On Call', '--permissions', Permission.options.join()];
  const { output } = await runCli(args, env, `${password}\n`, program);
  const authenticator = URI.parse(/otpauth:\S+/.exec(output)?.[0] ?? output);

  return async (url) => {
    const { challenge } = (await httpClient(url).post('/auth/login', { email, password })).body;
    return (await httpClient(url).post('/auth/mfa', { challenge, code: authenticator.generate() })).body
      .accessToken;
  };
}
