import type { ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Banner } from '../ui/Banner';

/** Shows the surrounding form's `root` error, which the next submission clears. */
export function SubmitError(): ReactNode {
  const { t } = useTranslation();
  const { errors } = useFormState();
  if (!errors.root) return null;
  return (
    <Banner tone="danger" title={t('common.notSaved')}>
      {errors.root.message}
    </Banner>
  );
}
