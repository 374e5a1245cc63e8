import {
  createRouteDraft,
  validateRouteDraft,
  type RouteDraft,
  type RouteDraftErrors,
} from '@staulotse/core/routeDraft';
import type { LocalRoute } from '@staulotse/core/schemas/route';
import { router, useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from './useRuntime';
import { useSegmentsById } from './useSegments';

export interface RouteEditor {
  draft: RouteDraft;
  /** Empty until the first attempt to save. */
  errors: RouteDraftErrors;
  isExistingRoute: boolean;
  updateDraft(patch: Partial<RouteDraft>): void;
  /** Saves and closes the editor if the draft is valid, and returns its errors. */
  saveRoute(): RouteDraftErrors;
  deleteRoute(): Promise<void>;
}

export function useRouteEditor(): RouteEditor {
  const { t } = useTranslation();
  const { userData, services } = useRuntime();
  const navigation = useNavigation();
  const segmentsById = useSegmentsById();
  const [initialRoute] = useState(() => userData.getState().route);
  const [initialDraft] = useState(() =>
    createRouteDraft(initialRoute, segmentsById, t('routeEditor.defaultName')),
  );
  const [draft, setDraft] = useState(initialDraft);
  const [hasAttemptedSave, setHasAttemptedSave] = useState(false);
  const [isFinished, setIsFinished] = useState(false);
  const validation = validateRouteDraft(draft, segmentsById);
  const hasUnsavedEdits = !isFinished && JSON.stringify(draft) !== JSON.stringify(initialDraft);

  usePreventRemove(hasUnsavedEdits, async ({ data }) => {
    const request = t('routeEditor.discardDialog', { returnObjects: true });
    if (await services.confirmDialog.requestConfirmation(request)) navigation.dispatch(data.action);
  });

  // Navigating in an effect lets `usePreventRemove` release the screen first.
  useEffect(() => {
    if (isFinished) router.dismissTo('/');
  }, [isFinished]);

  function storeRoute(route: LocalRoute | null): void {
    void userData.setState({ route });
    setIsFinished(true);
  }

  return {
    draft,
    errors: hasAttemptedSave ? validation.errors : {},
    isExistingRoute: initialRoute !== null,
    updateDraft: (patch) => setDraft((currentDraft) => ({ ...currentDraft, ...patch })),
    saveRoute() {
      setHasAttemptedSave(true);
      if (validation.route) storeRoute(validation.route);
      return validation.errors;
    },
    async deleteRoute() {
      const request = t('routeEditor.deleteDialog', { returnObjects: true });
      if (await services.confirmDialog.requestConfirmation(request)) storeRoute(null);
    },
  };
}
