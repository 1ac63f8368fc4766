// Recurring items: the fixed expenses.
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { addRecurring, RecurringList } from '@/components/ledger/RecurringList';
import { AdultsOnly } from '@/components/space/AdultsOnly';
import { IconButton, PushedPage } from '@/components/ui';

export default function RecurringListRoute(): ReactNode {
  const { t } = useTranslation();
  const add = <IconButton raised icon={Plus} label={t('ledger.recurring.add')} onPress={addRecurring} />;
  return (
    <AdultsOnly>
      <PushedPage title={t('ledger.recurring.title')} actions={add}>
        <RecurringList />
      </PushedPage>
    </AdultsOnly>
  );
}
