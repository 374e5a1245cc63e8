import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import { runTransaction } from '../db/client';
import { importSegments, MAX_IMPORT_BYTES, type ImportResult } from './importSegments';

export async function importSegmentFile(filePath: string): Promise<ImportResult> {
  // npm runs scripts in the repository root and reports the caller's directory in INIT_CWD.
  const absolutePath = path.resolve(process.env.INIT_CWD ?? '', filePath);
  const { size } = await stat(absolutePath);
  if (size > MAX_IMPORT_BYTES) {
    throw new Error(`${filePath} must be at most ${MAX_IMPORT_BYTES} bytes, got ${size}`);
  }
  const fileContent = await readFile(absolutePath);
  return runTransaction((runInTransaction) => importSegments(fileContent, runInTransaction));
}
