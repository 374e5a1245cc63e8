import type { ErrorBoundaryProps } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { commonStyles } from '@/constants/theme';
import { EmptyState } from './EmptyState';

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useTranslation();
  useEffect(() => hideSplashScreen(), []);
  return (
    <View style={[commonStyles.screen, styles.screen]}>
      <EmptyState
        icon="alert-circle-outline"
        title={t('common.crashTitle')}
        hint={t('common.crashHint')}
        action={{ label: t('common.retry'), onPress: retry }}
      />
    </View>
  );
}

const styles = StyleSheet.create({ screen: { justifyContent: 'center' } });
