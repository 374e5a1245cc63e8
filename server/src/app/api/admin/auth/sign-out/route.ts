import { signOutEditor } from '@server/lib/auth/editorSession';
import { createEditorHandler } from '@server/lib/http/editorHandler';

export const POST = createEditorHandler(({ request }) => signOutEditor(request));
