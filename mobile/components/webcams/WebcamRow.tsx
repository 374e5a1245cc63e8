import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { commonStyles, spacing } from '@/constants/theme';
import { calculateCardHeight, WebcamCard } from './WebcamCard';

export const COLUMN_COUNT = 2;

export function splitIntoRows(webcamIds: readonly string[]): string[][] {
  return Array.from({ length: Math.ceil(webcamIds.length / COLUMN_COUNT) }, (_, rowIndex) =>
    webcamIds.slice(rowIndex * COLUMN_COUNT, (rowIndex + 1) * COLUMN_COUNT),
  );
}

export function calculateRowHeight(width: number, columnCount: number, fontScale: number): number {
  const spacingWidth = 2 * spacing.large + (columnCount - 1) * spacing.medium;
  return calculateCardHeight((width - spacingWidth) / columnCount, fontScale);
}

interface WebcamRowProps {
  webcamIds: readonly string[];
  columnCount?: number;
  /** Null while the row is out of view. */
  pollingIntervalMs: number | null;
}

export function WebcamRow(props: WebcamRowProps): ReactNode {
  const { webcamIds, columnCount = COLUMN_COUNT, pollingIntervalMs } = props;
  return (
    <View style={styles.row}>
      {webcamIds.map((webcamId) => (
        <View key={webcamId} style={commonStyles.fill}>
          <WebcamCard webcamId={webcamId} pollingIntervalMs={pollingIntervalMs} />
        </View>
      ))}
      {webcamIds.length < columnCount && <View style={commonStyles.fill} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: spacing.medium,
    paddingHorizontal: spacing.large,
    paddingBottom: spacing.medium,
  },
});
