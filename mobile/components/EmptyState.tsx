import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, commonStyles, radii, spacing } from '@/constants/theme';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Typography } from './Typography';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  hint?: string;
  action?: { label: string; onPress: () => void };
}

export function EmptyState({ icon, title, hint, action }: EmptyStateProps): ReactNode {
  return (
    <View style={styles.container}>
      <View style={styles.iconCircle}>
        <Icon name={icon} size={26} color="accent" />
      </View>
      <Typography variant="headline" style={commonStyles.centeredText}>
        {title}
      </Typography>
      {hint !== undefined && (
        <Typography variant="caption" color="secondaryText" style={commonStyles.centeredText}>
          {hint}
        </Typography>
      )}
      {action && <Button variant="secondary" {...action} style={styles.action} />}
    </View>
  );
}

export function LoadErrorState({ onRetry }: { onRetry: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="cloud-offline-outline"
      title={t('common.loadFailedTitle')}
      hint={t('common.loadFailedHint')}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: spacing.small, padding: spacing.extraLarge },
  iconCircle: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceRaised,
  },
  action: { marginTop: spacing.small },
});
