// The owner renames or deletes a space; any other adult leaves it.
import { router } from 'expo-router';
import LogOut from 'lucide-react-native/icons/log-out';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { may } from '@core/roles';
import type { HouseholdSpace } from '@core/sync';
import { Row, RowGroup } from '@/components/ui';
import { useAccount } from '@/contexts/AccountContext';
import { useShowToast } from '@/contexts/ToastContext';
import { useConfirmed } from '@/hooks/useConfirmed';
import { deleteSpace, removeMember } from '@/lib/api/spaces';

export function SpaceActions({ space: { id, name, role, members } }: { space: HouseholdSpace }): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const toast = useShowToast();
  const owns = may(role, 'manage');
  const way = owns ? 'delete' : 'leave';
  const children =
    members.some((member) => member.role === 'child') && t(owns ? 'space.delete.children' : 'space.remove.guardian');
  const question = {
    title: t(`space.${way}.title`, { space: name }),
    message: [t(`space.${way}.message`), children].filter(Boolean).join(' '),
    confirmLabel: t(owns ? 'common.delete' : 'space.leave.confirm'),
  };
  const exit = useConfirmed(question, async () => {
    await (owns ? deleteSpace(account, id) : removeMember(account, { spaceId: id, userId: account.userId }));
    toast(t(`space.${way}.done`, { space: name }));
    router.dismissTo('/spaces');
  });
  return (
    <RowGroup hint={owns && members.length > 1 ? t('space.leave.owner') : undefined}>
      {owns && (
        <Row
          icon={Pencil}
          label={t('space.rename.action')}
          disabled={exit.disabled}
          onPress={() => router.navigate(`/space/${id}/edit`)}
        />
      )}
      <Row icon={owns ? Trash : LogOut} tone="danger" label={t(`space.${way}.action`)} chevron={false} {...exit} />
    </RowGroup>
  );
}
