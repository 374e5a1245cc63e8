import { findItemsByIds, toggleItem } from '@staulotse/core/collections';
import type { Segment } from '@staulotse/core/schemas/segment';
import { searchSegments, suggestNextSegments } from '@staulotse/core/segmentSearch';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { commonStyles, spacing } from '@/constants/theme';
import type { RouteEditor } from '@/lib/hooks/useRouteEditor';
import { useActiveSegments, useSegmentsById } from '@/lib/hooks/useSegments';
import { formatSegmentLabel } from '@/lib/i18n/segmentLabels';
import { EmptyState } from '../EmptyState';
import { FeedBoundary } from '../FeedBoundary';
import { Icon } from '../Icon';
import { KEYBOARD_SCROLL_PROPS, KeyboardAvoidingScreen } from '../KeyboardAvoidingScreen';
import { ScreenHeader } from '../ScreenHeader';
import { SearchField } from '../SearchField';
import { SectionHeading } from '../SectionHeading';
import { SegmentTitle } from '../SegmentTitle';
import { Touchable } from '../Touchable';

function SegmentOption({
  segment,
  isSelected,
  onPress,
}: {
  segment: Segment;
  isSelected: boolean;
  onPress: () => void;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <Touchable
      role="checkbox"
      aria-label={formatSegmentLabel(segment, t)}
      aria-checked={isSelected}
      onPress={onPress}
      style={[commonStyles.listRow, commonStyles.topSeparator]}
    >
      <SegmentTitle segment={segment} showsDetails />
      <Icon
        name={isSelected ? 'checkmark-circle' : 'add-circle-outline'}
        size={26}
        color={isSelected ? 'accent' : 'secondaryText'}
      />
    </Touchable>
  );
}

/** Stays open while segments are added, and lists the continuations of the last one first. */
export function SegmentPicker({
  editor: { draft, updateDraft },
  onClose,
}: {
  editor: RouteEditor;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const listRef = useRef<SectionList<Segment, { title: string }>>(null);
  const [query, setQuery] = useState('');
  const segments = useActiveSegments();
  const selectedSegments = findItemsByIds(draft.segmentIds, useSegmentsById());
  const lastSegment = selectedSegments.at(-1);
  const suggestions = suggestNextSegments(segments, selectedSegments, draft.start);
  const otherSegments = segments.filter((segment) => !suggestions.includes(segment));
  const sections = [
    {
      key: 'suggestions',
      title: lastSegment
        ? t('routeEditor.suggestedAfterSegment', { name: lastSegment.name })
        : t('routeEditor.suggestedNearStart'),
      data: searchSegments(suggestions, query),
    },
    {
      key: 'others',
      title: t('routeEditor.allSegments'),
      data: searchSegments(otherSegments, query),
    },
  ];

  function toggleSegment({ id }: Segment): void {
    updateDraft({ segmentIds: toggleItem(draft.segmentIds, id) });
    if (draft.segmentIds.includes(id)) return;
    setQuery('');
    listRef.current?.getScrollResponder()?.scrollTo({ y: 0, animated: false });
  }

  return (
    <KeyboardAvoidingScreen>
      <ScreenHeader
        isModal
        title={t('routeEditor.selectedCount', { count: draft.segmentIds.length })}
        trailingAction={{ label: t('common.done'), onPress: onClose }}
      />
      <View style={styles.search}>
        <SearchField label={t('routeEditor.search')} query={query} onChange={setQuery} />
      </View>
      <FeedBoundary feedName="segments">
        <SectionList
          ref={listRef}
          {...KEYBOARD_SCROLL_PROPS}
          sections={sections.filter((section) => section.data.length > 0)}
          stickySectionHeadersEnabled={false}
          initialNumToRender={16}
          contentContainerStyle={{ paddingBottom: bottom }}
          renderSectionHeader={({ section }) => (
            <View style={styles.sectionHeader}>
              <SectionHeading title={section.title} />
            </View>
          )}
          renderItem={({ item }) => (
            <SegmentOption
              segment={item}
              isSelected={draft.segmentIds.includes(item.id)}
              onPress={() => toggleSegment(item)}
            />
          )}
          ListEmptyComponent={
            <EmptyState
              icon="search-outline"
              title={t('routeEditor.noResultsTitle')}
              hint={t('routeEditor.noResultsHint')}
            />
          }
        />
      </FeedBoundary>
    </KeyboardAvoidingScreen>
  );
}

const styles = StyleSheet.create({
  search: {
    paddingHorizontal: spacing.large,
    paddingTop: spacing.medium,
    paddingBottom: spacing.tiny,
  },
  sectionHeader: { paddingHorizontal: spacing.large, paddingVertical: spacing.small },
});
