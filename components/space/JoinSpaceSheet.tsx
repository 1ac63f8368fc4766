// Enter code: joins a space by its invite.
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '@/contexts/AccountContext';
import { joinSpace } from '@/lib/api/invites';
import { CodeSheet } from './CodeSheet';

export function JoinSpaceSheet(): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  return (
    <CodeSheet
      title={t('space.join.title')}
      saveLabel={t('space.join.action')}
      label={t('space.join.code')}
      hint={t('space.join.hint')}
      send={(code) =>
        joinSpace(account, code).then(({ id, name }) => ({
          confirmation: t('space.join.done', { name }),
          path: `/space/${id}`,
        }))
      }
    />
  );
}
