import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { useForm, useWatch, type FieldValues, type UseFormReturn } from 'react-hook-form';
import type * as z from 'zod';
import { createRecord, deleteRecord, updateRecord, type CollectionPath } from './changes';

/** The record that the form was opened with. A new record has no id. */
type InitialRecord<Input> = Partial<Input> & { id?: string };

interface Draft<Input> {
  initialRecord: InitialRecord<Input>;
  values: FieldValues;
}

export interface RecordFormState<Input> {
  form: UseFormReturn<FieldValues, unknown, Input>;
  /** Null while the form is closed. */
  initialRecord: InitialRecord<Input> | null;
  values: Partial<Input>;
  hasChanges: boolean;
  openForm: (record: InitialRecord<Input>) => void;
  closeForm: () => void;
  setValues: (values: Partial<Input>) => void;
  saveRecord: (input: Input) => Promise<void>;
  removeRecord: (id: string) => Promise<void>;
}

function pickChangedFields(values: FieldValues, initialValues: FieldValues): FieldValues {
  const changedEntries = Object.entries(values).filter(
    ([name, value]) =>
      JSON.stringify(value ?? null) !== JSON.stringify(initialValues[name] ?? null),
  );
  return Object.fromEntries(changedEntries);
}

/**
 * Holds the form for the records at `path`. An open form is mirrored in `sessionStorage`, so it
 * survives a visit to another page, a reload and a new sign-in. It cannot render on the server.
 */
export function useRecordForm<Input extends FieldValues>(
  path: CollectionPath,
  inputSchema: z.ZodType<Input, FieldValues>,
): RecordFormState<Input> {
  const storageKey = `draft:${path}`;
  const [restoredDraft] = useState<Draft<Input> | null>(() =>
    JSON.parse(sessionStorage.getItem(storageKey) ?? 'null'),
  );
  const [initialRecord, setInitialRecord] = useState(restoredDraft?.initialRecord ?? null);
  const form = useForm({
    resolver: zodResolver(inputSchema),
    defaultValues: restoredDraft?.values,
  });
  const values = useWatch({ control: form.control });

  useEffect(() => {
    if (initialRecord)
      sessionStorage.setItem(storageKey, JSON.stringify({ initialRecord, values }));
  }, [storageKey, initialRecord, values]);

  return {
    form,
    initialRecord,
    values: (initialRecord ? values : {}) as Partial<Input>,
    hasChanges: Object.keys(pickChangedFields(values, initialRecord ?? {})).length > 0,
    openForm: (record) => {
      form.reset(record);
      setInitialRecord(record);
    },
    closeForm: () => {
      sessionStorage.removeItem(storageKey);
      setInitialRecord(null);
    },
    setValues: (newValues) => {
      const shouldValidate = form.formState.isSubmitted;
      for (const [name, value] of Object.entries(newValues)) {
        form.setValue(name, value, { shouldValidate });
      }
    },
    // A patch of the changed fields keeps what another editor has changed in the others.
    saveRecord: (input) =>
      initialRecord?.id
        ? updateRecord(path, initialRecord.id, pickChangedFields(input, initialRecord))
        : createRecord(path, input),
    removeRecord: (id) => deleteRecord(path, id),
  };
}
