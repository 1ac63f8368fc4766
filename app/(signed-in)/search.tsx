// Search, over the titles and memos of every schedule on this device.
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { HitList } from '@/components/search/HitList';
import { PushedPage, TextField } from '@/components/ui';

export default function SearchRoute(): ReactNode {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const field = (
    <TextField
      autoFocus
      labelHidden
      label={t('search.field')}
      placeholder={t('search.field')}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      returnKeyType="search"
      clearButtonMode="while-editing"
      value={typed}
      onChangeText={setTyped}
    />
  );
  return (
    <PushedPage title={t('search.title')} toolbar={field}>
      <HitList typed={typed} />
    </PushedPage>
  );
}
