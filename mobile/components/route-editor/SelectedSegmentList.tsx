import { swapItems, toggleItem } from '@staulotse/core/collections';
import { MAX_ROUTE_SEGMENT_COUNT } from '@staulotse/core/schemas/route';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet, View } from 'react-native';
import { commonStyles, MIN_TOUCH_SIZE } from '@/constants/theme';
import type { RouteEditor } from '@/lib/hooks/useRouteEditor';
import { useSegmentsById } from '@/lib/hooks/useSegments';
import { FieldError } from '../FieldError';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { SegmentTitle } from '../SegmentTitle';
import { Touchable } from '../Touchable';
import { Typography } from '../Typography';
import { SegmentPicker } from './SegmentPicker';

function SelectedSegmentRow({ editor, index }: { editor: RouteEditor; index: number }): ReactNode {
  const { t } = useTranslation();
  const { segmentIds } = editor.draft;
  const segment = useSegmentsById().get(segmentIds[index]);
  const name = segment?.name ?? t('routeEditor.unknownSegment');
  const isFirst = index === 0;

  return (
    <View style={[commonStyles.listRow, styles.row, !isFirst && commonStyles.topSeparator]}>
      <Typography
        variant="caption"
        color="secondaryText"
        maxFontSizeMultiplier={1.3}
        style={styles.ordinal}
      >
        {index + 1}
      </Typography>
      {segment ? (
        <SegmentTitle segment={segment} showsDetails reservedWidth={MIN_TOUCH_SIZE}>
          {!segment.active && <FieldError message={t('routeEditor.inactiveSegment')} />}
        </SegmentTitle>
      ) : (
        <Typography style={commonStyles.fill}>{name}</Typography>
      )}
      {segmentIds.length > 1 && (
        <IconButton
          icon={isFirst ? 'arrow-down' : 'arrow-up'}
          label={t(isFirst ? 'routeEditor.moveDown' : 'routeEditor.moveUp', { name })}
          onPress={() =>
            editor.updateDraft({
              segmentIds: swapItems(segmentIds, index, isFirst ? 1 : index - 1),
            })
          }
        />
      )}
      <IconButton
        icon="close"
        label={t('routeEditor.removeSegment', { name })}
        onPress={() =>
          editor.updateDraft({ segmentIds: toggleItem(segmentIds, segmentIds[index]) })
        }
      />
    </View>
  );
}

export function SelectedSegmentList({ editor }: { editor: RouteEditor }): ReactNode {
  const { t } = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { draft, errors } = editor;

  return (
    <>
      {errors.segments && (
        <FieldError
          message={t(`routeEditor.errors.${errors.segments}`, {
            maxCount: MAX_ROUTE_SEGMENT_COUNT,
          })}
        />
      )}
      <View style={commonStyles.card}>
        {draft.segmentIds.map((segmentId, index) => (
          <SelectedSegmentRow key={segmentId} editor={editor} index={index} />
        ))}
        <Touchable
          aria-label={t('routeEditor.addFromList')}
          onPress={() => setIsPickerOpen(true)}
          style={[commonStyles.listRow, draft.segmentIds.length > 0 && commonStyles.topSeparator]}
        >
          <Icon name="add" size={22} color="accent" />
          <Typography color="accent" style={commonStyles.fill}>
            {t('routeEditor.addFromList')}
          </Typography>
        </Touchable>
      </View>
      <Modal
        visible={isPickerOpen}
        animationType="slide"
        presentationStyle="pageSheet"
        allowSwipeDismissal
        onRequestClose={() => setIsPickerOpen(false)}
      >
        <SegmentPicker editor={editor} onClose={() => setIsPickerOpen(false)} />
      </Modal>
    </>
  );
}

const styles = StyleSheet.create({
  row: { gap: 0, paddingLeft: 0, paddingRight: 0 },
  ordinal: { minWidth: 28, textAlign: 'center', fontVariant: ['tabular-nums'] },
});
