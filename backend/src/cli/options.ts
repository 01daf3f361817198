import path from 'node:path';
import { InvalidArgumentError, Option } from 'commander';

export function dataOption(): Option {
  return new Option('--data <dir>', 'the data folder')
    .env('AMBUFLEET_DATA')
    .default(path.resolve('data'), './data')
    .argParser((dir) => path.resolve(dir));
}

export function wholeNumber(least: number, most: number): (typed: string) => number {
  return (typed) => {
    if (/^\d+$/.test(typed) && Number(typed) >= least && Number(typed) <= most) return Number(typed);
    throw new InvalidArgumentError(`It must be a whole number from ${least} to ${most}.`);
  };
}

export function portOption(): Option {
  return new Option('--port <number>', 'the port to listen on; 0 takes a free one')
    .default(4400)
    .argParser(wholeNumber(0, 65535));
}

export function databaseUrl(): string | undefined {
  return process.env.DATABASE_URL || undefined;
}
