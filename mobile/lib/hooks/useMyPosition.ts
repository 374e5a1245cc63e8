import { SECOND_MS } from '@staulotse/core/duration';
import type { Coordinate } from '@staulotse/core/schemas/common';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../toast';
import { usePermission } from './usePermission';
import { useServices } from './useRuntime';

const FIX_TIMEOUT_MS = 8 * SECOND_MS;
// The position is not tracked, so it expires before it misleads a moving user.
const POSITION_LIFETIME_MS = 60 * SECOND_MS;

interface MyPosition {
  isPermitted: boolean;
  isLocating: boolean;
  position: Coordinate | null;
  requestPosition(): Promise<Coordinate | null>;
}

export function useMyPosition(): MyPosition {
  const { t } = useTranslation();
  const { locationService } = useServices();
  const isPermitted = usePermission('locationService').state === 'granted';
  const [isLocating, setIsLocating] = useState(false);
  const [position, setPosition] = useState<Coordinate | null>(null);

  useEffect(() => {
    if (!position) return;
    const timer = setTimeout(() => setPosition(null), POSITION_LIFETIME_MS);
    return () => clearTimeout(timer);
  }, [position]);

  async function requestPosition(): Promise<Coordinate | null> {
    setIsLocating(true);
    const fix = await locationService.getCurrentFix(FIX_TIMEOUT_MS);
    setIsLocating(false);
    setPosition(fix);
    if (!fix) showToast(t('map.positionFailed'), 'error');
    return fix;
  }

  return { isPermitted, isLocating, position, requestPosition };
}
