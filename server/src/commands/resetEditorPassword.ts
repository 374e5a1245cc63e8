import { resetEditorPassword } from '../lib/auth/editorAccounts';
import { parseEmailOption } from './parseEmailOption';
import { readPassword } from './readPassword';
import { runCommand } from './runCommand';

await runCommand(async () => {
  const email = parseEmailOption('editor:reset-password');
  const isReset = await resetEditorPassword(email, await readPassword());
  if (!isReset) throw new Error(`No editor has the email ${email}`);
  return `Reset the password of ${email} and ended that editor's sessions`;
});
