import type { ChangeEvent, ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type * as z from 'zod';
import { Field } from '../ui/Field';

interface TextFieldProps {
  name: string;
  label: string;
  /** Provides the maximum length for the counter and the error message. */
  schema: z.ZodString;
  hint?: string;
  isMultiline?: boolean;
  autoFocus?: boolean;
}

/** The form value of an empty field is null. */
export function TextField({
  name,
  label,
  schema,
  hint,
  isMultiline,
  autoFocus,
}: TextFieldProps): ReactNode {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ name });
  const text: string = field.value ?? '';
  const control = {
    ...field,
    value: text,
    autoFocus,
    autoComplete: 'off',
    onChange: ({ target }: ChangeEvent<{ value: string }>) =>
      field.onChange(target.value.trim() === '' ? null : target.value),
  };
  return (
    <Field
      label={label}
      annotation={`${text.length}/${schema.maxLength}`}
      hint={hint}
      error={fieldState.error && t('common.validation.text', { maximum: schema.maxLength })}
      renderControl={(attributes) =>
        isMultiline ? (
          <textarea rows={6} {...attributes} {...control} />
        ) : (
          <input {...attributes} {...control} />
        )
      }
    />
  );
}
