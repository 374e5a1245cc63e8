import { parseArgs } from 'node:util';
import { editorEmailSchema } from '@staulotse/core/schemas/admin/editor';
import { parseInput } from '../lib/validation';

/** Parses the arguments of the npm script `scriptName`, whose only option is `--email`. */
export function parseEmailOption(scriptName: string): string {
  const { values } = parseArgs({ options: { email: { type: 'string' } } });
  if (!values.email) throw new Error(`Usage: npm run ${scriptName} -- --email EMAIL`);
  return parseInput(editorEmailSchema, values.email, 'email');
}
