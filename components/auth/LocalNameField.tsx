// In local mode a name stands for the social account.
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '@/components/ui';

export function LocalNameField(field: Omit<ComponentProps<typeof TextField>, 'label'>): ReactNode {
  const { t } = useTranslation();
  return (
    <TextField
      label={t('auth.local.name')}
      placeholder={t('auth.local.example')}
      hint={t('auth.local.hint')}
      autoCorrect={false}
      {...field}
    />
  );
}
