import { headers } from 'next/headers';
import { redirect } from 'next/navigation';
import type { ReactNode } from 'react';
import { AdminShell } from '@server/components/shell/AdminShell';
import { buildLoginUrl, PAGE_PATH_HEADER, parseReturnPath } from '@server/lib/admin/pagePaths';
import { findSessionEditor } from '@server/lib/auth/editorSession';
import { getConfig } from '@server/lib/config';

/** The pages hold no data of their own: they load it from the API, which checks each request. */
export default async function ProtectedLayout({
  children,
}: {
  children: ReactNode;
}): Promise<ReactNode> {
  const requestHeaders = await headers();
  const editor = await findSessionEditor(requestHeaders);
  if (!editor) redirect(buildLoginUrl(parseReturnPath(requestHeaders.get(PAGE_PATH_HEADER))));
  const { MAP_TILE_URL: urlTemplate, MAP_TILE_ATTRIBUTION: attribution } = getConfig();
  return (
    <AdminShell editorName={editor.name} tileSource={{ urlTemplate, attribution }}>
      {children}
    </AdminShell>
  );
}
