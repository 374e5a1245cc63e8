import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { colors, commonStyles, spacing } from '@/constants/theme';
import { useAndroidBackButton } from '@/lib/hooks/useAndroidBackButton';
import { IconButton } from '../IconButton';

const MAX_HEIGHT_RATIO = 0.6;

interface MapSheetProps {
  /** Shares a row with the close button. */
  header: ReactNode;
  children: ReactNode;
  onClose: () => void;
}

export function MapSheet({ header, children, onClose }: MapSheetProps): ReactNode {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  useAndroidBackButton(onClose);

  return (
    <BottomSheet
      // The default merges the whole sheet into one element for a screen reader.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      enablePanDownToClose
      maxDynamicContentSize={MAX_HEIGHT_RATIO * height}
      backgroundStyle={styles.background}
      handleIndicatorStyle={styles.handle}
      onClose={onClose}
    >
      <BottomSheetScrollView testID="map-sheet">
        <View style={[commonStyles.row, styles.header]}>
          {header}
          <IconButton icon="close" label={t('common.close')} onPress={onClose} />
        </View>
        {children}
      </BottomSheetScrollView>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  background: { backgroundColor: colors.card, boxShadow: `0 -2px 16px ${colors.overlay}` },
  handle: { backgroundColor: colors.secondaryText },
  header: { paddingLeft: spacing.large, paddingRight: spacing.tiny, paddingBottom: spacing.tiny },
});
