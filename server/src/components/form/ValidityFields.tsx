import {
  EXPIRED_RECORD_LISTING_DAYS,
  type ValidityPeriod,
} from '@staulotse/core/schemas/admin/records';
import { addHours } from 'date-fns/addHours';
import { startOfMinute } from 'date-fns/startOfMinute';
import { subDays } from 'date-fns/subDays';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type * as z from 'zod';
import { formatDateTimeInput, parseDateTimeInput } from '@server/lib/browser/fieldValues';
import { getServerTime } from '@server/lib/browser/serverClock';
import { Field } from '../ui/Field';

export function createPeriodFromNow(durationHours: number): ValidityPeriod {
  const start = startOfMinute(getServerTime());
  return { validFrom: start.toISOString(), validTo: addHours(start, durationHours).toISOString() };
}

function isTooOldToList(validTo: string): boolean {
  return validTo < subDays(getServerTime(), EXPIRED_RECORD_LISTING_DAYS).toISOString();
}

/** A record with a mistyped year would be saved, but appear neither in the app nor in the list. */
export function requireListablePeriod<Schema extends z.ZodType<ValidityPeriod>>(
  schema: Schema,
): Schema {
  return schema.refine(({ validTo }) => !isTooOldToList(validTo), { path: ['validTo'] });
}

/** Shows Vienna time in any browser time zone. The form value is an instant, or null. */
function InstantField({ name }: { name: keyof ValidityPeriod }): ReactNode {
  const { t } = useTranslation();
  const { field, fieldState } = useController<ValidityPeriod>({ name, rules: { deps: 'validTo' } });
  const [text, setText] = useState(field.value ? formatDateTimeInput(field.value) : '');
  const isTooOld = name === 'validTo' && field.value && isTooOldToList(field.value);
  return (
    <Field
      label={t(`records.${name}`)}
      annotation={t('common.viennaTime')}
      error={fieldState.error && t(isTooOld ? 'records.tooOldError' : `records.${name}Error`)}
      renderControl={(attributes) => (
        <input
          {...attributes}
          {...field}
          type="datetime-local"
          // Without a maximum, Chromium accepts a year of six digits.
          max="9998-12-31T23:59"
          value={text}
          onChange={({ target }) => {
            setText(target.value);
            field.onChange(parseDateTimeInput(target.value));
          }}
        />
      )}
    />
  );
}

export function ValidityFields(): ReactNode {
  return (
    <div className="grid grid-cols-[repeat(auto-fit,minmax(15rem,1fr))] gap-4">
      <InstantField name="validFrom" />
      <InstantField name="validTo" />
    </div>
  );
}
