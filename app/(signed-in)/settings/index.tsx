// Settings.
import { router } from 'expo-router';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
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
      </RowGroup>
      <RowGroup label={t('settings.thisDevice')}>
        <Row
          icon={LockKeyhole}
          label={t('settings.lock')}
          value={t(locked ? 'common.on' : 'common.off')}
          onPress={() => router.navigate('/settings/lock')}
        />
        <Row icon={SunMoon} label={t('settings.theme')} detail={t('settings.themeNote')} />
      </RowGroup>
      <RowGroup>
        <SignOutRow />
      </RowGroup>
    </PushedPage>
  );
}
