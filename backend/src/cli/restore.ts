import type { Command } from 'commander';
import { databaseUrl, dataOption } from './options';

export function addRestoreCommand(program: Command): void {
  program
    .command('restore')
    .description('bring a backup back into an empty data folder, or an empty database in DATABASE_URL')
    .argument('<file>', 'the backup to read')
    .addOption(dataOption())
    .option('--no-room-check', 'try even though the disk seems too small')
    .action(async (file: string, { data, roomCheck }: { data: string; roomCheck: boolean }) => {
      const { restore } = await import('../backup/restore');
      const { describeStorage } = await import('../db/whereabouts');
      const storage = { dataDir: data, databaseUrl: databaseUrl() };
      const contents = await restore(file, storage, { roomCheck });
      console.log(`Restored into ${describeStorage(storage)}: ${contents}.`);
      if (storage.databaseUrl)
        console.log(`The secret and the map are in ${data}, which now needs DATABASE_URL.`);
    });
}
