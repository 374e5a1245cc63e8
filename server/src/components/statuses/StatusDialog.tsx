import type { StatusInput } from '@staulotse/core/schemas/admin/status';
import { formatSegmentName } from '@staulotse/core/segmentName';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner';
import { saveStatus } from '@server/lib/browser/changes';
import { formatDelay } from '@server/lib/i18n/formatting';
import { SegmentLabel } from '../traffic/SegmentLabel';
import { StatusForm } from '../traffic/StatusForm';
import type { StatusIndex } from '../traffic/statusIndex';
import { Dialog } from '../ui/Dialog';
import type { StatusRowData } from './statusRows';

export interface StatusEdit {
  row: StatusRowData;
  /** The digit key that opened the dialog, if any. */
  typedDigit?: number;
  restoreFocus: () => void;
}

interface StatusDialogProps {
  edit: StatusEdit;
  statusIndex: StatusIndex;
  onClose: () => void;
}

export function StatusDialog({ edit, statusIndex, onClose }: StatusDialogProps): ReactNode {
  const { t } = useTranslation();
  const { segment, status, isConfirmable } = edit.row;
  const recentStatus = isConfirmable ? status : undefined;

  async function publish(input: StatusInput): Promise<void> {
    await saveStatus(segment.id, input);
    const name = formatSegmentName(segment);
    toast.success(t('statuses.published', { delay: formatDelay(input, t), name }));
    onClose();
  }

  return (
    <Dialog
      title={<SegmentLabel segment={segment} />}
      onClose={onClose}
      restoreFocus={edit.restoreFocus}
    >
      <StatusForm
        segmentId={segment.id}
        statusIndex={statusIndex}
        defaultValues={{
          delayMin: edit.typedDigit ?? recentStatus?.delayMin ?? null,
          delayType: recentStatus?.delayType ?? null,
        }}
        isTyping={edit.typedDigit !== undefined}
        onPublish={publish}
      />
    </Dialog>
  );
}
