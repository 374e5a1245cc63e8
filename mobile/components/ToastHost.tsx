import { usePathname } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { colors, MIN_DRIVE_TOUCH_SIZE, radii, spacing, type ColorName } from '@/constants/theme';
import type { ToastType } from '@/lib/toast';
import { Banner } from './Banner';
import type { IconName } from './Icon';

const TAB_BAR_CLEARANCE = 72;
const DRIVE_TOOLBAR_CLEARANCE = spacing.large + MIN_DRIVE_TOUCH_SIZE + spacing.tiny;
// At the bottom of these screens, a toast would cover the hazard or the main button.
const TOP_TOAST_PATHS = ['/drive', '/onboarding'];

function createToastRenderer(icon: IconName, iconColor: ColorName): ToastConfig[string] {
  return ({ text1 }) =>
    text1 ? (
      <View style={styles.toast}>
        <Banner icon={icon} iconColor={iconColor} text={text1} />
      </View>
    ) : null;
}

const TOAST_CONFIG: Record<ToastType, ToastConfig[string]> = {
  info: createToastRenderer('information-circle-outline', 'accent'),
  success: createToastRenderer('checkmark-circle-outline', 'delayNone'),
  error: createToastRenderer('alert-circle-outline', 'danger'),
};

/** A native modal covers the root's host, so a modal screen that shows toasts mounts its own. */
export function ToastHost(): ReactNode {
  const { top, bottom } = useSafeAreaInsets();
  const position = TOP_TOAST_PATHS.includes(usePathname()) ? 'top' : 'bottom';
  return (
    <Toast
      config={TOAST_CONFIG}
      position={position}
      topOffset={top + DRIVE_TOOLBAR_CLEARANCE}
      bottomOffset={bottom + TAB_BAR_CLEARANCE}
    />
  );
}

const styles = StyleSheet.create({
  toast: {
    marginHorizontal: spacing.large,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.controlTrack,
    boxShadow: `0 4px 16px ${colors.overlay}`,
  },
});
