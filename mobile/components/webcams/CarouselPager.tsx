import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, commonStyles, radii, spacing } from '@/constants/theme';
import { IconButton } from '../IconButton';

interface CarouselPagerProps {
  pageIndex: number;
  pageCount: number;
  onChange: (pageIndex: number) => void;
}

/** The carousel hides its other pages from a screen reader, whose users need these buttons. */
export function CarouselPager({ pageIndex, pageCount, onChange }: CarouselPagerProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={[commonStyles.row, styles.pager]}>
      <IconButton
        icon="chevron-back"
        label={t('webcams.previousPage')}
        disabled={pageIndex === 0}
        onPress={() => onChange(pageIndex - 1)}
      />
      <View style={[commonStyles.wrappingRow, styles.dots]}>
        {Array.from({ length: pageCount }, (_, index) => (
          <View key={index} style={[styles.dot, index === pageIndex && styles.currentDot]} />
        ))}
      </View>
      <IconButton
        icon="chevron-forward"
        label={t('webcams.nextPage')}
        disabled={pageIndex === pageCount - 1}
        onPress={() => onChange(pageIndex + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pager: { paddingHorizontal: spacing.tiny },
  dots: { flex: 1, justifyContent: 'center' },
  dot: { width: 6, height: 6, borderRadius: radii.pill, backgroundColor: colors.controlTrack },
  currentDot: { width: 16, backgroundColor: colors.accent },
});
