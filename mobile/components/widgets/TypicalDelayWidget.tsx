import {
  findDepartureAdvice,
  listDepartureOptions,
  type DepartureAdvice,
} from '@staulotse/core/departureAdvice';
import type { TypicalDelay, TypicalDelayInput } from '@staulotse/core/schemas/typicalDelay';
import { HISTORY_WEEK_COUNT } from '@staulotse/core/typicalDelay';
import { getViennaDateTime } from '@staulotse/core/viennaTime';
import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { commonStyles } from '@/constants/theme';
import { createTypicalDelayQuery } from '@/lib/api/typicalDelay';
import { useQueryFreshness } from '@/lib/hooks/useFeed';
import { useNow } from '@/lib/hooks/useNow';
import { useRuntime } from '@/lib/hooks/useRuntime';
import { Icon } from '../Icon';
import { SkeletonRows } from '../Skeleton';
import { Typography } from '../Typography';
import { TypicalDelayChart } from './TypicalDelayChart';
import { Widget } from './Widget';

function AdviceRow({ advice }: { advice: DepartureAdvice }): ReactNode {
  const { t } = useTranslation();
  const messageName = advice.shiftMs < 0 ? 'leaveEarlier' : 'leaveLater';
  return (
    <View style={commonStyles.row}>
      <Icon name="bulb-outline" color="accent" />
      <Typography variant="label" color="accent" style={commonStyles.fill}>
        {t(`week.typicalDelay.${messageName}`, {
          time: advice.option.time,
          minutes: advice.savingMin,
        })}
      </Typography>
    </View>
  );
}

function TypicalDelayContent({
  typicalDelay,
  departsAt,
}: {
  typicalDelay: TypicalDelay;
  departsAt: string;
}): ReactNode {
  const { t } = useTranslation();
  const options = useMemo(
    () => listDepartureOptions(typicalDelay, departsAt),
    [typicalDelay, departsAt],
  );
  const advice = findDepartureAdvice(options, departsAt, useNow());
  const { weekday, time } = getViennaDateTime(departsAt);
  const { missingSegmentCount } = typicalDelay;

  return (
    <View style={[commonStyles.cardContent, commonStyles.topSeparator]}>
      {advice && <AdviceRow advice={advice} />}
      <TypicalDelayChart options={options} advisedOption={advice?.option} />
      <Typography variant="caption" color="secondaryText">
        {t('week.typicalDelay.caption', {
          weekday: t('common.weekdays', { returnObjects: true })[weekday - 1],
          time,
          weekCount: HISTORY_WEEK_COUNT,
        })}
        {missingSegmentCount > 0 &&
          ` ${t('home.missingStatuses', { count: missingSegmentCount })}.`}
      </Typography>
    </View>
  );
}

export function TypicalDelayWidget({ segmentIds, departsAt }: TypicalDelayInput): ReactNode {
  const { t } = useTranslation();
  const { httpClient } = useRuntime();
  const query = useQuery({
    ...createTypicalDelayQuery(httpClient, { segmentIds, departsAt }),
    enabled: useIsFocused(),
  });
  const freshness = useQueryFreshness(query);
  if (freshness !== 'loading' && !query.data?.steps.length) return null;

  return (
    <Widget icon="bar-chart-outline" title={t('week.typicalDelay.title')} freshness={freshness}>
      {query.data ? (
        <TypicalDelayContent typicalDelay={query.data} departsAt={departsAt} />
      ) : (
        <SkeletonRows rowCount={4} />
      )}
    </Widget>
  );
}
