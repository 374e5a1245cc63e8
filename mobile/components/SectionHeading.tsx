import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '@/constants/theme';
import { Typography } from './Typography';

export function SectionHeading({ title }: { title: string }): ReactNode {
  return (
    <Typography role="heading" variant="overline" color="secondaryText" style={styles.heading}>
      {title}
    </Typography>
  );
}

const styles = StyleSheet.create({ heading: { marginTop: spacing.small } });
