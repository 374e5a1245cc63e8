import { hasReachedHazard, type HazardApproach } from '@staulotse/core/driveTracker';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPEED_CHECK_ICON } from '@/constants/icons';
import { colors, commonStyles, spacing, type ColorName } from '@/constants/theme';
import type { DriveReading } from '@/lib/drive/driveSession';
import { formatDistance } from '@/lib/drive/driveTexts';
import { Icon, type IconName } from '../Icon';
import { DriveText } from './DriveText';

const STATUS_ICONS = {
  waitingForGps: { icon: 'locate-outline', iconColor: 'accent' },
  noHazardData: { icon: 'cloud-offline-outline', iconColor: 'delayUnknown' },
  noHazard: { icon: 'checkmark-circle-outline', iconColor: 'delayNone' },
} as const;

interface PanelCardProps {
  icon: IconName;
  iconColor: ColorName;
  isHighlighted?: boolean;
  children: ReactNode;
}

function PanelCard({ icon, iconColor, isHighlighted, children }: PanelCardProps): ReactNode {
  return (
    <View
      accessible
      style={[commonStyles.card, styles.card, isHighlighted && styles.highlightedCard]}
    >
      <Icon name={icon} size={48} color={iconColor} />
      <View style={styles.texts}>{children}</View>
    </View>
  );
}

function StatusCard({ status }: { status: keyof typeof STATUS_ICONS }): ReactNode {
  const { t } = useTranslation();
  return (
    <PanelCard {...STATUS_ICONS[status]}>
      <DriveText variant="title">{t(`drive.${status}.title`)}</DriveText>
      <DriveText color="secondaryText">{t(`drive.${status}.hint`)}</DriveText>
    </PanelCard>
  );
}

function ApproachCard({ approach }: { approach: HazardApproach }): ReactNode {
  const { t } = useTranslation();
  const { isSpeedCheck, description } = approach.hazard;
  const isHighlighted = approach.phase !== 'distant';
  const color = isHighlighted ? 'inverseText' : 'primaryText';
  return (
    <PanelCard
      icon={isSpeedCheck ? SPEED_CHECK_ICON : 'warning-outline'}
      iconColor={isHighlighted ? 'inverseText' : 'delayModerate'}
      isHighlighted={isHighlighted}
    >
      <DriveText
        variant="hero"
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        style={styles.distance}
      >
        {hasReachedHazard(approach)
          ? t('drive.insideHazard')
          : formatDistance(approach.distanceM, t)}
      </DriveText>
      <DriveText variant="title" color={color} numberOfLines={2}>
        {isSpeedCheck ? t('drive.speedCheck', { roadName: description }) : description}
      </DriveText>
    </PanelCard>
  );
}

interface HazardPanelProps {
  reading: DriveReading;
  hasHazardData: boolean;
}

export function HazardPanel({ reading, hasHazardData }: HazardPanelProps): ReactNode {
  if (!reading.fix) return <StatusCard status="waitingForGps" />;
  if (reading.displayedApproach) return <ApproachCard approach={reading.displayedApproach} />;
  return <StatusCard status={hasHazardData ? 'noHazard' : 'noHazardData'} />;
}

const styles = StyleSheet.create({
  // Every state has the same height, so the speed does not move.
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.large,
    minHeight: 136,
    paddingHorizontal: spacing.large,
    paddingVertical: spacing.medium,
  },
  highlightedCard: { backgroundColor: colors.delayModerate },
  texts: { flex: 1, gap: 2 },
  distance: { fontVariant: ['tabular-nums'] },
});
