import { Trash2 } from 'lucide-react';
import type { ReactNode } from 'react';
import { FormProvider, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner';
import { useAction } from '@server/lib/browser/useAction';
import type { RecordFormState } from '@server/lib/browser/useRecordForm';
import { formatRequestError } from '@server/lib/i18n/formatting';
import { SubmitError } from '../form/SubmitError';
import { Button } from '../ui/Button';
import { CardHeader } from '../ui/Card';
import { ConfirmDialog } from '../ui/Dialog';

function RemoveButton({ onRemove }: { onRemove: () => Promise<void> }): ReactNode {
  const { t } = useTranslation();
  const { runAction, isPending } = useAction();
  return (
    <ConfirmDialog
      title={t('records.removeTitle')}
      description={t('records.removeHint')}
      confirmLabel={t('records.remove')}
      onConfirm={() => runAction(onRemove)}
    >
      <Button variant="danger" icon={Trash2} isPending={isPending} className="mr-auto">
        {t('records.remove')}
      </Button>
    </ConfirmDialog>
  );
}

function CancelButton({
  hasChanges,
  onCancel,
}: {
  hasChanges: boolean;
  onCancel: () => void;
}): ReactNode {
  const { t } = useTranslation();
  if (!hasChanges) return <Button onClick={onCancel}>{t('common.cancel')}</Button>;
  return (
    <ConfirmDialog
      title={t('records.discardTitle')}
      description={t('records.discardHint')}
      confirmLabel={t('records.discard')}
      onConfirm={onCancel}
    >
      <Button>{t('common.cancel')}</Button>
    </ConfirmDialog>
  );
}

interface RecordFormProps<Input> {
  state: RecordFormState<Input>;
  createTitle: string;
  editTitle: string;
  isRemovable?: boolean;
  /** Explains a 409 response. */
  conflictMessage?: string;
  children: ReactNode;
}

/** The frame and the buttons around a record's fields. Renders nothing while the form is closed. */
export function RecordForm<Input extends FieldValues>(props: RecordFormProps<Input>): ReactNode {
  const { state, createTitle, editTitle, isRemovable = true, conflictMessage, children } = props;
  const { form, initialRecord, hasChanges, closeForm } = state;
  const { t } = useTranslation();
  if (!initialRecord) return null;
  const recordId = initialRecord.id;

  async function saveAndClose(input: Input): Promise<void> {
    try {
      await state.saveRecord(input);
      toast.success(t('records.saved'));
      closeForm();
    } catch (error) {
      form.setError('root', { message: formatRequestError(error, t, conflictMessage) });
    }
  }

  async function removeAndClose(id: string): Promise<void> {
    await state.removeRecord(id);
    toast.success(t('records.removed'));
    closeForm();
  }

  return (
    <FormProvider {...form}>
      <form
        key={recordId}
        noValidate
        onSubmit={form.handleSubmit(saveAndClose)}
        className="flex min-h-0 grow flex-col"
      >
        <CardHeader title={recordId ? editTitle : createTitle} />
        <div className="flex grow flex-col gap-4 overflow-y-auto p-4">{children}</div>
        <footer className="flex flex-col gap-3 border-t p-3">
          <SubmitError />
          <div className="flex flex-wrap justify-end gap-2">
            {isRemovable && recordId && <RemoveButton onRemove={() => removeAndClose(recordId)} />}
            <CancelButton hasChanges={hasChanges} onCancel={closeForm} />
            <Button type="submit" variant="primary" isPending={form.formState.isSubmitting}>
              {t('common.save')}
            </Button>
          </div>
        </footer>
      </form>
    </FormProvider>
  );
}
