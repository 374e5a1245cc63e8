import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { commonStyles, spacing } from '@/constants/theme';
import { SectionHeading } from '../SectionHeading';
import { Typography } from '../Typography';

interface SettingsSectionProps {
  title?: string;
  footer?: string;
  children: ReactNode;
}

export function SettingsSection({ title, footer, children }: SettingsSectionProps): ReactNode {
  return (
    <View style={styles.section}>
      {title && <SectionHeading title={title} />}
      <View style={commonStyles.card}>
        <View style={styles.rows}>{children}</View>
      </View>
      {footer && (
        <Typography variant="caption" color="secondaryText">
          {footer}
        </Typography>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.small },
  // Each row has a top separator, and the card clips that of the first.
  rows: { marginTop: -StyleSheet.hairlineWidth },
});
