import { deleteEditor } from '../lib/db/editors';
import { parseEmailOption } from './parseEmailOption';
import { runCommand } from './runCommand';

await runCommand(async () => {
  const email = parseEmailOption('editor:remove');
  const isDeleted = await deleteEditor(email);
  if (!isDeleted) throw new Error(`No editor has the email ${email}`);
  return `Removed the editor ${email}`;
});
