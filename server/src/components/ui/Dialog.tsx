import { X } from 'lucide-react';
import { AlertDialog, Dialog as RadixDialog } from 'radix-ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconButton } from './Button';

const OVERLAY_CLASS_NAME =
  'fixed inset-0 z-40 grid place-items-center overflow-y-auto bg-overlay p-4';
const CONTENT_CLASS_NAME =
  'flex w-full max-w-md min-w-0 flex-col gap-4 rounded-xl border bg-card p-5 shadow-2xl';

interface DialogProps {
  title: ReactNode;
  onClose: () => void;
  /** Moves the focus after the dialog has closed. */
  restoreFocus: () => void;
  children: ReactNode;
}

/** A modal dialog that is open for as long as it is rendered. */
export function Dialog({ title, onClose, restoreFocus, children }: DialogProps): ReactNode {
  const { t } = useTranslation();
  return (
    <RadixDialog.Root open onOpenChange={onClose}>
      <RadixDialog.Portal>
        <RadixDialog.Overlay className={OVERLAY_CLASS_NAME}>
          <RadixDialog.Content
            aria-describedby={undefined}
            onCloseAutoFocus={restoreFocus}
            className={CONTENT_CLASS_NAME}
          >
            <div className="flex items-center gap-2">
              <RadixDialog.Title className="min-w-0 grow">{title}</RadixDialog.Title>
              <IconButton icon={X} label={t('common.close')} onClick={onClose} />
            </div>
            {children}
          </RadixDialog.Content>
        </RadixDialog.Overlay>
      </RadixDialog.Portal>
    </RadixDialog.Root>
  );
}

interface ConfirmDialogProps {
  title: string;
  description: string;
  confirmLabel: string;
  onConfirm: () => void;
  /** The button that opens the dialog. */
  children: ReactNode;
}

export function ConfirmDialog(props: ConfirmDialogProps): ReactNode {
  const { title, description, confirmLabel, onConfirm, children } = props;
  const { t } = useTranslation();
  return (
    <AlertDialog.Root>
      <AlertDialog.Trigger asChild>{children}</AlertDialog.Trigger>
      <AlertDialog.Portal>
        <AlertDialog.Overlay className={OVERLAY_CLASS_NAME}>
          <AlertDialog.Content className={CONTENT_CLASS_NAME}>
            <AlertDialog.Title className="text-lg font-semibold">{title}</AlertDialog.Title>
            <AlertDialog.Description className="-mt-2 text-secondary">
              {description}
            </AlertDialog.Description>
            <div className="flex justify-end gap-2">
              <AlertDialog.Cancel asChild>
                <Button>{t('common.back')}</Button>
              </AlertDialog.Cancel>
              <AlertDialog.Action asChild>
                <Button variant="primary" onClick={onConfirm}>
                  {confirmLabel}
                </Button>
              </AlertDialog.Action>
            </div>
          </AlertDialog.Content>
        </AlertDialog.Overlay>
      </AlertDialog.Portal>
    </AlertDialog.Root>
  );
}
