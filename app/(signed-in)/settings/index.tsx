// Settings.
import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import Link from 'lucide-react-native/icons/link';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Pencil from 'lucide-react-native/icons/pencil';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { GuardianRows } from '@/components/child/GuardianRows';
import { KoreanDaysRow } from '@/components/holidays/KoreanDaysRow';
import { SignOutRow } from '@/components/settings/SignOutRow';
import { Emblem, PushedPage, Row, RowGroup } from '@/components/ui';
import { useHousehold } from '@/hooks/useHousehold';
import { useLockSettings } from '@/hooks/useLockSettings';

export default function SettingsRoute(): ReactNode {
  const { t } = useTranslation();
  const { user, identities } = useHousehold();
  const locked = useLockSettings().preference.enabled;
  const providers = identities.map(({ provider }) => t(`auth.provider.${provider}`)).join(', ');
  return (
    <PushedPage title={t('settings.title')}>
      <RowGroup>
        <Row
          leading={<Emblem of={user.displayName} />}
          label={user.displayName}
          detail={providers ? t('settings.signedInWith', { providers }) : undefined}
        />
        {user.kind === 'adult' && (
          <Row icon={Pencil} label={t('settings.changeName')} onPress={() => router.navigate('/settings/name/edit')} />
        )}
        <Row icon={Link} label={t('account.identities.title')} onPress={() => router.navigate('/settings/accounts')} />
        <Row
          icon={Smartphone}
          label={t('account.devices.title')}
          onPress={() => router.navigate('/settings/devices')}
        />
        <Row
          icon={Bell}
          label={t('settings.alerts.title')}
          onPress={() => router.navigate('/settings/notifications')}
        />
      </RowGroup>
      {user.kind === 'child' && <GuardianRows />}
      <RowGroup label={t('settings.thisDevice')}>
        <Row
          icon={LockKeyhole}
          label={t('settings.lock')}
          value={t(locked ? 'common.on' : 'common.off')}
          onPress={() => router.navigate('/settings/lock')}
        />
        <Row icon={CalendarSync} label={t('settings.calendar')} onPress={() => router.navigate('/settings/calendar')} />
        <KoreanDaysRow />
        <Row icon={SunMoon} label={t('settings.theme')} detail={t('settings.themeNote')} />
      </RowGroup>
      <RowGroup>
        <SignOutRow />
        <Row
          icon={UserX}
          tone="danger"
          label={t('account.deletion.title')}
          onPress={() => router.navigate('/settings/delete')}
        />
      </RowGroup>
    </PushedPage>
  );
}
