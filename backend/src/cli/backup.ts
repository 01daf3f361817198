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
      const { formatSize } = await import('../backup/room');
      const { describeStorage } = await import('../db/whereabouts');
      const storage = { dataDir: data, databaseUrl: databaseUrl() };
      const contents = await backUp(file, storage);
      console.log(`Backed up ${describeStorage(storage)}: ${contents}.`);
      console.log(
        `Wrote ${file} (${formatSize(statSync(file).size)}). It holds patient data and the server's secret: keep it private.`,
      );
    });
}
