import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailScreen } from '@/components/DetailScreen';
import { WebcamDetails } from '@/components/webcams/WebcamDetails';

export default function WebcamScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <DetailScreen title={t('webcams.detailTitle')}>
      <WebcamDetails key={id} webcamId={id} />
    </DetailScreen>
  );
}
