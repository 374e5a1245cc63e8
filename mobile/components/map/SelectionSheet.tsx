import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { POLLING_INTERVALS_MS } from '@/constants/polling';
import { commonStyles, spacing } from '@/constants/theme';
import { useNow } from '@/lib/hooks/useNow';
import { useSegmentsById } from '@/lib/hooks/useSegments';
import { formatTimestamp } from '@/lib/i18n/formatting';
import { LAYER_ICONS, type MapContent, type MapSelection } from '@/lib/map/mapContent';
import { Icon } from '../Icon';
import { SegmentTitle } from '../SegmentTitle';
import { Typography } from '../Typography';
import { splitIntoRows, WebcamRow } from '../webcams/WebcamRow';
import { MapSheet } from './MapSheet';
import { SegmentDetails } from './SegmentDetails';

interface SelectionSheetProps {
  content: MapContent;
  selection: MapSelection;
  onSelect: (selection: MapSelection | null) => void;
}

interface SheetParts {
  header: ReactNode;
  body: ReactNode;
}

/** Renders nothing once the selected row has left its feed. */
export function SelectionSheet({ content, selection, onSelect }: SelectionSheetProps): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const segmentsById = useSegmentsById();

  function renderHeading(title: string): ReactNode {
    return (
      <>
        <Icon name={LAYER_ICONS[selection.layer]} color="accent" />
        <Typography role="heading" variant="headline" style={commonStyles.fill}>
          {title}
        </Typography>
      </>
    );
  }

  function renderSpot(name: string, details: string): ReactNode {
    return (
      <View style={styles.spot}>
        <Typography variant="title">{name}</Typography>
        <Typography color="secondaryText">{details}</Typography>
      </View>
    );
  }

  function renderParts(): SheetParts | undefined {
    switch (selection.layer) {
      case 'delays': {
        const segment = segmentsById.get(selection.id);
        if (!segment?.active) return;
        return {
          header: <SegmentTitle segment={segment} showsDetails isHeading />,
          body: <SegmentDetails segment={segment} webcams={content.webcams} onSelect={onSelect} />,
        };
      }
      case 'hazards': {
        const hazard = content.hazards.find(({ id }) => id === selection.id);
        if (!hazard) return;
        return {
          header: renderHeading(t('map.hazard')),
          body: renderSpot(hazard.description, t('map.hazardHint')),
        };
      }
      case 'speedChecks': {
        const speedCheck = content.speedChecks.find(({ id }) => id === selection.id);
        if (!speedCheck) return;
        const period = t('map.speedCheckPeriod', {
          from: formatTimestamp(speedCheck.validFrom, now),
          to: formatTimestamp(speedCheck.validTo, now),
        });
        return {
          header: renderHeading(t('map.speedCheck')),
          body: renderSpot(speedCheck.roadName, period),
        };
      }
      case 'webcams': {
        const webcams = content.webcams.filter(({ id }) => selection.ids.includes(id));
        return {
          header: renderHeading(t('map.chooserTitle')),
          body: splitIntoRows(webcams.map(({ id }) => id)).map((webcamIds) => (
            <WebcamRow
              key={webcamIds[0]}
              webcamIds={webcamIds}
              pollingIntervalMs={POLLING_INTERVALS_MS.webcamFrame}
            />
          )),
        };
      }
    }
  }

  const parts = renderParts();
  if (!parts) return null;
  return (
    <MapSheet header={parts.header} onClose={() => onSelect(null)}>
      {parts.body}
    </MapSheet>
  );
}

const styles = StyleSheet.create({
  spot: { gap: spacing.tiny, paddingHorizontal: spacing.large, paddingBottom: spacing.extraLarge },
});
