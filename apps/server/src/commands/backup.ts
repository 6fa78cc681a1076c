import { Command } from 'commander';
import { existsSync } from 'node:fs';
import { dirname } from 'node:path';
import { restoreBackup } from '../backup/restore';
import { writeBackup } from '../backup/write';
import { OperatorError, readSettings } from '../config';
import { databaseFolder } from '../db/embedded/folder';
import { openStore } from '../db/open';

function requirePath(path: string, what: string): void {
  if (!existsSync(path)) throw new OperatorError(`There is no ${what} at ${path}.`);
}

export const backupCommand = new Command('backup')
  .description('write the whole database, and a generated secret, to one file')
  .argument('<file>', 'a new file, such as freight.jsonl.gz')
  .action(async (file: string) => {
    const settings = readSettings();
    requirePath(dirname(file), 'folder');
    if (!settings.databaseUrl) requirePath(databaseFolder(settings.dataDir), 'database');
    const store = await openStore(settings);
    const rows = await writeBackup(store.db, settings, file).finally(store.close);
    console.log(`Wrote ${rows} rows to ${file}. Guard it as you guard the database.`);
  });

export const restoreCommand = new Command('restore')
  .description('load a backup into an empty database of either kind')
  .argument('<file>', 'a file that "freight backup" wrote')
  .action(async (file: string) => {
    const settings = readSettings();
    requirePath(file, 'file');
    const store = await openStore(settings);
    const rows = await restoreBackup(store.db, settings, file).finally(store.close);
    console.log(`Restored ${rows} rows.`);
  });
