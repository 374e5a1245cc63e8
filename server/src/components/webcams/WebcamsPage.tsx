'use client';

import { filterBySearchQuery } from '@staulotse/core/textSearch';
import { Cctv } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSystemState, useWebcams } from '@server/lib/browser/queries';
import { useServerTime } from '@server/lib/browser/serverClock';
import type { EditorWebcam } from '@server/lib/db/webcams';
import { WebcamProviderCard } from '../overview/ServiceCards';
import { Page } from '../shell/Page';
import { ChipGroup } from '../ui/ChipGroup';
import { EmptyState, NoMatches } from '../ui/EmptyState';
import { QueryBoundary } from '../ui/QueryBoundary';
import { SearchInput } from '../ui/SearchInput';
import { findWebcamProblem, WebcamCard } from './WebcamCard';

const FILTER_NAMES = ['all', 'problems', 'hidden'] as const;

function WebcamGrid({ webcams }: { webcams: EditorWebcam[] }): ReactNode {
  const { t } = useTranslation();
  const now = useServerTime();
  const [query, setQuery] = useState('');
  const [filterName, setFilterName] = useState<(typeof FILTER_NAMES)[number]>('all');
  if (webcams.length === 0) {
    return <EmptyState icon={Cctv} title={t('webcams.empty')} hint={t('webcams.emptyHint')} />;
  }

  const matches = filterBySearchQuery(webcams, query, ({ name }) => name);
  const webcamsByFilter = {
    all: matches,
    problems: matches.filter((webcam) => findWebcamProblem(webcam, now)),
    hidden: matches.filter(({ isHidden }) => isHidden),
  };
  const filterOptions = FILTER_NAMES.map((value) => ({
    value,
    label: t(`webcams.filters.${value}`),
    count: webcamsByFilter[value].length,
  }));

  return (
    <>
      <div className="flex flex-wrap items-center gap-2">
        <SearchInput label={t('common.search')} value={query} onQueryChange={setQuery} />
        <ChipGroup
          label={t('common.filter')}
          options={filterOptions}
          value={filterName}
          onChange={setFilterName}
        />
      </div>
      {webcamsByFilter[filterName].length === 0 && <NoMatches />}
      <div className="grid grid-cols-[repeat(auto-fill,minmax(15rem,1fr))] gap-3">
        {webcamsByFilter[filterName].map((webcam) => (
          <WebcamCard key={webcam.id} webcam={webcam} now={now} />
        ))}
      </div>
    </>
  );
}

export function WebcamsPage(): ReactNode {
  const { t } = useTranslation();
  return (
    <Page title={t('webcams.title')} description={t('webcams.description')}>
      <QueryBoundary queries={{ webcams: useWebcams(), system: useSystemState() }}>
        {({ webcams, system }) => (
          <>
            <div className="grid grid-cols-2 gap-3">
              <WebcamProviderCard system={system} source="motorway" />
              <WebcamProviderCard system={system} source="regional" />
            </div>
            <WebcamGrid webcams={webcams} />
          </>
        )}
      </QueryBoundary>
    </Page>
  );
}
