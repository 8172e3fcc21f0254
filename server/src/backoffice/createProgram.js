import { Command } from 'commander';

import { createAction } from './createAction.js';
import { createImportCommand } from './importCommand.js';
import { migrateDatabase } from '../database/migrate.js';
import { createSeminarsCommand } from '../seminars/commands.js';
import { createSwitchesCommand } from '../switches/commands.js';

export function createProgram() {
  const program = new Command('backoffice').description('Banyan MPF back office');
  program
    .command('migrate')
    .description('create or upgrade the database schema')
    .action(
      createAction(async ({ pool }) => {
        const migrationNames = await migrateDatabase(pool);
        console.log(`Applied ${migrationNames.length} migrations.`);
      }),
    );
  return program
    .addCommand(createImportCommand())
    .addCommand(createSwitchesCommand())
    .addCommand(createSeminarsCommand());
}
