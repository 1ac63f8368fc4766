// Where a schedule is kept and, in a space, who it is for.
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipGroup, Field, MultiChipGroup } from '@/components/ui';
import { useHousehold, useSpace } from '@/hooks/useHousehold';
import type { ScheduleDraft } from '@/hooks/useScheduleDraft';
import { useSpaceLook } from '@/hooks/useSpaceLook';
import type { LocalOccurrence } from '@/lib/cache/occurrences';
import { rightsOver, writableSpaces } from '@/lib/schedule/rights';

interface SharingFieldsProps {
  draft: ScheduleDraft;
  original: LocalOccurrence | null;
  /** The name of the space that the person came from, if they may not add to it. */
  readOnlySpace?: string;
}

export function SharingFields({
  draft: { content, change, save },
  original,
  readOnlySpace,
}: SharingFieldsProps): ReactNode {
  const { t } = useTranslation();
  const household = useHousehold();
  const lookOf = useSpaceLook();
  const members = useSpace(content.spaceId)?.members ?? [];
  const movable = !original || rightsOver(original, household).move;
  const targets = movable ? [null, ...writableSpaces(household).map(({ id }) => id)] : [content.spaceId];
  const whyPersonal =
    readOnlySpace && !content.spaceId ? t('schedule.form.readOnlySpace', { space: readOnlySpace }) : undefined;
  return (
    <>
      <Field
        label={t('schedule.form.whose')}
        hint={movable ? whyPersonal : t('schedule.form.creatorMoves')}
        error={save.errors.spaceId}
      >
        <ChipGroup
          label={t('schedule.form.whose')}
          options={targets.map((value) => ({ value, ...lookOf(value) }))}
          value={content.spaceId}
          onChange={(spaceId) => change({ spaceId })}
        />
      </Field>
      {members.length > 1 && (
        <Field label={t('schedule.form.who')} error={save.errors.assigneeIds}>
          <MultiChipGroup
            label={t('schedule.form.who')}
            noneLabel={t('schedule.form.everyone')}
            options={members.map(({ userId, displayName }) => ({ value: userId, label: displayName }))}
            values={content.assigneeIds}
            onChange={(ids) => change({ assigneeIds: ids.sort() })}
          />
        </Field>
      )}
    </>
  );
}
