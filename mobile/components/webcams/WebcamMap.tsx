import { calculateBounds } from '@staulotse/core/geometry';
import type { Coordinate } from '@staulotse/core/schemas/common';
import { memo, useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { commonStyles } from '@/constants/theme';
import { useDisplayedSegments } from '@/lib/hooks/useDisplayedSegments';
import { useFreshStatuses } from '@/lib/hooks/useFreshStatuses';
import { useServices } from '@/lib/hooks/useRuntime';
import { WEBCAM_PIN } from '@/lib/map/layerShapes';
import { createStaticSectionLines } from '@/lib/map/staticShapes';

const BOUNDS_MARGIN_M = 1200;
/** About the zoom at which the map shows those bounds. */
const ZOOM = 13;

/** Shows where a camera stands, among the sections in their delay colours. */
export const WebcamMap = memo(function WebcamMap({ lat, lng }: Coordinate): ReactNode {
  const { t } = useTranslation();
  const { TrafficMap } = useServices();
  const displayedSegments = useDisplayedSegments(ZOOM);
  const freshStatuses = useFreshStatuses();
  const focusBounds = useMemo(() => calculateBounds([{ lat, lng }], BOUNDS_MARGIN_M), [lat, lng]);
  const lines = useMemo(
    () => createStaticSectionLines(displayedSegments, freshStatuses),
    [displayedSegments, freshStatuses],
  );
  if (!TrafficMap) return null;

  const marker = {
    id: 'webcam',
    coordinate: { lat, lng },
    pin: WEBCAM_PIN,
    accessibilityLabel: t('webcams.detailTitle'),
  };
  return (
    <View aria-hidden style={[commonStyles.card, styles.map]}>
      <TrafficMap isStatic focusBounds={focusBounds} lines={lines} markers={[marker]} />
    </View>
  );
});

const styles = StyleSheet.create({ map: { height: 220 } });
