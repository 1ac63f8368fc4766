// Ledger: one month of income and spending. The month is in the route, where the + reads it.
import { router, useLocalSearchParams } from 'expo-router';
import Repeat from 'lucide-react-native/icons/repeat';
import Tags from 'lucide-react-native/icons/tags';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { monthOfDay } from '@core/days';
import { monthField } from '@core/fields';
import { MonthLedger } from '@/components/ledger/MonthLedger';
import { AdultsOnly } from '@/components/space/AdultsOnly';
import { IconButton, TabPage } from '@/components/ui';
import { useLocalDay } from '@/hooks/useNow';

export default function LedgerRoute(): ReactNode {
  const { t } = useTranslation();
  const current = monthOfDay(useLocalDay());
  const shown = monthField.safeParse(useLocalSearchParams().month).data ?? current;
  // This month is left out of the route, so that the screen moves on with it overnight.
  const choose = (month: string): void => router.setParams({ month: month === current ? undefined : month });
  return (
    <AdultsOnly>
      <TabPage
        scroll={false}
        title={t('common.tabs.ledger')}
        line={t('ledger.line')}
        actions={
          <>
            <IconButton
              raised
              icon={Repeat}
              label={t('ledger.recurring.title')}
              onPress={() => router.push('/ledger/recurring')}
            />
            <IconButton
              raised
              icon={Tags}
              label={t('ledger.categories.title')}
              onPress={() => router.push('/ledger/categories')}
            />
          </>
        }
      >
        <MonthLedger month={shown} onChoose={choose} />
      </TabPage>
    </AdultsOnly>
  );
}
