import { listWebcamsForEditors } from '@server/lib/db/webcams';
import { createEditorHandler } from '@server/lib/http/editorHandler';

export const GET = createEditorHandler(async () => Response.json(await listWebcamsForEditors()));
