import type { Command } from 'commander';
import { databaseUrl, dataOption } from './options';

export function addRestoreCommand(program: Command): void {
  program
    .command('restore')
    .description('bring a backup back into an empty data folder, or an empty database in DATABASE_URL')
    .argument('<file>', 'the backup to read')
    .addOption(dataOption())
    .action(async (file: string, { data }: { data: string }) => {
      const { restore } = await import('../backup/restore');
      const rows = await restore(file, { dataDir: data, databaseUrl: databaseUrl() });
      const target = databaseUrl() ? `PostgreSQL, with the secret and the map in ${data}` : data;
      console.log(`Restored ${rows.toLocaleString('en-IN')} records into ${target}.`);
    });
}
