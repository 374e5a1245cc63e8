import {
  DarkTheme,
  Stack,
  ThemeProvider,
  type NativeStackNavigationOptions,
  type Theme,
} from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PushListener } from '@/components/PushListener';
import { DeletionToast } from '@/components/settings/DeletionToast';
import { ToastHost } from '@/components/ToastHost';
import { colors, commonStyles } from '@/constants/theme';

export { CrashScreen as ErrorBoundary } from '@/components/CrashScreen';

/** Keeps the tabs below a screen that a link opens. */
export const unstable_settings = { anchor: '(tabs)' };

const NAVIGATION_THEME: Theme = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    primary: colors.accent,
    background: colors.background,
    card: colors.tabBarBackground,
    text: colors.primaryText,
    border: colors.separator,
  },
};

const DETAIL_OPTIONS: NativeStackNavigationOptions = {
  presentation: Platform.OS === 'ios' ? 'formSheet' : 'modal',
  sheetGrabberVisible: true,
};

export default function RootLayout(): ReactNode {
  useEffect(() => hideSplashScreen(), []);

  return (
    <GestureHandlerRootView style={commonStyles.screen}>
      <ThemeProvider value={NAVIGATION_THEME}>
        <Stack screenOptions={{ headerShown: false }}>
          <Stack.Screen name="(tabs)" />
          <Stack.Screen name="onboarding" options={{ animation: 'none', gestureEnabled: false }} />
          <Stack.Screen name="route-editor" options={{ presentation: 'modal' }} />
          <Stack.Screen name="webcam/[id]" options={DETAIL_OPTIONS} />
          <Stack.Screen name="notice/[id]" options={DETAIL_OPTIONS} />
          <Stack.Screen name="about" options={DETAIL_OPTIONS} />
        </Stack>
      </ThemeProvider>
      <StatusBar style="light" />
      <ToastHost />
      <DeletionToast />
      <PushListener />
    </GestureHandlerRootView>
  );
}
