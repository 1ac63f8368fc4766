// The editor for a new or an existing schedule.
import { useNavigation } from 'expo-router';
import { CommonActions } from 'expo-router/react-navigation';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { OccurrenceRef, ScheduleContent } from '@core/schedule';
import { OfflineNote } from '@/components/shell/OfflineNote';
import { goBackOrHome, SheetPage, TextField, type SheetHandle } from '@/components/ui';
import { useKeepInView } from '@/hooks/useCalendarView';
import { useScheduleDraft } from '@/hooks/useScheduleDraft';
import type { LocalOccurrence } from '@/lib/cache/occurrences';
import { ruleSummary } from '@/lib/schedule/repeat-wording';
import { DeleteScheduleButton } from './DeleteScheduleButton';
import { ReminderField } from './ReminderField';
import { RepeatFields } from './RepeatFields';
import { SharingFields } from './SharingFields';
import { WhenFields } from './WhenFields';

interface ScheduleSheetProps {
  initial: ScheduleContent;
  /** The occurrence being edited; null for a new schedule. */
  original: LocalOccurrence | null;
  /** The name of the space that the person came from, if they may not add to it. */
  readOnlySpace?: string;
}

export function ScheduleSheet({ initial, original, readOnlySpace }: ScheduleSheetProps): ReactNode {
  const { t } = useTranslation();
  const sheet = useRef<SheetHandle>(null);
  const navigation = useNavigation();
  const keepInView = useKeepInView();
  const draft = useScheduleDraft(initial, original, leaveFor);
  const { content, change, dirty, save } = draft;
  const queueable = !original || Boolean(original.unsent);
  const ruled = original?.date && !draft.touched ? original : { ...content, date: draft.day };

  function detailBeneath(): string | undefined {
    const route = navigation.getState()?.routes.at(-2);
    return route?.name === 'schedule/[id]/index' ? route.key : undefined;
  }

  // The detail goes on to show what was saved: a copy, or an occurrence that has a new series or date.
  function leaveFor({ id, date }: OccurrenceRef): void {
    keepInView(content);
    const source = detailBeneath();
    if (source && navigation.isFocused())
      navigation.dispatch({ ...CommonActions.setParams({ id, date: date ?? undefined }), source });
    sheet.current?.leave();
  }

  function leaveBothScreens(): void {
    const detail = detailBeneath();
    sheet.current?.leave();
    if (detail) goBackOrHome();
  }

  return (
    <SheetPage ref={sheet} title={t(original ? 'schedule.form.edit' : 'schedule.form.new')} dirty={dirty} save={save}>
      <OfflineNote queued={queueable ? t('schedule.form.offlineNew') : undefined} />
      <TextField
        labelHidden
        label={t('schedule.form.title')}
        placeholder={t('schedule.form.title')}
        autoFocus={initial.title === ''}
        returnKeyType="done"
        value={content.title}
        onChangeText={(title) => change({ title })}
        error={save.errors.title}
      />
      <SharingFields draft={draft} original={original} readOnlySpace={readOnlySpace} />
      <WhenFields
        times={content}
        onChange={draft.changeTimes}
        errors={save.errors}
        hint={draft.fault ? undefined : ruleSummary(ruled, draft.nextDays, draft.startFitted)}
      >
        <RepeatFields draft={draft} />
      </WhenFields>
      <ReminderField draft={draft} original={original} />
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
