import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from 'react-native';
import { colors, commonStyles, spacing, type ColorName } from '@/constants/theme';
import { Icon, type IconName } from '../Icon';
import { Toggle } from '../Toggle';
import { Touchable } from '../Touchable';
import { Typography } from '../Typography';

const ICON_TILE_SIZE = 32;
const ICON_COLUMN_WIDTH = ICON_TILE_SIZE + spacing.medium;
const AVERAGE_CHARACTER_WIDTH = 9;

/** A control that leaves the label less than this width moves below it, so no word is split. */
function estimateMinimumLabelWidth(title: string, fontScale: number): number {
  const longestWordLength = Math.max(...title.split(' ').map((word) => word.length));
  return ICON_COLUMN_WIDTH + longestWordLength * AVERAGE_CHARACTER_WIDTH * fontScale;
}

interface RowContent {
  icon: IconName;
  iconColor?: ColorName;
  title: string;
  hint?: string;
}

interface SettingsRowProps extends RowContent {
  /** The row's control. */
  children?: ReactNode;
  /** An indicator that stays at the end of the row at every font scale. */
  accessory?: ReactNode;
}

export function SettingsRow(props: SettingsRowProps): ReactNode {
  const { icon, iconColor = 'accent', title, hint, children, accessory } = props;
  const { fontScale } = useWindowDimensions();
  return (
    <View style={[commonStyles.listRow, commonStyles.topSeparator, styles.row]}>
      <View style={[styles.label, { flexBasis: estimateMinimumLabelWidth(title, fontScale) }]}>
        <View style={styles.iconTile}>
          <Icon name={icon} color={iconColor} />
        </View>
        <View style={commonStyles.fill}>
          <Typography>{title}</Typography>
          {hint && (
            <Typography variant="caption" color="secondaryText">
              {hint}
            </Typography>
          )}
        </View>
        {accessory}
      </View>
      {children}
    </View>
  );
}

interface ToggleRowProps extends RowContent {
  value: boolean;
  onChange: (value: boolean) => void;
}

export function ToggleRow({ value, onChange, ...content }: ToggleRowProps): ReactNode {
  return (
    <SettingsRow {...content}>
      {/* On iOS a switch aligns itself to the top of a row, so its wrapper is centred. */}
      <View>
        <Toggle label={content.title} value={value} onChange={onChange} />
      </View>
    </SettingsRow>
  );
}

interface ActionRowProps extends RowContent {
  isBusy?: boolean;
  onPress: () => void;
}

export function ActionRow({ isBusy, onPress, ...content }: ActionRowProps): ReactNode {
  const accessory = isBusy ? (
    <ActivityIndicator color={colors.primaryText} />
  ) : (
    <Icon name="chevron-forward" color="secondaryText" />
  );
  return (
    <Touchable
      aria-label={content.title}
      accessibilityHint={content.hint}
      aria-busy={isBusy}
      disabled={isBusy}
      onPress={onPress}
    >
      <SettingsRow {...content} accessory={accessory} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'flex-end',
    gap: spacing.small,
    minHeight: 56,
    paddingVertical: spacing.small,
  },
  label: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.medium,
    minHeight: 40,
  },
  iconTile: {
    width: ICON_TILE_SIZE,
    height: ICON_TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: spacing.small,
    borderCurve: 'continuous',
    backgroundColor: colors.surfaceRaised,
  },
});
