import { parseArgs } from 'node:util';
import { importSegmentFile } from '../lib/segments/importSegmentFile';
import { runCommand } from './runCommand';

await runCommand(async () => {
  const { positionals } = parseArgs({ allowPositionals: true });
  if (positionals.length !== 1) throw new Error('Usage: npm run segments:import -- FILE');
  const { createdCount, updatedCount } = await importSegmentFile(positionals[0]);
  return `Imported ${createdCount + updatedCount} segments: ${createdCount} created, ${updatedCount} updated`;
});
