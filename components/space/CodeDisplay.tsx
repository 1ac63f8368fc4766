// An invite or link code, large enough to read across a table, with a button that shares it.
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, Txt, useSpokenOnIos, type OfferedAction } from '@/components/ui';
import { CORNER, GAP } from '@/constants';
import { usePalette } from '@/contexts/ThemeContext';
import { useShowToast } from '@/contexts/ToastContext';
import { shareText as openShareSheet } from '@/lib/device/share';

interface CodeDisplayProps {
  code: string;
  /** What a screen reader calls it, before spelling it. */
  label: string;
  /** Its terms, under the code. */
  note: string;
  shareText: string;
  /** It was made just now, so a screen reader says it. */
  fresh?: boolean;
  /** A second button, which ends the code. */
  withdraw?: OfferedAction & { disabled: boolean };
}

export function CodeDisplay({ code, label, note, shareText, fresh, withdraw }: CodeDisplayProps): ReactNode {
  const { t } = useTranslation();
  const toast = useShowToast();
  const spelt = `${label} ${[...code].join(' ')}`;
  useSpokenOnIos(fresh ? spelt : undefined);
  const share = (): Promise<unknown> =>
    openShareSheet(shareText).then(
      (outcome) => outcome === 'copied' && toast(t('space.code.copied')),
      () => toast(t('space.code.shareFailed'), { retry: share }),
    );
  return (
    <View role="group" aria-label={spelt} style={[styles.ticket, { backgroundColor: usePalette().well }]}>
      <Txt variant="code" tone="wood" role="heading" aria-level={3} aria-label={spelt} selectable centred>
        {code}
      </Txt>
      <Txt variant="quiet" centred>
        {note}
      </Txt>
      <View style={styles.buttons}>
        <Button small icon={Share} label={t('space.code.share')} onPress={share} />
        {withdraw && <Button small kind="danger" {...withdraw} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  ticket: { gap: GAP.xs, padding: GAP.md, borderRadius: CORNER.md },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: GAP.sm },
});
