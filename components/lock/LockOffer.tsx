// Offers the lock after the first sign-in, or says that it is off for want of a screen lock, until that is answered.
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { router } from 'expo-router';
import { Button, Card, Glyph, Txt } from '@/components/ui';
import { GAP, SIZE } from '@/constants';
import { useShowToast } from '@/contexts/ToastContext';
import { useCheckMethod } from '@/hooks/useLock';
import { useLockGap, useLockSettings } from '@/hooks/useLockSettings';
import { iconOfMethod } from './method-icons';

export function LockOffer(): ReactNode {
  const { t } = useTranslation();
  const toast = useShowToast();
  const method = useCheckMethod();
  const { preference, change } = useLockSettings();
  const lapsed = useLockGap() === 'noScreenLock';
  if (preference.enabled || preference.offered || method === null || (method === 'none' && !lapsed)) return null;

  const accept = async (): Promise<void> => {
    if (lapsed) router.navigate('/settings/lock');
    else if (await change({ enabled: true })) toast(t('lock.turnedOn'));
  };
  return (
    <Card
      title={t(lapsed ? 'lock.gap.title' : 'lock.offer.title')}
      action={<Glyph icon={iconOfMethod(method)} size={SIZE.iconLg} />}
    >
      <Txt variant="quiet">{t(lapsed ? 'lock.gap.noScreenLock' : 'lock.offer.body')}</Txt>
      <View style={styles.answers}>
        <Button small kind="quiet" label={t('lock.offer.decline')} onPress={() => void change({ offered: true })} />
        <Button small label={t(lapsed ? 'common.openSettings' : 'lock.offer.accept')} onPress={() => void accept()} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  answers: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', columnGap: GAP.sm },
});
