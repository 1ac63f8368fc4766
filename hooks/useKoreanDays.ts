// Korean days for the screens: whether they are shown, and each day's public holiday.
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { yearOfDay } from '@core/days';
import { useAccount } from '@/contexts/AccountContext';
import type { AppLanguage } from '@/lib/device/language';
import { readKoreanDaysChoice, showsKoreanDays, writeKoreanDaysChoice } from '@/lib/holidays/choice';
import { freshHolidays, readHolidays } from '@/lib/holidays/kept';
import { useLocalDay } from './useNow';

const CHOICE = ['holidays', 'choice'];
const KEPT = ['holidays', 'kept'];

export interface NamedHoliday {
  name: string;
  /** Short enough for a month's cell. */
  shortName: string;
}

export interface KoreanDays {
  /** Whether Sundays are red, and holidays and lunar dates are shown. */
  shown: boolean;
  holidayOn(day: string): NamedHoliday | undefined;
  /** Says why the year of this day or month shows no holidays, if it should and cannot. */
  noteFor(dayOrMonth: string): string | null;
}

export function useKoreanDaysSwitch(): { shown: boolean; choose(shown: boolean): Promise<void> } {
  const { userId } = useAccount();
  const queries = useQueryClient();
  // The default follows the language and the region, and this redraws when either changes.
  useTranslation();
  const { data = null, isPending } = useQuery({ queryKey: CHOICE, queryFn: () => readKoreanDaysChoice(userId) });
  return {
    shown: !isPending && showsKoreanDays(data),
    async choose(shown) {
      await writeKoreanDaysChoice(userId, shown);
      queries.setQueryData(CHOICE, shown);
    },
  };
}

export function useKoreanDays(): KoreanDays {
  const account = useAccount();
  const { t, i18n } = useTranslation();
  const language = i18n.language as AppLanguage;
  const { shown } = useKoreanDaysSwitch();
  const { data } = useQuery({ queryKey: KEPT, queryFn: () => readHolidays(account.cache), enabled: shown });
  const { isError } = useQuery({
    queryKey: ['holidays', useLocalDay()],
    queryFn: async ({ client }) => client.setQueryData(KEPT, await freshHolidays(account)),
    enabled: shown,
  });
  const list = shown ? data : undefined;

  return useMemo(() => {
    const byDay = new Map(
      list?.items.map(({ date, name, shortName }) => [date, { name: name[language], shortName: shortName[language] }]),
    );
    return {
      shown,
      holidayOn: (day) => byDay.get(day),
      noteFor(dayOrMonth) {
        if (!list) return shown && isError ? t('holidays.notLoaded') : null;
        const year = yearOfDay(dayOrMonth);
        return list.years.includes(year) ? null : t('holidays.noData', { year });
      },
    };
  }, [shown, list, isError, language, t]);
}
