import { filterBySearchQuery } from '@staulotse/core/textSearch';
import type { Webcam } from '@staulotse/core/schemas/webcam';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { POLLING_INTERVALS_MS } from '@/constants/polling';
import { spacing } from '@/constants/theme';
import { WEBCAM_SOURCES } from '@/constants/webcamSources';
import { useActiveWebcams } from '@/lib/hooks/useActiveWebcams';
import { EmptyState } from '../EmptyState';
import { KEYBOARD_SCROLL_PROPS } from '../KeyboardAvoidingScreen';
import { Typography } from '../Typography';
import { splitIntoRows, WebcamRow } from './WebcamRow';

// Every mounted card polls, so the list mounts few rows.
const MOUNTED_SCREEN_COUNT = 3;

function getSearchText({ name, source }: Webcam): string {
  return source ? `${name} ${WEBCAM_SOURCES[source].shortName}` : name;
}

export function WebcamGrid({ query }: { query: string }): ReactNode {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const webcams = useActiveWebcams();
  const matches = useMemo(
    () => filterBySearchQuery(webcams, query, getSearchText),
    [webcams, query],
  );
  const credits = new Set(
    matches.flatMap(({ source }) => (source ? WEBCAM_SOURCES[source].credit : [])),
  );

  if (webcams.length === 0) {
    return (
      <EmptyState
        icon="videocam-off-outline"
        title={t('webcams.noWebcamsTitle')}
        hint={t('webcams.noWebcamsHint')}
      />
    );
  }
  if (matches.length === 0) {
    return (
      <EmptyState
        icon="search-outline"
        title={t('webcams.noResultsTitle')}
        hint={t('webcams.noResultsHint')}
      />
    );
  }

  function renderCaption(text: string): ReactElement {
    return (
      <Typography variant="caption" color="secondaryText" style={styles.caption}>
        {text}
      </Typography>
    );
  }

  return (
    <FlatList
      // The results of a new query start at the top.
      key={query}
      {...KEYBOARD_SCROLL_PROPS}
      data={splitIntoRows(matches.map(({ id }) => id))}
      keyExtractor={([firstId]) => firstId}
      initialNumToRender={4}
      windowSize={MOUNTED_SCREEN_COUNT}
      contentContainerStyle={{ paddingBottom: bottom }}
      ListHeaderComponent={renderCaption(t('webcams.count', { count: matches.length }))}
      ListFooterComponent={renderCaption([...credits].join('\n'))}
      renderItem={({ item }) => (
        <WebcamRow webcamIds={item} pollingIntervalMs={POLLING_INTERVALS_MS.webcamGridFrame} />
      )}
    />
  );
}

const styles = StyleSheet.create({
  caption: { paddingHorizontal: spacing.large, paddingBottom: spacing.medium },
});
