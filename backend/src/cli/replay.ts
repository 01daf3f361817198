import { InvalidArgumentError, Option, type Command } from 'commander';
import type { ReplayOptions } from '../features/tracking/replay/replay';

function readUrl(typed: string): string {
  if (/^https?:\/\//i.test(typed) && URL.canParse(typed)) return typed.replace(/\/(app|gps\/fixes)?\/?$/, '');
  throw new InvalidArgumentError("It must be the server's address, such as http://127.0.0.1:4400.");
}

function readSpeed(typed: string): number {
  const speed = typed === 'max' ? Infinity : Number(typed.replace(/x$/i, ''));
  if (speed > 0) return speed;
  throw new InvalidArgumentError('It must be a number above 0, or max.');
}

export function addReplayCommand(program: Command): void {
  program
    .command('replay')
    .description('play a spreadsheet of GPS fixes into a running server')
    .argument(
      '<file>',
      'a CSV or .xlsx with deviceId, at, lat, lon, and optionally speedKmh, heading, ignition, acOn',
    )
    .requiredOption('--url <url>', "the server's address", readUrl)
    .addOption(
      new Option('--key <key>', 'a key from the GPS feeds screen')
        .env('AMBUFLEET_GPS_KEY')
        .makeOptionMandatory(),
    )
    .option('--speed <factor>', 'how many times faster than recorded, or max', readSpeed, 1)
    .option('--keep-times', "send the file's own times, in place of the time of playing")
    .option('--sheet <name>', 'the sheet of a workbook to play')
    .option('--columns <choices>', 'which column holds what, such as date:B,time:C', (typed) =>
      typed.split(','),
    )
    .action(async (file: string, options: ReplayOptions) => {
      const { replay } = await import('../features/tracking/replay/replay');
      await replay(file, options);
    });
}
