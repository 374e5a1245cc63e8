import { headers } from 'next/headers';
import { redirect } from 'next/navigation';
import type { ReactNode } from 'react';
import { LoginForm } from '@server/components/shell/LoginForm';
import { parseReturnPath } from '@server/lib/admin/pagePaths';
import { findSessionEditor } from '@server/lib/auth/editorSession';

interface LoginPageProps {
  searchParams: Promise<{ next?: unknown }>;
}

export default async function LoginPage({ searchParams }: LoginPageProps): Promise<ReactNode> {
  const returnPath = parseReturnPath((await searchParams).next);
  if (await findSessionEditor(await headers())) redirect(returnPath);
  return <LoginForm returnPath={returnPath} />;
}
