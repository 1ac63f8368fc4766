// One schedule that a search found: its title, when it is, whose it is, and the words that matched.
import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { ColourTag, Tappable, Txt, useTextRoom } from '@/components/ui';
import { CORNER, GAP, SIZE } from '@/constants';
import { useSpaceLook } from '@/hooks/useSpaceLook';
import { spanText } from '@/lib/i18n/format';
import { ruleText } from '@/lib/schedule/repeat-wording';
import { occurrenceRoute } from '@/lib/schedule/route';
import { unsentText } from '@/lib/schedule/wording';
import type { Hit } from '@/lib/search/results';

export const HitRow = memo(function HitRow({ occurrence, excerpt }: Hit): ReactNode {
  const { t } = useTranslation();
  const { title, spaceId, done, unsent } = occurrence;
  const look = useSpaceLook()(spaceId);
  const lines = useTextRoom().cramped ? 4 : 2;
  const when = spanText(occurrence);
  const notes = [ruleText(occurrence), done && t('search.done'), unsentText(unsent)].filter(Boolean);
  const open = (): void => {
    Keyboard.dismiss();
    router.navigate(occurrenceRoute(occurrence));
  };
  return (
    <Tappable
      aria-label={[title, when, look.label, ...notes, excerpt].filter(Boolean).join(', ')}
      onPress={open}
      style={styles.row}
    >
      <View style={[styles.bar, { backgroundColor: look.colour }]} />
      <View style={styles.words}>
        <Txt variant="label">{when}</Txt>
        <Txt numberOfLines={lines}>{title}</Txt>
        {excerpt && (
          <Txt variant="quiet" numberOfLines={lines}>
            {excerpt}
          </Txt>
        )}
        <View style={styles.notes}>
          <ColourTag {...look} />
          {notes.length > 0 && (
            <Txt variant="caption" style={styles.note}>
              {notes.join(' · ')}
            </Txt>
          )}
        </View>
      </View>
    </Tappable>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: GAP.md, paddingVertical: GAP.xs },
  bar: { width: SIZE.bar, borderRadius: CORNER.round },
  words: { flex: 1, gap: GAP.hair },
  notes: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: GAP.sm },
  note: { flexShrink: 1 },
});
