import { useId, type AriaAttributes, type ReactNode } from 'react';

export const INPUT_CLASS_NAME =
  'min-h-9 w-full min-w-0 rounded-lg border border-control bg-background px-3 py-1.5 -outline-offset-1 placeholder:text-secondary aria-invalid:border-danger aria-invalid:outline-danger pointer-coarse:min-h-11 pointer-coarse:text-base';

interface FieldProps {
  label: string;
  /** A short text beside the label, such as a character count. */
  annotation?: string;
  hint?: string;
  /** Replaces `hint`. */
  error?: string;
  renderControl: (attributes: AriaAttributes & { id: string; className: string }) => ReactNode;
}

/** Lays out a form control with its label, and its hint or error. */
export function Field({ label, annotation, hint, error, renderControl }: FieldProps): ReactNode {
  const controlId = useId();
  const messageId = useId();
  const message = error ?? hint;
  return (
    <div className="flex min-w-0 flex-col gap-1.5">
      <div className="flex items-baseline justify-between gap-2">
        <label htmlFor={controlId} className="font-medium">
          {label}
        </label>
        <span className="text-xs text-secondary tabular-nums">{annotation}</span>
      </div>
      {renderControl({
        id: controlId,
        className: INPUT_CLASS_NAME,
        'aria-invalid': error !== undefined,
        'aria-describedby': message && messageId,
      })}
      {message && (
        <p id={messageId} className={`text-xs ${error ? 'text-danger' : 'text-secondary'}`}>
          {message}
        </p>
      )}
    </div>
  );
}
