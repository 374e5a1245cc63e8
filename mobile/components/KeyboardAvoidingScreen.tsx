import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Platform, type ScrollViewProps } from 'react-native';
import { commonStyles } from '@/constants/theme';

/** For the scroll view or list inside a `KeyboardAvoidingScreen`. */
export const KEYBOARD_SCROLL_PROPS = {
  automaticallyAdjustKeyboardInsets: true,
  keyboardShouldPersistTaps: 'handled',
  keyboardDismissMode: 'interactive',
} satisfies ScrollViewProps;

/** Edge-to-edge Android does not resize for the keyboard. On iOS the scroll view adjusts itself. */
export function KeyboardAvoidingScreen({ children }: { children: ReactNode }): ReactNode {
  return (
    <KeyboardAvoidingView
      behavior="padding"
      enabled={Platform.OS === 'android'}
      style={commonStyles.screen}
    >
      {children}
    </KeyboardAvoidingView>
  );
}
