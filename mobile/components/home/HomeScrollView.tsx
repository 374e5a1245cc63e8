import { BlurView } from 'expo-blur';
import type { ReactNode } from 'react';
import { RefreshControl, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, commonStyles, spacing } from '@/constants/theme';
import { useManualRefresh } from '@/lib/hooks/useManualRefresh';

export function HomeScrollView({ children }: { children: ReactNode }): ReactNode {
  const { top } = useSafeAreaInsets();
  const { isRefreshing, refreshQueries } = useManualRefresh();
  return (
    <View style={commonStyles.screen}>
      <ScrollView
        contentContainerStyle={[commonStyles.screenContent, { paddingTop: top + spacing.medium }]}
        refreshControl={
          <RefreshControl
            refreshing={isRefreshing}
            onRefresh={refreshQueries}
            progressViewOffset={top}
            tintColor={colors.accent}
            colors={[colors.accent]}
            progressBackgroundColor={colors.surfaceRaised}
          />
        }
      >
        {children}
      </ScrollView>
      <BlurView tint="dark" intensity={90} style={[styles.statusBarBlur, { height: top }]}>
        <View style={styles.statusBarTint} />
      </BlurView>
    </View>
  );
}

const styles = StyleSheet.create({
  statusBarBlur: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
  statusBarTint: { flex: 1, backgroundColor: colors.backgroundTranslucent },
});
