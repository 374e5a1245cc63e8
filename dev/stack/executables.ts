import { existsSync } from 'node:fs';
import path from 'node:path';

/** Searches PATH and then /usr/sbin, which Debian omits from an ordinary user's PATH. */
export function findExecutable(name: string): string | undefined {
  const directories = [...(process.env.PATH ?? '').split(path.delimiter), '/usr/sbin'];
  return directories.map((directory) => path.join(directory, name)).find(existsSync);
}
