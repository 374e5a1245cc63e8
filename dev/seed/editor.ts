import { createEditor } from '@server/lib/auth/editorAccounts';

export const DEV_EDITOR = {
  name: 'Demo Redaktion',
  email: 'editor@staulotse.test',
  password: 'staulotse-dev-editor',
};

/** An existing editor with the same email stays as it is. */
export async function seedEditor(): Promise<void> {
  await createEditor(DEV_EDITOR, DEV_EDITOR.password);
}
