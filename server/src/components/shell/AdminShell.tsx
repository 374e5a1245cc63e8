'use client';

import type { ReactNode } from 'react';
import { TileSourceContext, type TileSource } from '../map/tileSourceContext';
import { Sidebar } from './Sidebar';

interface AdminShellProps {
  editorName: string;
  tileSource: TileSource;
  children: ReactNode;
}

export function AdminShell({ editorName, tileSource, children }: AdminShellProps): ReactNode {
  return (
    <div className="flex h-dvh min-h-128 min-w-180">
      <Sidebar editorName={editorName} />
      <TileSourceContext value={tileSource}>{children}</TileSourceContext>
    </div>
  );
}
