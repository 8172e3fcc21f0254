import { Command } from 'commander';

import { createAction } from './createAction.js';
import { createImportCommand } from './importCommand.js';
import { migrateDatabase } from '../database/migrate.js';
import { createSeminarsCommand } from '../seminars/commands.js';
import { createSwitchesCommand } from '../switches/commands.js';

async function applyMigrations({ pool }) {
  for (const migrationName of await migrateDatabase(pool)) console.log(`Applied ${migrationName}.`);
  console.log('The database schema is up to date.');
}

export function createProgram() {
  const program = new Command('backoffice').description('Banyan MPF back office');
  program
    .command('migrate')
    .description('create or upgrade the database schema')
    .action(createAction(applyMigrations, { requiresSchema: false }));
  return program
    .addCommand(createImportCommand())
    .addCommand(createSwitchesCommand())
    .addCommand(createSeminarsCommand());
}
