// A link code that waits for its child, to read out or send.
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ChildLink } from '@core/child';
import { Button, Txt } from '@/components/ui';
import { CORNER, GAP } from '@/constants';
import { usePalette } from '@/contexts/ThemeContext';
import { useNotice } from '@/contexts/ToastContext';
import { useAction } from '@/hooks/useAction';
import { shareText } from '@/lib/device/share';
import { momentText } from '@/lib/format';

export function LinkCode({ link: { code, expiresAt } }: { link: ChildLink }): ReactNode {
  const { t } = useTranslation();
  const notify = useNotice();
  const until = momentText(expiresAt);
  const spelt = `${t('account.code.label')} ${[...code].join(' ')}`;
  const share = useAction(async () => {
    const outcome = await shareText(t('account.code.message', { code, until }));
    if (outcome === 'copied') notify(t('account.code.copied'));
  });
  return (
    <View style={[styles.ticket, { backgroundColor: usePalette().well }]}>
      <Txt variant="code" tone="wood" role="heading" aria-level={3} aria-label={spelt} selectable centred>
        {code}
      </Txt>
      <Txt variant="quiet" centred>
        {t('account.code.terms', { until })}
      </Txt>
      <Button small kind="secondary" icon={Share} label={t('account.code.share')} onPress={share.run} />
    </View>
  );
}

const styles = StyleSheet.create({
  ticket: { alignItems: 'center', gap: GAP.xs, padding: GAP.md, borderRadius: CORNER.md },
});
