import { createInterface } from 'node:readline/promises';
import { isMobile, normalisePhone } from '@ambufleet/core/phone';
import { type Command, InvalidArgumentError, Option } from 'commander';
import { OperatorError } from '../operatorError';
import { databaseUrl, dataOption, portOption } from './options';

const NOT_A_MOBILE = 'It must be an Indian mobile number: ten digits, the first from 6 to 9.';

interface ServeOptions {
  data: string;
  port: number;
  host: string;
  owner?: string[];
  trustProxy?: string;
  allowOrigin?: string;
  replaceSecret?: boolean;
}

function isOwnerPhone(typed: string): boolean {
  return isMobile(normalisePhone(typed) ?? '');
}

function addOwner(typed: string, earlier: string[] = []): string[] {
  if (isOwnerPhone(typed)) return [...earlier, typed];
  throw new InvalidArgumentError(NOT_A_MOBILE);
}

async function askForOwner(): Promise<string[]> {
  if (!process.stdin.isTTY) {
    console.log("Nobody can sign in yet. Start the server with --owner PHONE, the owner's mobile number.");
    return [];
  }
  const terminal = createInterface(process.stdin, process.stdout);
  terminal.setPrompt("The owner's mobile number, for the first sign-in: ");
  terminal.prompt();
  for await (const typed of terminal) {
    if (isOwnerPhone(typed)) {
      terminal.close();
      return [typed];
    }
    console.log(NOT_A_MOBILE);
    terminal.prompt();
  }
  throw new OperatorError('No owner was named, so the server did not start.');
}

async function serve(options: ServeOptions): Promise<void> {
  // A closed console or a full log disk must not stop dispatch.
  for (const stream of [process.stdout, process.stderr]) stream.on('error', () => {});
  const { startAmbufleet, stopOnSignal } = await import('../start');
  const { url, server, close } = await startAmbufleet({
    ...options,
    dataDir: options.data,
    databaseUrl: databaseUrl(),
    owners: options.owner,
    whenNoAdmin: askForOwner,
    corsOrigin: options.allowOrigin,
  });
  stopOnSignal(close);
  const { database, sms } = server.context;
  console.log(`Ambufleet is running at ${url}`);
  console.log(
    database.kind === 'embedded'
      ? `Data is in ${options.data}`
      : `Data is in PostgreSQL, and the map in ${options.data}`,
  );
  if (sms.kind === 'console') console.log('No SMS gateway is set, so sign-in codes are printed here.');
}

export function addServeCommand(program: Command): void {
  program
    .command('serve')
    .description('run the API and the web dashboard')
    .addOption(dataOption())
    .addOption(portOption())
    .option('--host <address>', 'the address to listen on; 0.0.0.0 lets other machines in', '127.0.0.1')
    .option('--owner <phone>', 'a mobile number that may set up an organisation; repeatable', addOwner)
    .addOption(
      new Option(
        '--trust-proxy <addresses>',
        'proxies whose X-Forwarded-For is believed, such as 127.0.0.1',
      ).env('AMBUFLEET_TRUST_PROXY'),
    )
    .option('--allow-origin <url>', 'another web address whose pages may call the API')
    .option('--replace-secret', "accept a new secret because the database's is lost")
    .action(serve);
}
