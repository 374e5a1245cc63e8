import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../toast';
import { useRuntimeContext } from './useRuntime';

interface DataDeletion {
  isDeleting: boolean;
  /** Asks for confirmation, deletes the user on the server and only then erases the phone. */
  deleteAllData(): Promise<void>;
}

export function useDataDeletion(): DataDeletion {
  const { t } = useTranslation();
  const { runtime, replaceRuntime } = useRuntimeContext();
  const [isDeleting, setIsDeleting] = useState(false);

  async function deleteAllData(): Promise<void> {
    const request = t('settings.deletion.dialog', { returnObjects: true });
    if (!(await runtime.services.confirmDialog.requestConfirmation(request))) return;
    setIsDeleting(true);
    let stage: 'server' | 'phone' = 'server';
    try {
      await runtime.session.deleteUser();
      stage = 'phone';
      await runtime.eraseLocalData();
      replaceRuntime();
    } catch {
      showToast(t(`settings.deletion.failed.${stage}`), 'error');
      setIsDeleting(false);
    }
  }

  return { isDeleting, deleteAllData };
}
