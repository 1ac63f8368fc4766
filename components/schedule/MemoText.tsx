// A memo, in which web addresses and phone numbers can be tapped.
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, Platform, StyleSheet } from 'react-native';
import { Txt } from '@/components/ui';
import { useShowToast } from '@/contexts/ToastContext';
import { memoParts } from '@/lib/schedule/memo-links';

export function MemoText({ memo }: { memo: string }): ReactNode {
  return (
    <Txt selectable>
      {memoParts(memo).map(({ text, url }, index) => (url ? <MemoLink key={index} text={text} url={url} /> : text))}
    </Txt>
  );
}

function MemoLink({ text, url }: { text: string; url: string }): ReactNode {
  const { t } = useTranslation();
  const toast = useShowToast();
  // A tablet has nothing to dial with.
  const open = (): void => void Linking.openURL(url).catch(() => toast(t('schedule.detail.cannotOpen')));
  const behaviour =
    Platform.OS === 'web'
      ? { href: url, hrefAttrs: { target: '_blank', rel: 'noopener noreferrer' } }
      : { onPress: open };
  return (
    <Txt role="link" tone="accent" style={styles.link} {...behaviour}>
      {text}
    </Txt>
  );
}

const styles = StyleSheet.create({ link: { textDecorationLine: 'underline' } });
