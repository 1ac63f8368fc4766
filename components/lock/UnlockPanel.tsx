// The lock screen: one button that names the device's method, and words for whatever went wrong.
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button, Medallion, Txt, useSpokenOnIos } from '@/components/ui';
import { GAP, SIZE } from '@/constants';
import { useFirstFocus } from '@/hooks/useFirstFocus';
import { useLockPanel } from '@/hooks/useLockPanel';
import { SignInAgain } from './SignInAgain';
import { iconOfMethod } from './method-icons';

/** The button sits at this share of the screen's height, so it stays under the thumb when words appear below. */
const BUTTON_AT = 0.56;

/** Android's back button leaves the app instead of moving the screens behind the lock. */
function useBackLeavesApp(): void {
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const watcher = BackHandler.addEventListener('hardwareBackPress', () => {
      BackHandler.exitApp();
      return true;
    });
    return () => watcher.remove();
  }, []);
}

export function UnlockPanel(): ReactNode {
  const { top, bottom } = useSafeAreaInsets();
  const [asking, setAsking] = useState(false);
  useBackLeavesApp();
  return (
    <ScrollView
      role="main"
      contentContainerStyle={[styles.page, { paddingTop: top + GAP.xl, paddingBottom: bottom + GAP.lg }]}
    >
      {asking ? <SignInAgain onCancel={() => setAsking(false)} /> : <Controls onSignInAgain={() => setAsking(true)} />}
    </ScrollView>
  );
}

function Controls({ onSignInAgain }: { onSignInAgain(): void }): ReactNode {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const { method, unlockLabel, hint, trouble, unlock, openSettings, deadEnd } = useLockPanel();
  const button = useFirstFocus();
  useSpokenOnIos(trouble ?? undefined);

  return (
    <>
      <View style={[styles.above, { minHeight: height * BUTTON_AT - top - GAP.xl }]}>
        <Medallion icon={iconOfMethod(method)} />
        <Txt variant="title" role="heading" aria-level={1} centred style={styles.title}>
          {t('lock.title')}
        </Txt>
        <Txt variant="hand" centred>
          {t('lock.line')}
        </Txt>
      </View>
      <View style={styles.below}>
        {openSettings && <Button label={t('common.openSettings')} onPress={openSettings} style={styles.button} />}
        <Button
          ref={button}
          kind={openSettings ? 'secondary' : 'primary'}
          label={unlockLabel}
          onPress={unlock}
          style={styles.button}
        />
        <Txt variant="quiet" tone={trouble ? 'text' : 'quiet'} aria-live="polite" centred>
          {trouble ?? hint}
        </Txt>
        {deadEnd && (
          <Button kind="quiet" small label={t('lock.signInAgain')} onPress={onSignInAgain} style={styles.wayBack} />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, alignSelf: 'center', width: '100%', maxWidth: SIZE.dialog, paddingHorizontal: GAP.xl },
  above: {
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: GAP.xs,
    paddingBottom: GAP.xxl,
  },
  below: { flexGrow: 1, alignItems: 'center', gap: GAP.md },
  title: { marginTop: GAP.lg },
  button: { minWidth: '70%' },
  wayBack: { marginTop: 'auto' },
});
