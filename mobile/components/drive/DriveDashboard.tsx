import { calculateSpeedKmh } from '@staulotse/core/locationFix';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useDriveExit } from '@/lib/hooks/useDriveExit';
import { useDriveSession } from '@/lib/hooks/useDriveSession';
import { useFeedState } from '@/lib/hooks/useFeed';
import { Tag } from '../Tag';
import { DriveReportButton } from './DriveReportButton';
import { DriveToolbar, SoundToggle } from './DriveToolbar';
import { HazardPanel } from './HazardPanel';
import { SpeedReadout } from './SpeedReadout';

export function DriveDashboard(): ReactNode {
  const { t } = useTranslation();
  const driveSession = useDriveSession();
  const reading = useStore(driveSession.reading);
  const requestExit = useDriveExit();
  const { freshness, confirmedAt } = useFeedState('hazards');
  const hasHazardData = confirmedAt !== null;
  return (
    <>
      <DriveToolbar onExit={requestExit}>
        <SoundToggle />
      </DriveToolbar>
      <SpeedReadout speedKmh={reading.fix && calculateSpeedKmh(reading.fix)} />
      {freshness === 'offline' && hasHazardData && (
        <View style={styles.offlineNote}>
          <Tag icon="cloud-offline-outline" iconColor="delayModerate" label={t('drive.offline')} />
        </View>
      )}
      <HazardPanel reading={reading} hasHazardData={hasHazardData} />
      <DriveReportButton driveSession={driveSession} />
    </>
  );
}

const styles = StyleSheet.create({
  offlineNote: { alignItems: 'center' },
});
