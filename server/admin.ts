import { parseCommand } from './adminCommands';
import { createPool } from './database';
import { createLogger } from './logger';
import { migrate } from './migrate';
import { runProgram } from './program';
import { databaseSettings, readSettings } from './settings';

runProgram(async () => {
  const command = parseCommand(process.argv.slice(2), Date.now());
  const { DATABASE_URL } = readSettings(databaseSettings, process.env);
  // A restored backup may be from an earlier version.
  await migrate(DATABASE_URL);
  const pool = createPool(DATABASE_URL, createLogger('warn'), 1);
  console.log(await command(pool).finally(() => pool.end()));
});
