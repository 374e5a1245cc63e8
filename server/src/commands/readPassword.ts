import { text } from 'node:stream/consumers';
import promptPassword from '@inquirer/password';

/** Prompts twice on a terminal, and otherwise reads the first line of standard input. */
export async function readPassword(): Promise<string> {
  if (!process.stdin.isTTY) return (await text(process.stdin)).split(/\r?\n/)[0];
  const password = await promptPassword({ message: 'Password:', mask: true });
  const repeatedPassword = await promptPassword({ message: 'Repeat the password:', mask: true });
  if (password !== repeatedPassword) throw new Error('The two passwords differ');
  return password;
}
