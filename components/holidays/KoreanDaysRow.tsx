// The switch for Korean days, as a row of Settings.
import CalendarHeart from 'lucide-react-native/icons/calendar-heart';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ToggleRow } from '@/components/ui';
import { useAction } from '@/hooks/useAction';
import { useKoreanDaysSwitch } from '@/hooks/useKoreanDays';

export function KoreanDaysRow(): ReactNode {
  const { t } = useTranslation();
  const { shown, choose } = useKoreanDaysSwitch();
  const { run } = useAction(choose);
  return (
    <ToggleRow
      icon={CalendarHeart}
      label={t('holidays.show')}
      detail={t('holidays.showDetail')}
      value={shown}
      onChange={run}
    />
  );
}
