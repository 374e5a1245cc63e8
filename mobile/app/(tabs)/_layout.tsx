import { selectionAsync } from 'expo-haptics';
import { Redirect } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '@/components/Icon';
import { colors } from '@/constants/theme';
import { useUserData } from '@/lib/hooks/useRuntime';

const TAB_BAR_HEIGHT = 56;

const TABS = [
  { routeName: 'index', labelKey: 'home', icon: 'home' },
  { routeName: 'map', labelKey: 'map', icon: 'map' },
  { routeName: 'report', labelKey: 'report', icon: 'megaphone' },
  { routeName: 'drive', labelKey: 'drive', icon: 'speedometer' },
  { routeName: 'settings', labelKey: 'settings', icon: 'settings' },
] as const;

export default function TabsLayout(): ReactNode {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const hasCompletedOnboarding = useUserData((userData) => userData.hasCompletedOnboarding);
  if (!hasCompletedOnboarding) return <Redirect href="/onboarding" />;

  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: colors.secondaryText,
        tabBarAllowFontScaling: false,
        // The default moves the labels beside the icons in a split screen, where they are truncated.
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: { fontSize: 11, lineHeight: 15 },
      }}
    >
      {TABS.map(({ routeName, labelKey, icon }) => (
        <Tabs.Screen
          key={routeName}
          name={routeName}
          listeners={{ tabPress: () => void selectionAsync() }}
          options={{
            title: t(`common.tabs.${labelKey}`),
            tabBarAccessibilityLabel: t(`common.tabs.${labelKey}`),
            tabBarStyle:
              routeName === 'drive' ? { display: 'none' } : { height: TAB_BAR_HEIGHT + bottom },
            tabBarIcon: ({ focused }) => (
              <Icon
                name={focused ? icon : `${icon}-outline`}
                size={23}
                color={focused ? 'accent' : 'secondaryText'}
              />
            ),
          }}
        />
      ))}
    </Tabs>
  );
}
