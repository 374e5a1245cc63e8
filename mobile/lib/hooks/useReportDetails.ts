import type { ReportCategory } from '@staulotse/core/schemas/report';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import type { LocalReport } from '../reports/localReport';
import type { VoiceDraft } from '../reports/voiceDraft';
import { showToast } from '../toast';
import { useCountdownMs } from './useCountdown';
import { useRuntime } from './useRuntime';
import { useVoiceDraft } from './useVoiceDraft';

interface ReportDetailsForm {
  isOpen: boolean;
  remainingMs: number;
  category: ReportCategory | undefined;
  voiceDraft: VoiceDraft;
  canSubmit: boolean;
  isSubmitting: boolean;
  toggleCategory(category: ReportCategory): void;
  submitDetails(): Promise<void>;
}

export function useReportDetails(report: LocalReport): ReportDetailsForm {
  const { t } = useTranslation();
  const { reportQueue } = useRuntime();
  const [category, setCategory] = useState(report.detailsDraft.category);
  const [isSubmitting, setIsSubmitting] = useState(false);
  const voiceDraft = useVoiceDraft(report.detailsDraft.recording);
  const { activity, recording } = useStore(voiceDraft.store);
  const remainingMs = useCountdownMs(report.detailsWindow);

  const isOpen = isSubmitting || (report.state === 'received' && remainingMs > 0);
  const hasInput = category !== undefined || recording !== undefined || activity === 'recording';

  useEffect(() => {
    void reportQueue.saveDetailsDraft(report.id, { category, recording });
  }, [reportQueue, report.id, category, recording]);

  useEffect(() => {
    if (isOpen) return;
    if (hasInput) showToast(t('report.details.outcomes.closed'), 'error');
    void reportQueue.closeDetailsWindow(report.id);
  }, [isOpen, hasInput, reportQueue, report.id, t]);

  async function submitDetails(): Promise<void> {
    setIsSubmitting(true);
    await voiceDraft.stopAudio();
    const details = { category, recording: voiceDraft.store.getState().recording };
    const outcome = await reportQueue.addDetails(report, details);
    showToast(t(`report.details.outcomes.${outcome}`), outcome === 'added' ? 'success' : 'error');
    setIsSubmitting(false);
  }

  return {
    isOpen,
    remainingMs,
    category,
    voiceDraft,
    canSubmit: hasInput,
    isSubmitting,
    toggleCategory: (pressedCategory) =>
      setCategory(pressedCategory === category ? undefined : pressedCategory),
    submitDetails,
  };
}
