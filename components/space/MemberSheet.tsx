// The owner changes a member's role, makes them the owner, or removes them.
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Invite, Member, Space } from '@core/space';
import { Button, SheetPage, Txt, type SheetHandle } from '@/components/ui';
import { useAccount } from '@/contexts/AccountContext';
import { useShowToast } from '@/contexts/ToastContext';
import { useAction } from '@/hooks/useAction';
import { useConfirmed } from '@/hooks/useConfirmed';
import { useRemote } from '@/hooks/useRemote';
import { childLinksOf } from '@/lib/api/child-links';
import { changeRole, removeMember } from '@/lib/api/spaces';
import { RoleField } from './RoleField';

export function MemberSheet({ space, member }: { space: Space; member: Member }): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const toast = useShowToast();
  const sheet = useRef<SheetHandle>(null);
  const [role, setRole] = useState<Invite['role']>(member.role === 'viewer' ? 'viewer' : 'editor');
  const names = { name: member.displayName, space: space.name };
  const adult = member.role !== 'child';

  async function finish(sending: Promise<unknown>, confirmation?: string): Promise<void> {
    await sending;
    if (confirmation) toast(confirmation);
    sheet.current?.leave();
  }
  const save = useAction(() => finish(changeRole(account, member, role)));
  const transfer = useConfirmed(
    {
      title: t('space.transfer.title', names),
      message: t('space.transfer.message', names),
      confirmLabel: t('space.transfer.action'),
    },
    () => finish(changeRole(account, member, 'owner'), t('space.transfer.done', names)),
  );
  const childLinks = useRemote(childLinksOf(space.id)).data?.items;
  const guards = (guardianId: string, childId?: string): boolean | undefined =>
    childLinks?.some(
      (link) => link.state === 'linked' && link.guardianId === guardianId && (!childId || link.childUserId === childId),
    );
  // Until the links are known, the graver warning is given.
  const ofChild = guards(account.userId, member.userId) === false ? 'othersChild' : 'child';
  const links = adult && guards(member.userId) === false ? '' : t(`space.remove.${adult ? 'theirChildren' : ofChild}`);
  const removal = useConfirmed(
    {
      title: t('space.remove.title', names),
      message: `${t('space.remove.message', names)} ${links}`.trim(),
      confirmLabel: t('space.remove.confirm'),
    },
    () => finish(removeMember(account, member), t('space.remove.done', names)),
  );

  return (
    <SheetPage ref={sheet} title={t('space.member.title')} save={adult ? save : undefined}>
      <Txt variant="name">{member.displayName}</Txt>
      {adult ? (
        <RoleField label={t('space.member.role')} value={role} onChange={setRole} />
      ) : (
        <Txt variant="quiet">{t('space.about.child')}</Txt>
      )}
      {adult && <Button kind="secondary" label={t('space.transfer.action')} {...transfer} />}
      <Button kind="danger" label={t('space.remove.action')} {...removal} />
    </SheetPage>
  );
}
