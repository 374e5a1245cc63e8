'use client';

import type { ReactNode } from 'react';
import { TileUrlContext } from '../map/tileUrlContext';
import { Sidebar } from './Sidebar';

interface AdminShellProps {
  editorName: string;
  tileUrlTemplate: string | undefined;
  children: ReactNode;
}

export function AdminShell({ editorName, tileUrlTemplate, children }: AdminShellProps): ReactNode {
  return (
    <div className="flex h-dvh min-h-128 min-w-180">
      <Sidebar editorName={editorName} />
      <TileUrlContext value={tileUrlTemplate}>{children}</TileUrlContext>
    </div>
  );
}
