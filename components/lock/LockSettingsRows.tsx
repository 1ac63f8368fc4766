// The lock's settings. A control moves only once its change has been checked and saved.
import Bell from 'lucide-react-native/icons/bell';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ChipGroup, Field, RowGroup, ToggleRow, Txt } from '@/components/ui';
import { useCheckMethod } from '@/hooks/useLock';
import { useLockGap, useLockSettings } from '@/hooks/useLockSettings';
import { LOCK_DELAYS } from '@/lib/lock/preference';
import { NoScreenLockNote } from './NoScreenLockNote';
import { iconOfMethod } from './method-icons';

export function LockSettingsRows(): ReactNode {
  const { t } = useTranslation();
  const method = useCheckMethod();
  const { preference, change, lockNow } = useLockSettings();
  const gap = useLockGap();
  const { enabled, delaySeconds, showText } = preference;

  return (
    <>
      {method === 'none' && <NoScreenLockNote />}
      <RowGroup hint={method === 'none' ? undefined : t('lock.settings.sharedDevice')}>
        <ToggleRow
          icon={iconOfMethod(method)}
          label={t('lock.settings.enable')}
          detail={method ? t(`lock.settings.asksFor.${method}`) : undefined}
          value={enabled}
          onChange={(on) => void change({ enabled: on })}
        />
      </RowGroup>
      <Txt variant="quiet">{t(gap ? `lock.gap.${gap}` : 'lock.settings.eachDevice')}</Txt>
      {enabled && (
        <>
          <Field label={t('lock.settings.delay')}>
            <ChipGroup
              label={t('lock.settings.delay')}
              options={LOCK_DELAYS.map((value) => ({ value, label: t(`lock.settings.delays.after${value}`) }))}
              value={delaySeconds}
              onChange={(seconds) => void change({ delaySeconds: seconds })}
            />
          </Field>
          <RowGroup label={t('lock.settings.notifications')}>
            <ToggleRow
              icon={Bell}
              label={t('lock.settings.showText')}
              detail={t(showText ? 'lock.settings.textShown' : 'lock.settings.textHidden')}
              value={showText}
              onChange={(on) => void change({ showText: on })}
            />
          </RowGroup>
          <Button kind="secondary" icon={LockKeyhole} label={t('lock.settings.lockNow')} onPress={lockNow} />
        </>
      )}
    </>
  );
}
