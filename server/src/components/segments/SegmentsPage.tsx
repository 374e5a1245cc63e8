'use client';

import { Download, Upload, X } from 'lucide-react';
import { useRef, useState, type ChangeEvent, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner';
import { SEGMENT_FILE_PATH, uploadSegmentFile } from '@server/lib/browser/changes';
import { useSegments } from '@server/lib/browser/queries';
import { ADMIN_API_PATH } from '@server/lib/browser/requestApi';
import { formatRequestError } from '@server/lib/i18n/formatting';
import { Page } from '../shell/Page';
import { Banner } from '../ui/Banner';
import { Button, getButtonClassName, IconButton } from '../ui/Button';
import { QueryBoundary } from '../ui/QueryBoundary';
import { SegmentWorkspace } from './SegmentWorkspace';

function ImportButton({
  onErrorChange,
}: {
  onErrorChange: (message: string | null) => void;
}): ReactNode {
  const { t } = useTranslation();
  const inputRef = useRef<HTMLInputElement>(null);
  const [isPending, setIsPending] = useState(false);

  async function importFile({ target }: ChangeEvent<HTMLInputElement>): Promise<void> {
    const file = target.files?.[0];
    if (!file) return;
    setIsPending(true);
    onErrorChange(null);
    try {
      toast.success(t('segments.imported', { ...(await uploadSegmentFile(file)) }));
    } catch (error) {
      onErrorChange(formatRequestError(error, t));
    }
    setIsPending(false);
    // Otherwise choosing the corrected file again would fire no change event.
    target.value = '';
  }

  return (
    <>
      <input ref={inputRef} type="file" accept=".geojson,.json" hidden onChange={importFile} />
      <Button icon={Upload} isPending={isPending} onClick={() => inputRef.current?.click()}>
        {t('segments.import')}
      </Button>
    </>
  );
}

export function SegmentsPage(): ReactNode {
  const { t } = useTranslation();
  const segmentsQuery = useSegments();
  const [importError, setImportError] = useState<string | null>(null);
  const actions = (
    <>
      <ImportButton onErrorChange={setImportError} />
      {Boolean(segmentsQuery.data?.length) && (
        <a
          href={ADMIN_API_PATH + SEGMENT_FILE_PATH}
          download
          className={getButtonClassName('secondary')}
        >
          <Download />
          {t('segments.export')}
        </a>
      )}
    </>
  );
  return (
    <Page title={t('segments.title')} description={t('segments.description')} actions={actions}>
      {importError && (
        <Banner
          tone="danger"
          title={t('segments.importFailed')}
          action={
            <IconButton icon={X} label={t('common.close')} onClick={() => setImportError(null)} />
          }
        >
          {importError}
        </Banner>
      )}
      <QueryBoundary queries={{ segments: segmentsQuery }}>
        {(data) => <SegmentWorkspace {...data} />}
      </QueryBoundary>
    </Page>
  );
}
