import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useStore } from 'zustand';
import { POLLING_INTERVALS_MS } from '@/constants/polling';
import type { LocalReport } from '../reports/localReport';
import { useRuntime } from './useRuntime';

/** Returns the user's reports, newest first, and polls their states while the screen is visible. */
export function useRecentReports(): LocalReport[] {
  const { reportQueue } = useRuntime();
  const reports = useStore(reportQueue.store, (state) => state.reports);
  useQuery({
    queryKey: ['recent-reports'],
    queryFn: reportQueue.refreshReportStates,
    enabled: useIsFocused() && reports.length > 0,
    refetchInterval: POLLING_INTERVALS_MS.recentReports,
  });
  return [...reports].reverse();
}
