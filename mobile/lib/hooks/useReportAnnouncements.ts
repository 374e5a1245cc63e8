import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { AccessibilityInfo } from 'react-native';
import type { LocalReport } from '../reports/localReport';
import { useRuntime } from './useRuntime';

// `queued` and `sent` alternate with each attempt. A toast announces `queued` and `failed`.
const ANNOUNCED_STATES: LocalReport['state'][] = ['received', 'reviewed', 'rejected'];

/** Has the screen reader speak a report's new state. iOS ignores `aria-live`. */
export function useReportAnnouncements(): void {
  const { reportQueue, i18n } = useRuntime();
  useFocusEffect(
    useCallback(
      () =>
        reportQueue.store.subscribe(({ reports }, { reports: previousReports }) => {
          for (const { id, state } of reports) {
            const previousState = previousReports.find((report) => report.id === id)?.state;
            if (state !== previousState && ANNOUNCED_STATES.includes(state)) {
              AccessibilityInfo.announceForAccessibility(i18n.t(`report.states.${state}`));
            }
          }
        }),
      [reportQueue, i18n],
    ),
  );
}
