import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { commonStyles, spacing } from '@/constants/theme';
import { ScreenHeader } from './ScreenHeader';
import { ToastHost } from './ToastHost';

interface DetailScreenProps {
  title: string;
  children: ReactNode;
}

/** The layout of a screen that opens as a form sheet on iOS and as a modal on Android. */
export function DetailScreen({ title, children }: DetailScreenProps): ReactNode {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  return (
    // An iOS form sheet overrides the frame of a scroll view among its direct native children.
    <View collapsable={false} style={commonStyles.screen}>
      <ScreenHeader
        isModal
        title={title}
        trailingAction={{ label: t('common.done'), onPress: router.back }}
      />
      <ScrollView
        contentContainerStyle={[
          commonStyles.screenContent,
          { paddingBottom: bottom + spacing.large },
        ]}
      >
        {children}
      </ScrollView>
      <ToastHost />
    </View>
  );
}
