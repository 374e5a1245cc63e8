import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, commonStyles, spacing } from '@/constants/theme';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

const MAX_FONT_SCALE = 1.2;

interface HeaderAction {
  label: string;
  onPress: () => void;
}

interface ScreenHeaderProps {
  title: string;
  /** iOS presents a modal below the status bar, so it needs no top inset there. */
  isModal?: boolean;
  leadingAction?: HeaderAction;
  trailingAction?: HeaderAction;
}

function HeaderButton({
  label,
  onPress,
  isPrimary,
}: HeaderAction & { isPrimary?: boolean }): ReactNode {
  return (
    <Touchable aria-label={label} onPress={onPress}>
      <Typography
        variant={isPrimary ? 'headline' : 'body'}
        color="accent"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {label}
      </Typography>
    </Touchable>
  );
}

export function ScreenHeader({
  title,
  isModal,
  leadingAction,
  trailingAction,
}: ScreenHeaderProps): ReactNode {
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.header, { paddingTop: isModal && Platform.OS === 'ios' ? 0 : top }]}>
      <View style={[commonStyles.row, styles.bar]}>
        <View style={styles.leading}>{leadingAction && <HeaderButton {...leadingAction} />}</View>
        <Typography
          role="heading"
          variant="headline"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={commonStyles.shrink}
        >
          {title}
        </Typography>
        <View style={styles.trailing}>
          {trailingAction && <HeaderButton {...trailingAction} isPrimary />}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { backgroundColor: colors.tabBarBackground },
  bar: { minHeight: 52, paddingHorizontal: spacing.large },
  leading: { flexGrow: 1, minWidth: 84, alignItems: 'flex-start' },
  trailing: { flexGrow: 1, minWidth: 84, alignItems: 'flex-end' },
});
