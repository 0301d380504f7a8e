#!/usr/bin/env node
import { Command } from 'commander';
import { z } from 'zod';
import manifest from '../../../../package.json';
import { SetupError } from '../../core/refusal';
import { adminCommand } from './admin';
import { parsedWith } from './arguments';
import type { DemoOptions } from './demo';
import { checkCommand, rebuildCommand } from './derived';
import { serve } from './live';

const PORT_RULE = 'Use a port from 0 to 65535';
const Port = z.coerce.number(PORT_RULE).int(PORT_RULE).min(0, PORT_RULE).max(65535, PORT_RULE);

const program = new Command('payments-admin').description(manifest.description).version(manifest.version);

const listeningCommand = (name: string, description: string): Command =>
  program
    .command(name)
    .description(description)
    .option('--port <port>', 'port to listen on', parsedWith(Port), 4000)
    .option('--host <host>', 'address to listen on', '127.0.0.1');

listeningCommand('demo', 'run with sample data and a stand-in platform')
  .option('--data <dir>', 'folder of the embedded database', '.data')
  .option('--database-url <url>', 'use an empty PostgreSQL database instead')
  .option('--empty', 'create only the accounts')
  // Loaded on demand: a live server has no use for the embedded database or the sample.
  .action(async (options: DemoOptions) => (await import('./demo')).demo(options));

listeningCommand('serve', 'run against PostgreSQL and your platform').action(serve);

program.addCommand(adminCommand()).addCommand(checkCommand()).addCommand(rebuildCommand());

try {
  await program.parseAsync();
} catch (error) {
  console.error(error instanceof SetupError ? error.message : error);
  process.exit(1);
}
