import { createDepartureGroup, type DepartureGroup } from '@staulotse/core/departureGroups';
import { MAX_DEPARTURE_TIME_COUNT } from '@staulotse/core/schemas/route';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { RouteEditor } from '@/lib/hooks/useRouteEditor';
import { useServices } from '@/lib/hooks/useRuntime';
import { Button } from '../Button';
import { FieldError } from '../FieldError';
import { SectionHeading } from '../SectionHeading';
import { Typography } from '../Typography';
import { DepartureGroupCard } from './DepartureGroupCard';

export function DepartureGroupList({
  editor: { draft, errors, updateDraft },
}: {
  editor: RouteEditor;
}): ReactNode {
  const { t } = useTranslation();
  const { createUuid } = useServices();
  const groups = draft.departureGroups;

  function addGroup(): void {
    updateDraft({ departureGroups: [...groups, createDepartureGroup(createUuid(), groups)] });
  }

  function updateGroup(groupId: string, patch: Partial<DepartureGroup>): void {
    updateDraft({
      departureGroups: groups.map((group) =>
        group.id === groupId ? { ...group, ...patch } : group,
      ),
    });
  }

  function removeGroup(groupId: string): void {
    updateDraft({ departureGroups: groups.filter((group) => group.id !== groupId) });
  }

  return (
    <>
      <SectionHeading title={t('routeEditor.departures')} />
      {groups.length === 0 && (
        <Typography variant="caption" color="secondaryText">
          {t('routeEditor.departuresHint')}
        </Typography>
      )}
      {groups.map((group) => (
        <DepartureGroupCard
          key={group.id}
          group={group}
          onChange={(patch) => updateGroup(group.id, patch)}
          onRemove={() => removeGroup(group.id)}
        />
      ))}
      {errors.departures && <FieldError message={t(`routeEditor.errors.${errors.departures}`)} />}
      {groups.length < MAX_DEPARTURE_TIME_COUNT ? (
        <Button
          variant="secondary"
          icon="add"
          label={t('routeEditor.addDeparture')}
          onPress={addGroup}
        />
      ) : (
        <Typography variant="caption" color="secondaryText">
          {t('routeEditor.departureLimit', { count: MAX_DEPARTURE_TIME_COUNT })}
        </Typography>
      )}
    </>
  );
}
