import { MAX_ROUTE_NAME_LENGTH } from '@staulotse/core/schemas/route';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { RouteEditor } from '@/lib/hooks/useRouteEditor';
import { FieldError } from '../FieldError';
import { SectionHeading } from '../SectionHeading';
import { TextField } from '../TextField';
import { Typography } from '../Typography';

export function RouteNameField({
  editor: { draft, errors, updateDraft },
}: {
  editor: RouteEditor;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeading title={t('routeEditor.name')} />
      <TextField
        label={t('routeEditor.name')}
        value={draft.name}
        onChangeText={(name) => updateDraft({ name })}
        maxLength={MAX_ROUTE_NAME_LENGTH}
        returnKeyType="done"
        accessory={
          <Typography variant="caption" color="secondaryText">
            {draft.name.length}/{MAX_ROUTE_NAME_LENGTH}
          </Typography>
        }
      />
      {errors.name && <FieldError message={t(`routeEditor.errors.${errors.name}`)} />}
    </>
  );
}
