import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type * as z from 'zod';
import { parseIntegerText, parseNumberText } from '@server/lib/browser/fieldValues';
import { Field } from '../ui/Field';

interface NumberFieldProps {
  name: string;
  label: string;
  /** Provides the limits for the error message. */
  schema: z.ZodNumber;
  unit?: string;
  hint?: string;
  autoFocus?: boolean;
  /** Selects the text on focus, so that typing replaces it. */
  selectsOnFocus?: boolean;
}

/** The form value of an empty field is null. */
export function NumberField(props: NumberFieldProps): ReactNode {
  const { name, label, schema, unit, hint, autoFocus, selectsOnFocus = true } = props;
  const { t } = useTranslation();
  const { field, fieldState } = useController({ name });
  const [typedText, setTypedText] = useState('');
  const isInteger = schema.format === 'safeint';
  const parseText = isInteger ? parseIntegerText : parseNumberText;
  // Text such as "48," stays as typed until something else, such as the map, sets the value.
  const isTypedTextCurrent = Object.is(parseText(typedText, unit), field.value);
  const errorMessage = t(isInteger ? 'common.validation.integer' : 'common.validation.number', {
    minimum: schema.minValue,
    maximum: schema.maxValue,
  });

  return (
    <Field
      label={label}
      hint={hint}
      error={fieldState.error && errorMessage}
      renderControl={(attributes) => (
        <div className="relative flex items-center">
          <input
            {...attributes}
            {...field}
            value={isTypedTextCurrent ? typedText : (field.value ?? '')}
            inputMode={isInteger ? 'numeric' : 'decimal'}
            autoComplete="off"
            autoFocus={autoFocus}
            onFocus={selectsOnFocus ? (event) => event.target.select() : undefined}
            onChange={({ target }) => {
              setTypedText(target.value);
              field.onChange(parseText(target.value, unit));
            }}
          />
          <span className="pointer-events-none absolute right-3 text-secondary">{unit}</span>
        </div>
      )}
    />
  );
}
