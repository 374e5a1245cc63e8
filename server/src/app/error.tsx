'use client';

import type { ReactNode } from 'react';
import { LoadFailure } from '@server/components/ui/QueryBoundary';

export default function ErrorPage({ retry }: { retry: () => void }): ReactNode {
  return (
    <main className="flex h-dvh">
      <LoadFailure onRetry={retry} />
    </main>
  );
}
