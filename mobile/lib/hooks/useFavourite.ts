import { toggleItem } from '@staulotse/core/collections';
import { MAX_FAVOURITE_COUNT } from '@staulotse/core/schemas/webcam';
import { useTranslation } from 'react-i18next';
import { showToast } from '../toast';
import { useRuntime, useUserData } from './useRuntime';

export function useFavouriteWebcamIds(): string[] {
  return useUserData((userData) => userData.favouriteWebcamIds);
}

export function useFavourite(webcamId: string): { isFavourite: boolean; toggleFavourite(): void } {
  const { t } = useTranslation();
  const { userData } = useRuntime();
  const isFavourite = useFavouriteWebcamIds().includes(webcamId);

  function toggleFavourite(): void {
    const favouriteWebcamIds = toggleItem(userData.getState().favouriteWebcamIds, webcamId);
    if (favouriteWebcamIds.length > MAX_FAVOURITE_COUNT) {
      showToast(t('webcams.limitReached'), 'error');
    } else {
      void userData.setState({ favouriteWebcamIds });
    }
  }

  return { isFavourite, toggleFavourite };
}
