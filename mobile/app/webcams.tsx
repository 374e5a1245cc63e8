import { router } from 'expo-router';
import { useDeferredValue, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FeedBoundary } from '@/components/FeedBoundary';
import { KeyboardAvoidingScreen } from '@/components/KeyboardAvoidingScreen';
import { OfflineBanner } from '@/components/OfflineBanner';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SearchField } from '@/components/SearchField';
import { WebcamGrid } from '@/components/webcams/WebcamGrid';
import { commonStyles } from '@/constants/theme';
import { useFeedPolling } from '@/lib/hooks/useFeed';

export default function WebcamsScreen(): ReactNode {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  useFeedPolling();

  return (
    <KeyboardAvoidingScreen>
      <ScreenHeader
        title={t('webcams.title')}
        leadingAction={{ label: t('webcams.back'), onPress: router.back }}
      />
      <View style={commonStyles.screenContent}>
        <SearchField label={t('webcams.search')} query={query} onChange={setQuery} />
        <OfflineBanner />
      </View>
      <FeedBoundary feedName="webcams">
        <WebcamGrid query={deferredQuery} />
      </FeedBoundary>
    </KeyboardAvoidingScreen>
  );
}
