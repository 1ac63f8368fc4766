// Notifications by kind and by space. A toggle moves once the server has it, and holds on every device of the account.
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import MailOpen from 'lucide-react-native/icons/mail-open';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { alertPrefsSchema, type AlertPrefs } from '@core/account';
import { MuteSpaceRow } from '@/components/reminders/MuteSpaceRow';
import { SilenceBanner } from '@/components/reminders/NotifyBanner';
import { RowGroup, ToggleRow } from '@/components/ui';
import { useAccount } from '@/contexts/AccountContext';
import { useRuntime } from '@/contexts/RuntimeContext';
import { useAction } from '@/hooks/useAction';
import { useHousehold, useOffline } from '@/hooks/useHousehold';
import { useSilence } from '@/hooks/useReminders';
import { updateAccount } from '@/lib/api/account';

const ICONS = { reminders: AlarmClock, invites: MailOpen, activity: Users };

export function AlertToggles(): ReactNode {
  const { t } = useTranslation();
  const { spaces } = useHousehold();
  const silence = useSilence();
  const permitted = useStore(useRuntime().notifications.state, ({ permission }) => permission === 'granted');
  return (
    <>
      {silence && permitted && <SilenceBanner {...silence} />}
      {silence && !permitted && (
        <SilenceBanner
          action={silence.action}
          message={t(silence.action ? 'settings.alerts.notAllowed' : 'settings.alerts.notInBrowser')}
        />
      )}
      <RowGroup hint={t('settings.alerts.hint')}>
        {alertPrefsSchema.keyof().options.map((kind) => (
          <AlertToggle key={kind} kind={kind} />
        ))}
      </RowGroup>
      {spaces.length > 0 && (
        <RowGroup label={t('reminders.mute.title')} hint={t('reminders.mute.hint')}>
          {spaces.map((space) => (
            <MuteSpaceRow key={space.id} space={space} named />
          ))}
        </RowGroup>
      )}
    </>
  );
}

function AlertToggle({ kind }: { kind: keyof AlertPrefs }): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const { run } = useAction((on: boolean) => updateAccount(account, { prefs: { [kind]: on } }));
  return (
    <ToggleRow
      icon={ICONS[kind]}
      label={t(`settings.alerts.${kind}.label`)}
      detail={t(`settings.alerts.${kind}.detail`)}
      value={useHousehold().prefs[kind]}
      disabled={useOffline()}
      onChange={run}
    />
  );
}
