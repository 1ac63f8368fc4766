// A child's guardians, in their Settings.
import { router } from 'expo-router';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row, RowGroup } from '@/components/ui';
import { useHousehold, useOffline } from '@/hooks/useHousehold';

export function GuardianRows(): ReactNode {
  const { t } = useTranslation();
  const { user, spaces } = useHousehold();
  const names = new Map(spaces.flatMap(({ members }) => members).map((one) => [one.userId, one.displayName]));
  return (
    <RowGroup label={t('child.guardians.title')}>
      {user.guardianIds.flatMap((id) =>
        names.has(id) ? <Row key={id} icon={HeartHandshake} label={names.get(id)!} /> : [],
      )}
      <Row
        icon={UserPlus}
        label={t('child.guardians.add')}
        disabled={useOffline()}
        onPress={() => router.navigate('/settings/guardian/join')}
      />
    </RowGroup>
  );
}
