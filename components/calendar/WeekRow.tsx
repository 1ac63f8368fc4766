// One schedule in the week: its start and end, its title, whom it is for, and whether it is done.
import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ColourDot, Glyph, Tappable, Txt, useTextRoom } from '@/components/ui';
import { GAP, SIZE } from '@/constants';
import { useConventions } from '@/hooks/useConventions';
import { useRowFacts } from '@/hooks/useRowFacts';
import type { PlacedSchedule } from '@/lib/calendar/placed';
import { occurrenceRoute } from '@/lib/schedule/route';
import { NameTags } from './NameTags';
import { UnsentCaption } from './UnsentCaption';

/** A range that needs two lines breaks after its dash. */
const SPACE_IN_A_TIME = /(?<!–) /g;

export const WeekRow = memo(function WeekRow({ placed, day }: { placed: PlacedSchedule; day: string }): ReactNode {
  const { t } = useTranslation();
  const { title, done, unsent } = placed.schedule;
  const { times, look, names, spoken } = useRowFacts(placed, day, t);
  const { scale, narrow, cramped } = useTextRoom();
  const width = scale * (useConventions().hour12 ? SIZE.range12 : SIZE.range24);
  const time = (
    <Txt variant="caption" style={!narrow && { width }}>
      {times.range.replace(SPACE_IN_A_TIME, '\u00A0')}
    </Txt>
  );

  return (
    <Tappable
      aria-label={done ? t('calendar.doneRow', { row: spoken }) : spoken}
      onPress={() => router.navigate(occurrenceRoute(placed.schedule))}
      style={styles.row}
    >
      <View style={styles.mark}>
        {done ? (
          <Glyph icon={Check} size={SIZE.iconSm} colour={look.colour} />
        ) : (
          <ColourDot colour={look.colour} size={SIZE.badge} />
        )}
      </View>
      {!narrow && time}
      <View style={styles.words}>
        <Txt
          variant="control"
          tone={done ? 'quiet' : 'text'}
          numberOfLines={cramped ? 4 : 2}
          style={[narrow ? styles.ownLine : styles.title, done && styles.struck]}
        >
          {title}
        </Txt>
        {narrow && time}
        {names.length > 0 && (
          <View style={styles.names}>
            <NameTags names={names} most={2} />
          </View>
        )}
        {unsent && <UnsentCaption unsent={unsent} />}
      </View>
    </Tappable>
  );
});

const wrapping = { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' } as const;

const styles = StyleSheet.create({
  row: { minHeight: SIZE.touch, flexDirection: 'row', alignItems: 'center', gap: GAP.xs, paddingVertical: GAP.xs },
  mark: { width: SIZE.iconSm, alignItems: 'center' },
  words: { ...wrapping, flex: 1, columnGap: GAP.sm },
  names: { ...wrapping, flexShrink: 1, gap: GAP.hair },
  title: { flexGrow: 1, flexShrink: 1 },
  ownLine: { width: '100%' },
  struck: { textDecorationLine: 'line-through' },
});
