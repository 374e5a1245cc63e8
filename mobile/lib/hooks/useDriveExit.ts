import { router } from 'expo-router';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useAndroidBackButton } from './useAndroidBackButton';
import { useServices } from './useRuntime';

export function leaveDriveScreen(): void {
  router.navigate('/');
}

/** Returns a function that ends the drive after a confirmation. Android's back button calls it. */
export function useDriveExit(): () => void {
  const { t } = useTranslation();
  const { confirmDialog } = useServices();

  const requestExit = useCallback(async () => {
    const request = t('drive.exitDialog', { returnObjects: true });
    if (await confirmDialog.requestConfirmation(request)) leaveDriveScreen();
  }, [confirmDialog, t]);

  useAndroidBackButton(requestExit);
  return requestExit;
}
