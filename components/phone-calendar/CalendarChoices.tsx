// The calendars to import from, and the one to export to.
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipGroup, Field, RowGroup, ToggleRow } from '@/components/ui';
import { useAccount } from '@/contexts/AccountContext';
import { useConfirm } from '@/contexts/ConfirmContext';
import { useAction } from '@/hooks/useAction';
import { useCalendarSync } from '@/hooks/usePhoneCalendars';
import type { PhoneCalendar } from '@/lib/device/ports/calendars';
import type { Choices } from '@/lib/phone-calendar/types';

export function CalendarChoices({ calendars, choices }: { calendars: PhoneCalendar[]; choices: Choices }): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const confirm = useConfirm();
  const unreadableIds = useCalendarSync((state) => state.unreadableIds);
  const { importIds, exportId } = choices;
  const listed = (id: string): PhoneCalendar | undefined => calendars.find((calendar) => calendar.id === id);
  const andChosen = (shown: PhoneCalendar[], ids: string[]): string[] => [
    ...new Set([...shown.map(({ id }) => id), ...ids]),
  ];
  const isUnreadable = (id: string): boolean => unreadableIds.includes(id) || !listed(id)?.visible;

  function nameOf(id: string): string {
    const calendar = listed(id);
    if (!calendar) return t('phoneCalendar.calendar.gone');
    const namesakes = calendars.filter(({ name }) => name === calendar.name);
    return namesakes.length > 1 ? `${calendar.name} (${calendar.source})` : calendar.name;
  }

  const importing = useAction(async (id: string, on: boolean) => {
    const question = {
      title: t('phoneCalendar.imports.stopTitle', { name: nameOf(id) }),
      message: t('phoneCalendar.imports.stopMessage'),
      confirmLabel: t('phoneCalendar.imports.stop'),
    };
    if (!on && !(await confirm(question))) return;
    await account.calendarSync.choose((now) => ({
      importIds: [...now.importIds.filter((each) => each !== id), ...(on ? [id] : [])],
    }));
  });

  const exporting = useAction(async (id: string | null) => {
    if (id === exportId) return;
    const agreed =
      exportId === null ||
      !listed(exportId) ||
      (await confirm({
        title: t('phoneCalendar.exports.changeTitle', { name: nameOf(exportId) }),
        message: t('phoneCalendar.exports.changeMessage'),
        confirmLabel: t('phoneCalendar.exports.change'),
      }));
    if (agreed) await account.calendarSync.choose(() => ({ exportId: id }));
  });

  const unreadable = t('phoneCalendar.calendar.unreadable');
  const writable = calendars.filter((calendar) => calendar.writable && calendar.visible);
  const targets = andChosen(writable, exportId ? [exportId] : []).map((id) => ({ value: id, label: nameOf(id) }));
  return (
    <>
      <RowGroup label={t('phoneCalendar.imports.label')} hint={t('phoneCalendar.imports.hint')}>
        {andChosen(calendars, importIds).map((id) => (
          <ToggleRow
            key={id}
            label={nameOf(id)}
            detail={listed(id) && isUnreadable(id) ? unreadable : listed(id)?.source || undefined}
            value={importIds.includes(id)}
            onChange={(on) => importing.run(id, on)}
          />
        ))}
      </RowGroup>
      <Field
        label={t('phoneCalendar.exports.label')}
        hint={exportId && isUnreadable(exportId) ? unreadable : t('phoneCalendar.exports.hint')}
      >
        <ChipGroup<string | null>
          label={t('phoneCalendar.exports.label')}
          options={[{ value: null, label: t('phoneCalendar.exports.off') }, ...targets]}
          value={exportId}
          onChange={exporting.run}
        />
      </Field>
    </>
  );
}
