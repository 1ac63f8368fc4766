// Delete account: what goes, what stands in the way, and the question and check that come before it.
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button, Card, Row, RowGroup, Txt } from '@/components/ui';
import { useAccount } from '@/contexts/AccountContext';
import { useRuntime } from '@/contexts/RuntimeContext';
import { useConfirmed } from '@/hooks/useConfirmed';
import { useHousehold } from '@/hooks/useHousehold';
import { OwnerProof, useAsOwner } from './OwnerProof';

export function DeleteAccountPanel(): ReactNode {
  const { t } = useTranslation();
  const { user, spaces, childSpaceIds = [] } = useHousehold();
  if (user.guardianIds.length > 0) return <Banner message={t('account.deletion.linkedChild')} />;

  const obstacles = spaces.flatMap(({ id, name, role }) => {
    const steps = [
      childSpaceIds.includes(id) && t('account.deletion.unlinkFirst'),
      role === 'owner' && t('account.deletion.transferFirst'),
    ].filter(Boolean);
    const open = (): void => router.navigate(`/space/${id}?tab=members`);
    return steps.length > 0 ? <Row key={id} label={name} detail={steps.join('\n')} onPress={open} /> : [];
  });
  if (childSpaceIds.some((spaceId) => !spaces.some(({ id }) => id === spaceId))) {
    obstacles.push(
      <Row
        key="elsewhere"
        label={t('child.elsewhere.title')}
        detail={t('account.deletion.unlinkFirst')}
        onPress={() => router.navigate('/spaces')}
      />,
    );
  }
  return (
    <>
      <Card>
        <Txt>{t(user.kind === 'child' ? 'account.deletion.goesChild' : 'account.deletion.goes')}</Txt>
        {user.kind === 'adult' && <Txt variant="quiet">{t('account.deletion.stays')}</Txt>}
      </Card>
      {obstacles.length > 0 ? (
        <RowGroup label={t('account.deletion.first')}>{obstacles}</RowGroup>
      ) : (
        <OwnerProof>
          <LastStep />
        </OwnerProof>
      )}
    </>
  );
}

function LastStep(): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const { accounts } = useRuntime();
  const asOwner = useAsOwner();
  const deletion = useConfirmed(
    { title: t('account.deletion.question'), message: t('account.deletion.final'), confirmLabel: t('common.delete') },
    () => asOwner('deleteAccount', () => accounts.delete(account)),
  );
  return <Button kind="destructive" label={t('account.deletion.action')} {...deletion} />;
}
