import { applyMigrations } from '../lib/db/migrations';
import { runCommand } from './runCommand';

await runCommand(async () => {
  const migrationNames = await applyMigrations();
  return migrationNames.length > 0
    ? `Applied migrations: ${migrationNames.join(', ')}`
    : 'No pending migrations';
});
