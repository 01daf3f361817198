#!/usr/bin/env node
import { getSystemErrorMap } from 'node:util';
import { Command } from 'commander';
import { OperatorError } from '../operatorError';
import { version } from '../paths';
import { addBackupCommand } from './backup';
import { addDemoCommand } from './demo';
import { addMapCommand } from './mapImport';
import { addReplayCommand } from './replay';
import { addRestoreCommand } from './restore';
import { addServeCommand } from './serve';

const VARIABLES = `
Variables:
  DATABASE_URL        use this PostgreSQL server instead of the embedded database
  AMBUFLEET_SMS_URL   the SMS gateway; without one, sign-in codes are printed here
  AMBUFLEET_SECRET    the server's secret; without one, it is kept in the data folder`;

function explain(error: unknown): string {
  if (!(error instanceof Error)) return String(error);
  if (error instanceof OperatorError) return error.message;
  // A failed query's own message lists its parameters, which may be patient data.
  if ('params' in error && error.cause instanceof Error)
    return `The database refused: ${error.cause.message}.`;
  const { errno, path } = error as NodeJS.ErrnoException;
  const reason = errno && getSystemErrorMap().get(errno)?.[1];
  return reason ? `Cannot use ${path ?? 'a file'}: ${reason}.` : (error.stack ?? error.message);
}

const program = new Command('ambufleet')
  .description('Ambulance booking, dispatch, tracking and billing')
  .version(version)
  .addHelpText('after', VARIABLES);

for (const addCommand of [
  addServeCommand,
  addDemoCommand,
  addMapCommand,
  addReplayCommand,
  addBackupCommand,
  addRestoreCommand,
])
  addCommand(program);

try {
  await program.parseAsync();
} catch (error) {
  console.error(`error: ${explain(error)}`);
  process.exit(1);
}
