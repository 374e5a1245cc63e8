import { getWorkload } from '@server/lib/admin/workload';
import { createEditorHandler } from '@server/lib/http/editorHandler';

export const GET = createEditorHandler(async ({ now }) => Response.json(await getWorkload(now)));
