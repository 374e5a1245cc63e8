import { isImageStale } from '@staulotse/core/webcamFreshness';
import { Eye, EyeOff, ImageOff } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { updateRecord } from '@server/lib/browser/changes';
import { ADMIN_API_PATH } from '@server/lib/browser/requestApi';
import { useAction } from '@server/lib/browser/useAction';
import type { EditorWebcam } from '@server/lib/db/webcams';
import { formatAge } from '@server/lib/i18n/formatting';
import { Badge } from '../ui/Badge';
import { IconButton } from '../ui/Button';
import { Card } from '../ui/Card';
import { mergeClassNames } from '../ui/classNames';
import { ItemLabel } from '../ui/ItemLabel';

type WebcamProblem = 'removed' | 'unavailable' | 'stale';

export function findWebcamProblem(webcam: EditorWebcam, now: Date): WebcamProblem | null {
  if (!webcam.isInCatalogue) return 'removed';
  if (!webcam.isSourceAvailable) return 'unavailable';
  return webcam.imageTakenAt && isImageStale(webcam.imageTakenAt, now) ? 'stale' : null;
}

export function WebcamCard({ webcam, now }: { webcam: EditorWebcam; now: Date }): ReactNode {
  const { t } = useTranslation();
  const { runAction, isPending } = useAction();
  const { id, name, source, imageTakenAt, isHidden } = webcam;
  const problem = findWebcamProblem(webcam, now);
  const imageAge = imageTakenAt ? formatAge(imageTakenAt, now, t) : t('webcams.noImage');
  return (
    <Card aria-label={name}>
      <div className="relative grid aspect-video place-items-center bg-sidebar text-secondary">
        {imageTakenAt ? (
          <img
            src={`${ADMIN_API_PATH}/webcams/${id}/thumbnail?version=${imageTakenAt}`}
            alt={t('webcams.lastFrame')}
            loading="lazy"
            className={mergeClassNames('absolute size-full object-cover', isHidden && 'opacity-40')}
          />
        ) : (
          <ImageOff className="size-6" />
        )}
        <div className="absolute top-2 left-2 flex gap-0.5 rounded-full bg-background">
          {isHidden && <Badge icon={EyeOff}>{t('webcams.filters.hidden')}</Badge>}
          {problem && <Badge tone="warning">{t(`webcams.problems.${problem}`)}</Badge>}
        </div>
      </div>
      <div className="flex grow items-center gap-1 py-2 pr-1.5 pl-3">
        <ItemLabel title={name} subtitle={`${t(`webcams.sources.${source}`)} · ${imageAge}`} />
        <IconButton
          icon={isHidden ? Eye : EyeOff}
          label={t(isHidden ? 'webcams.show' : 'webcams.hide')}
          isPending={isPending}
          onClick={() => runAction(() => updateRecord('/webcams', id, { isHidden: !isHidden }))}
        />
      </div>
    </Card>
  );
}
