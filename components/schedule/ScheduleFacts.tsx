// Everything about one occurrence, with its completion switch and the person's own reminder.
import Bell from 'lucide-react-native/icons/bell';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Repeat from 'lucide-react-native/icons/repeat';
import Users from 'lucide-react-native/icons/users';
import { ApiError } from '@core/api-error';
import { ringsAt } from '@core/days';
import { OwnReminderRow } from '@/components/reminders/OwnReminderRow';
import { ReminderNote } from '@/components/reminders/ReminderNote';
import { Banner, Card, ColourTag, Field, Row, RowGroup, ToggleRow, Txt } from '@/components/ui';
import { useAccount } from '@/contexts/AccountContext';
import { useSpace } from '@/hooks/useHousehold';
import { useMinute } from '@/hooks/useNow';
import { useSpaceLook } from '@/hooks/useSpaceLook';
import { useTick } from '@/hooks/useTick';
import type { LocalOccurrence } from '@/lib/cache/occurrences';
import { explainError, explainFields } from '@/lib/i18n/explain';
import { onTwoLines, spanText } from '@/lib/i18n/format';
import { dayAt } from '@/lib/schedule/draft-times';
import { wholeRuleText } from '@/lib/schedule/repeat-wording';
import { listText, reminderPhrase } from '@/lib/schedule/wording';
import { MemoText } from './MemoText';

export function ScheduleFacts({ schedule }: { schedule: LocalOccurrence }): ReactNode {
  const { t } = useTranslation();
  const { userId } = useAccount();
  const { spaceId, ownerId, doneBy, allDay, reminderMin, ownReminderMin, assigneeIds, readOnly, unsent } = schedule;
  const members = useSpace(spaceId)?.members;
  const look = useSpaceLook()(spaceId);
  const now = useMinute();
  const { done, disabled, setDone } = useTick(schedule);

  const nameOf = (id: string | null): string =>
    members?.find((member) => member.userId === id)?.displayName ?? t('common.formerMember');
  const tickedBy =
    doneBy === userId ? t('schedule.detail.doneByYou') : t('schedule.detail.doneBy', { name: nameOf(doneBy) });
  const named = (members ?? [])
    .filter((member) => assigneeIds.includes(member.userId))
    .map(({ displayName }) => displayName);
  const hasOwn = ownReminderMin !== undefined;
  const minutes = hasOwn ? ownReminderMin : reminderMin;
  const stillToRing = (ringsAt({ ...schedule, reminderMin: minutes }) ?? 0) > now;
  const rule = wholeRuleText(schedule);
  const span = spanText(schedule);
  const severalDays = dayAt(schedule, 'start') !== dayAt(schedule, 'end');
  const refusal = unsent?.refusal && new ApiError(unsent.refusal);

  return (
    <>
      {refusal && (
        <Banner
          icon={CircleAlert}
          tone="danger"
          title={t('schedule.refused')}
          message={Object.values(explainFields(refusal))[0] ?? explainError(refusal)}
        />
      )}
      <Card>
        <ColourTag {...look} />
        <Txt variant="name" role="heading" aria-level={2} selectable>
          {schedule.title}
        </Txt>
        <Txt tone="quiet">{severalDays && !allDay ? onTwoLines(span) : span}</Txt>
        {unsent && !refusal && <Txt variant="caption">{t('schedule.unsent')}</Txt>}
        {readOnly && <Txt variant="quiet">{t('schedule.detail.fromPhone')}</Txt>}
      </Card>
      <RowGroup>
        <ToggleRow
          icon={CircleCheck}
          label={t('schedule.detail.done')}
          detail={done && schedule.done && spaceId ? tickedBy : undefined}
          value={done}
          disabled={disabled}
          onChange={setDone}
        />
        {rule && <Row icon={Repeat} label={t('schedule.repeat.label')} detail={rule} />}
        {named.length > 0 && <Row icon={Users} label={t('schedule.form.who')} value={listText(named)} />}
        <Row
          icon={UserRound}
          label={t('schedule.detail.createdBy')}
          value={ownerId === userId ? t('schedule.detail.you') : nameOf(ownerId)}
        />
        <Row icon={Bell} label={t('schedule.form.reminder')} value={reminderPhrase(reminderMin, allDay)} />
        {(spaceId !== null || readOnly || hasOwn) && <OwnReminderRow schedule={schedule} />}
      </RowGroup>
      {!done && stillToRing && (
        <ReminderNote times={[schedule]} reminderMin={minutes} audience={hasOwn ? undefined : schedule} />
      )}
      {schedule.memo !== '' && (
        <Field label={t('schedule.form.memo')}>
          <Card>
            <MemoText memo={schedule.memo} />
          </Card>
        </Field>
      )}
    </>
  );
}
