import { newPasswordSchema, type Editor } from '@staulotse/core/schemas/admin/editor';
import { hashPassword } from 'better-auth/crypto';
import { insertEditor, replaceEditorPassword } from '../db/editors';

function hashNewPassword(password: string): Promise<string> {
  // `parseInput` would quote the password in its error message.
  const { error } = newPasswordSchema.safeParse(password);
  if (error) throw new Error(`${error.issues[0].message}, got ${password.length}`);
  return hashPassword(password);
}

/** Returns false, and changes nothing, if an editor with the same email exists. */
export async function createEditor(editor: Editor, password: string): Promise<boolean> {
  return insertEditor(editor, await hashNewPassword(password));
}

/** Also ends the editor's sessions. Returns false if no editor has `email`. */
export async function resetEditorPassword(email: string, password: string): Promise<boolean> {
  return replaceEditorPassword(email, await hashNewPassword(password));
}
