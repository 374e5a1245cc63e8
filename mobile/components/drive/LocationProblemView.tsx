import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { commonStyles, MIN_DRIVE_TOUCH_SIZE, spacing } from '@/constants/theme';
import { leaveDriveScreen } from '@/lib/hooks/useDriveExit';
import type { LocationStatus } from '@/lib/hooks/useLocationStatus';
import { usePermission } from '@/lib/hooks/usePermission';
import { useServices } from '@/lib/hooks/useRuntime';
import { Button } from '../Button';
import { Icon, type IconName } from '../Icon';
import { Typography } from '../Typography';
import { DriveToolbar } from './DriveToolbar';

type LocationProblem = Exclude<LocationStatus, 'precise'>;

const PROBLEM_ICONS: Record<LocationProblem, IconName> = {
  denied: 'location-outline',
  approximate: 'locate-outline',
  servicesOff: 'navigate-outline',
};

export function LocationProblemView({ problem }: { problem: LocationProblem }): ReactNode {
  const { t } = useTranslation();
  const { locationService, openSystemSettings } = useServices();
  const permission = usePermission('locationService');
  const canPrompt = problem === 'denied' && permission.state === 'requestable';
  return (
    <>
      <DriveToolbar onExit={leaveDriveScreen} />
      <ScrollView contentContainerStyle={styles.explanation}>
        <Icon name={PROBLEM_ICONS[problem]} size={64} color="accent" />
        <Typography role="heading" variant="largeTitle" style={commonStyles.centeredText}>
          {t(`drive.locationProblems.${problem}.title`)}
        </Typography>
        <Typography color="secondaryText" style={commonStyles.centeredText}>
          {t(`drive.locationProblems.${problem}.hint`)}
        </Typography>
      </ScrollView>
      {canPrompt && (
        <Button
          label={t('drive.allowLocation')}
          onPress={permission.requestPermission}
          style={styles.button}
        />
      )}
      <Button
        variant={canPrompt ? 'secondary' : 'primary'}
        icon="settings-outline"
        label={t('drive.openSettings')}
        onPress={
          problem === 'servicesOff' ? locationService.openServicesSettings : openSystemSettings
        }
        style={styles.button}
      />
    </>
  );
}

const styles = StyleSheet.create({
  explanation: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.medium },
  button: { minHeight: MIN_DRIVE_TOUCH_SIZE },
});
