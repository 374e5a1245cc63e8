import { zodResolver } from '@hookform/resolvers/zod';
import {
  delayInputSchema,
  type DelayInput,
  type StatusInput,
} from '@staulotse/core/schemas/admin/status';
import {
  delayMinSchema,
  delayTypeSchema,
  type SegmentStatus,
} from '@staulotse/core/schemas/status';
import { Send } from 'lucide-react';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { FormProvider, useController, useForm, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { RequestError } from '@server/lib/browser/requestApi';
import { formatDelay, formatRequestError } from '@server/lib/i18n/formatting';
import { NumberField } from '../form/NumberField';
import { SubmitError } from '../form/SubmitError';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { ChipGroup } from '../ui/ChipGroup';
import { DELAY_TYPE_ICONS } from './DelayBadges';
import type { StatusIndex } from './statusIndex';

function DelayTypeField(): ReactNode {
  const { t } = useTranslation();
  const { field } = useController<DelayInput, 'delayType'>({ name: 'delayType' });
  const typeOptions = delayTypeSchema.options.map((value) => ({
    value,
    label: t(`common.delayTypes.${value}`),
    icon: DELAY_TYPE_ICONS[value],
  }));
  return (
    <ChipGroup
      label={t('statuses.type')}
      options={[...typeOptions, { value: null, label: t('statuses.noType') }]}
      value={field.value}
      onChange={field.onChange}
    />
  );
}

interface StatusFormProps {
  segmentId: string;
  statusIndex: StatusIndex;
  defaultValues: { delayMin: number | null; delayType: DelayInput['delayType'] };
  /** True if `defaultValues.delayMin` is a digit that the editor has just typed. */
  isTyping?: boolean;
  /** The parent must unmount the form once this resolves. */
  onPublish: (input: StatusInput) => Promise<void>;
}

/** Edits a delay. A status that changes while the form is open is replaced only on request. */
export function StatusForm(props: StatusFormProps): ReactNode {
  const { segmentId, statusIndex, defaultValues, isTyping, onPublish } = props;
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver<FieldValues, unknown, DelayInput>(delayInputSchema),
    defaultValues,
  });
  const { errors, isSubmitting } = form.formState;
  const [initialStatusIndex] = useState(statusIndex);
  const initialStatus = initialStatusIndex.get(segmentId);
  const currentStatus = statusIndex.get(segmentId);
  const hasConflict =
    !isSubmitting &&
    currentStatus !== undefined &&
    currentStatus.updatedAt !== initialStatus?.updatedAt;

  // One direction's published delay must not become the default of the other direction.
  const previousSegmentId = useRef(segmentId);
  useEffect(() => {
    // `setFocus` uses a timer. On mount it could undo a Tab that the editor has pressed meanwhile.
    if (segmentId === previousSegmentId.current) return;
    previousSegmentId.current = segmentId;
    form.reset(defaultValues, { keepDirtyValues: true, keepFieldsRef: true });
    form.setFocus('delayMin');
  }, [segmentId, form, defaultValues]);

  async function publish(
    delay: DelayInput,
    replacedStatus: SegmentStatus | undefined,
  ): Promise<void> {
    try {
      await onPublish({ ...delay, expectedUpdatedAt: replacedStatus?.updatedAt ?? null });
    } catch (error) {
      form.setError('root', {
        type: error instanceof RequestError && error.status === 409 ? 'conflict' : 'request',
        message: formatRequestError(error, t, t('statuses.segmentChanged')),
      });
    }
  }

  return (
    <FormProvider {...form}>
      <form
        noValidate
        onSubmit={form.handleSubmit((delay) => publish(delay, initialStatus))}
        className="grid grid-cols-[1fr_auto] gap-x-2 gap-y-3"
      >
        <NumberField
          name="delayMin"
          label={t('statuses.delayInMinutes')}
          schema={delayMinSchema}
          unit="min"
          autoFocus
          selectsOnFocus={!isTyping}
        />
        <div className="col-span-2 flex flex-col gap-3">
          <DelayTypeField />
          {hasConflict && (
            <Banner
              tone="warning"
              action={
                <Button onClick={form.handleSubmit((delay) => publish(delay, currentStatus))}>
                  {t('statuses.overwrite')}
                </Button>
              }
            >
              {t('statuses.conflict', {
                editorName: currentStatus.updatedBy ?? t('statuses.unknownEditor'),
                delay: formatDelay(currentStatus, t),
              })}
            </Banner>
          )}
          {!(hasConflict && errors.root?.type === 'conflict') && <SubmitError />}
        </div>
        <Button
          type="submit"
          variant="primary"
          icon={Send}
          disabled={hasConflict}
          isPending={isSubmitting}
          className="col-start-2 row-start-1 mt-6.5"
        >
          {t('statuses.publish')}
        </Button>
      </form>
    </FormProvider>
  );
}
