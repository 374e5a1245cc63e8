import { getSystemState } from '@server/lib/admin/systemState';
import { createEditorHandler } from '@server/lib/http/editorHandler';

export const GET = createEditorHandler(async ({ now }) => Response.json(await getSystemState(now)));
