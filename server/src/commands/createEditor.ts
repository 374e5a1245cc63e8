import { parseArgs } from 'node:util';
import { editorIdentitySchema } from '@staulotse/core/schemas/admin/editor';
import { createEditor } from '../lib/auth/editorAccounts';
import { parseInput } from '../lib/validation';
import { readPassword } from './readPassword';
import { runCommand } from './runCommand';

await runCommand(async () => {
  const { values } = parseArgs({
    options: { email: { type: 'string' }, name: { type: 'string' } },
  });
  if (!values.email || !values.name) {
    throw new Error('Usage: npm run editor:create -- --email EMAIL --name NAME');
  }
  const editor = parseInput(editorIdentitySchema, values);
  const isCreated = await createEditor(editor, await readPassword());
  if (!isCreated) throw new Error(`An editor with the email ${editor.email} already exists`);
  return `Created the editor ${editor.name} <${editor.email}>`;
});
