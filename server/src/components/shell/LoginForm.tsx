'use client';

import { zodResolver } from '@hookform/resolvers/zod';
import { signInInputSchema, type SignInInput } from '@staulotse/core/schemas/admin/editor';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { requestApi, RequestError } from '@server/lib/browser/requestApi';
import { formatRequestError } from '@server/lib/i18n/formatting';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Field } from '../ui/Field';
import { LanguageButton } from './LanguageButton';
import { Logo } from './Logo';

export function LoginForm({ returnPath }: { returnPath: string }): ReactNode {
  const { t } = useTranslation();
  const { register, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(signInInputSchema),
  });
  const { errors, isReady, isSubmitting, isSubmitSuccessful } = formState;

  async function signIn(input: SignInInput): Promise<void> {
    try {
      await requestApi('POST', '/auth/sign-in/email', input);
      location.replace(returnPath);
    } catch (error) {
      const isRefused = error instanceof RequestError && error.status === 401;
      setError('root', {
        message: isRefused ? t('shell.wrongLogin') : formatRequestError(error, t),
      });
    }
  }

  return (
    <main className="mx-auto flex min-h-dvh max-w-sm flex-col items-center justify-center gap-6 p-4">
      <title>{`${t('shell.signIn')} · Staulotse`}</title>
      <header className="flex flex-col items-center">
        <Logo size={72} />
        <h1 className="mt-2 text-2xl font-bold">Staulotse</h1>
        <p className="text-secondary">{t('shell.signInHint')}</p>
      </header>
      <Card className="w-full">
        <form noValidate onSubmit={handleSubmit(signIn)} className="flex flex-col gap-4 p-6">
          <Field
            label={t('shell.email')}
            error={errors.email && t('shell.emailError')}
            renderControl={(attributes) => (
              <input
                type="email"
                autoComplete="username"
                autoFocus
                {...attributes}
                {...register('email')}
              />
            )}
          />
          <Field
            label={t('shell.password')}
            error={errors.password && t('shell.passwordError')}
            renderControl={(attributes) => (
              <input
                type="password"
                autoComplete="current-password"
                {...attributes}
                {...register('password')}
              />
            )}
          />
          {errors.root && <Banner tone="danger">{errors.root.message}</Banner>}
          {/* Before hydration, the browser would submit the password in the URL. */}
          <Button
            type="submit"
            variant="primary"
            disabled={!isReady}
            isPending={isSubmitting || isSubmitSuccessful}
          >
            {t('shell.signIn')}
          </Button>
          <p className="text-center text-xs text-secondary">{t('shell.forgottenPassword')}</p>
        </form>
      </Card>
      <LanguageButton />
    </main>
  );
}
