// The ledger's categories.
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { addCategory, CategoryList } from '@/components/ledger/CategoryList';
import { AdultsOnly } from '@/components/space/AdultsOnly';
import { IconButton, PushedPage } from '@/components/ui';

export default function CategoryListRoute(): ReactNode {
  const { t } = useTranslation();
  const add = <IconButton raised icon={Plus} label={t('ledger.categories.add')} onPress={addCategory} />;
  return (
    <AdultsOnly>
      <PushedPage title={t('ledger.categories.title')} actions={add}>
        <CategoryList />
      </PushedPage>
    </AdultsOnly>
  );
}
