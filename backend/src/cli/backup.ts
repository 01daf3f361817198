import { statSync } from 'node:fs';
import type { Command } from 'commander';
import { databaseUrl, dataOption } from './options';

export function addBackupCommand(program: Command): void {
  program
    .command('backup')
    .description('write the database, the secret and the map to one file; the server may be running')
    .argument('<file>', 'the backup to write')
    .addOption(dataOption())
    .action(async (file: string, { data }: { data: string }) => {
      const { backUp } = await import('../backup/backUp');
      await backUp(file, { dataDir: data, databaseUrl: databaseUrl() });
      const megabytes = (statSync(file).size / 1e6).toFixed(1);
      console.log(
        `Wrote ${file} (${megabytes} MB). It holds patient data and the server's secret: keep it private.`,
      );
    });
}
