import type { Editor } from '@staulotse/core/schemas/admin/editor';
import sql from 'sql-template-tag';
import { runQuery } from './client';

/** Returns false if an editor with the same email exists. */
export async function insertEditor(
  { name, email }: Editor,
  passwordHash: string,
): Promise<boolean> {
  const accounts = await runQuery(sql`
    WITH editor AS (
      INSERT INTO editors (name, email) VALUES (${name}, ${email})
      ON CONFLICT (email) DO NOTHING RETURNING id)
    INSERT INTO editor_accounts ("userId", "accountId", "providerId", password)
    SELECT id, id, 'credential', ${passwordHash} FROM editor RETURNING id`);
  return accounts.length > 0;
}

/** Also deletes the editor's sessions. Returns false if no editor has `email`. */
export async function replaceEditorPassword(email: string, passwordHash: string): Promise<boolean> {
  const editorId = sql`(SELECT id FROM editors WHERE email = ${email})`;
  const accounts = await runQuery(sql`
    WITH deleted_sessions AS (DELETE FROM editor_sessions WHERE "userId" = ${editorId})
    UPDATE editor_accounts SET password = ${passwordHash}, "updatedAt" = now()
    WHERE "userId" = ${editorId} RETURNING id`);
  return accounts.length > 0;
}

/** The deletion cascades to the editor's sessions. Returns false if no editor has `email`. */
export async function deleteEditor(email: string): Promise<boolean> {
  const editors = await runQuery(sql`DELETE FROM editors WHERE email = ${email} RETURNING id`);
  return editors.length > 0;
}

export async function deleteExpiredEditorSessions(now: Date): Promise<void> {
  await runQuery(sql`DELETE FROM editor_sessions WHERE "expiresAt" < ${now}`);
}
