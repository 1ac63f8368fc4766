// The editor for a new or an existing schedule.
import { useNavigation } from 'expo-router';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { REMINDER_MINUTES, type ReminderMinutes, type ScheduleContent } from '@core/schedule';
import { ReminderNote } from '@/components/reminders/ReminderNote';
import { OfflineNote } from '@/components/shell/OfflineNote';
import { ChipGroup, Field, goBackOrHome, SheetPage, TextField, type SheetHandle } from '@/components/ui';
import { useRuntime } from '@/contexts/RuntimeContext';
import { useHousehold } from '@/hooks/useHousehold';
import { useScheduleDraft } from '@/hooks/useScheduleDraft';
import { useSpaceLook } from '@/hooks/useSpaceLook';
import type { LocalSchedule } from '@/lib/cache/schedules';
import { rightsOver, writableSpaces } from '@/lib/schedule/rights';
import { reminderLabel } from '@/lib/schedule/wording';
import { DeleteScheduleButton } from './DeleteScheduleButton';
import { WhenFields } from './WhenFields';

interface ScheduleSheetProps {
  initial: ScheduleContent;
  /** The schedule being edited; null for a new one. */
  original: LocalSchedule | null;
  /** It was deleted while the form was open. */
  deleted?: boolean;
}

export function ScheduleSheet({ initial, original, deleted = false }: ScheduleSheetProps): ReactNode {
  const { t } = useTranslation();
  const sheet = useRef<SheetHandle>(null);
  const navigation = useNavigation();
  const household = useHousehold();
  const { notifications } = useRuntime();
  const lookOf = useSpaceLook();
  const { content, change, dirty, save } = useScheduleDraft(initial, original, deleted, () => sheet.current?.leave());

  const movable = !original || rightsOver(original, household).move;
  const targets = movable ? [null, ...writableSpaces(household).map(({ id }) => id)] : [content.spaceId];
  const queueable = !original || Boolean(original.unsent);

  function chooseReminder(reminderMin: ReminderMinutes | null): void {
    change({ reminderMin });
    if (reminderMin !== null) void notifications.ask();
  }

  // The deleted schedule's detail lies beneath this sheet.
  function leaveBothScreens(): void {
    const beneath = navigation.getState()?.routes.at(-2)?.name;
    sheet.current?.leave();
    if (beneath?.startsWith('schedule/')) goBackOrHome();
  }

  return (
    <SheetPage ref={sheet} title={t(original ? 'schedule.form.edit' : 'schedule.form.new')} dirty={dirty} save={save}>
      <OfflineNote queued={queueable ? t('schedule.form.offlineNew') : undefined} />
      <TextField
        labelHidden
        label={t('schedule.form.title')}
        placeholder={t('schedule.form.title')}
        autoFocus={!original}
        returnKeyType="done"
        value={content.title}
        onChangeText={(title) => change({ title })}
        error={save.errors.title}
      />
      <Field
        label={t('schedule.form.whose')}
        hint={movable ? undefined : t('schedule.form.creatorMoves')}
        error={save.errors.spaceId}
      >
        <ChipGroup
          label={t('schedule.form.whose')}
          options={targets.map((value) => ({ value, ...lookOf(value) }))}
          value={content.spaceId}
          onChange={(spaceId) => change({ spaceId })}
        />
      </Field>
      <WhenFields times={content} onChange={change} errors={save.errors} />
      <Field label={t('schedule.form.reminder')}>
        <ChipGroup
          label={t('schedule.form.reminder')}
          options={[null, ...REMINDER_MINUTES].map((value) => ({ value, label: reminderLabel(value) }))}
          value={content.reminderMin}
          onChange={chooseReminder}
        />
        <ReminderNote times={content} reminderMin={content.reminderMin} />
      </Field>
      <TextField
        multiline
        label={t('schedule.form.memo')}
        placeholder={t('schedule.form.memoHint')}
        value={content.memo}
        onChangeText={(memo) => change({ memo })}
        error={save.errors.memo}
      />
      {original && <DeleteScheduleButton schedule={original} onDeleted={leaveBothScreens} />}
    </SheetPage>
  );
}
