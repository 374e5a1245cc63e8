import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner';
import { formatRequestError } from '../i18n/formatting';

interface ActionRunner {
  isPending: boolean;
  /** Runs `action` and shows a toast if it rejects. */
  runAction: (action: () => Promise<unknown>) => void;
}

/** For changes that a button makes. A form shows its failure beside its fields instead. */
export function useAction(): ActionRunner {
  const { t } = useTranslation();
  const [isPending, setIsPending] = useState(false);
  return {
    isPending,
    runAction: (action) => {
      setIsPending(true);
      action()
        .catch((error) =>
          toast.error(t('common.notSaved'), { description: formatRequestError(error, t) }),
        )
        .finally(() => setIsPending(false));
    },
  };
}
