import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, commonStyles, MIN_DRIVE_TOUCH_SIZE, radii, spacing } from '@/constants/theme';
import { useSettings } from '@/lib/hooks/useSettings';
import { Icon, type IconName } from '../Icon';
import { Touchable, type TouchableProps } from '../Touchable';
import { DriveText } from './DriveText';

interface ToolbarButtonProps extends TouchableProps {
  icon: IconName;
  label: string;
  isHighlighted?: boolean;
}

function ToolbarButton({
  icon,
  label,
  isHighlighted,
  ...touchableProps
}: ToolbarButtonProps): ReactNode {
  const color = isHighlighted ? 'inverseText' : 'primaryText';
  return (
    <Touchable
      aria-label={label}
      {...touchableProps}
      style={[commonStyles.row, styles.button, isHighlighted && styles.highlightedButton]}
    >
      <Icon name={icon} size={24} color={color} />
      <DriveText variant="headline" color={color} style={commonStyles.shrink}>
        {label}
      </DriveText>
    </Touchable>
  );
}

export function SoundToggle(): ReactNode {
  const { t } = useTranslation();
  const { settings, updateSettings } = useSettings();
  const { driveSound } = settings;
  return (
    <ToolbarButton
      role="switch"
      aria-label={t('drive.sound')}
      aria-checked={driveSound}
      icon={driveSound ? 'volume-high-outline' : 'volume-mute-outline'}
      label={t(driveSound ? 'drive.soundOn' : 'drive.soundOff')}
      isHighlighted={driveSound}
      onPress={() => updateSettings({ driveSound: !driveSound })}
    />
  );
}

interface DriveToolbarProps {
  onExit: () => void;
  children?: ReactNode;
}

export function DriveToolbar({ onExit, children }: DriveToolbarProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={[commonStyles.row, styles.toolbar]}>
      <ToolbarButton icon="close" label={t('drive.exit')} onPress={onExit} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { justifyContent: 'space-between' },
  button: {
    flexShrink: 1,
    minHeight: MIN_DRIVE_TOUCH_SIZE,
    paddingLeft: spacing.large,
    paddingRight: spacing.extraLarge,
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceRaised,
  },
  highlightedButton: { backgroundColor: colors.accent },
});
