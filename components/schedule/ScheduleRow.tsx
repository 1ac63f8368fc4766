// One schedule on one day: its times, its space's colour and name, whom it is for, and a box to tick it in place.
import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { NameTags } from '@/components/calendar/NameTags';
import { UnsentCaption } from '@/components/calendar/UnsentCaption';
import { ColourTag, Glyph, Tappable, TickBox, Txt, useTextRoom } from '@/components/ui';
import { CORNER, GAP, SIZE } from '@/constants';
import { useConventions } from '@/hooks/useConventions';
import { useRowFacts } from '@/hooks/useRowFacts';
import { useTick } from '@/hooks/useTick';
import type { PlacedSchedule } from '@/lib/calendar/placed';
import { ruleText } from '@/lib/schedule/repeat-wording';
import { occurrenceRoute } from '@/lib/schedule/route';
import { reminderLabel } from '@/lib/schedule/wording';

const MAX_TIME_SCALE = 1.5;

/** The column of times, which the line for the present time shares. */
export function TimeCell({ upper, lower, tone }: { upper: string; lower?: string; tone?: 'accent' }): ReactNode {
  const usual = useConventions().hour12 ? SIZE.clock12 : SIZE.clock24;
  return (
    <View style={{ width: usual * Math.min(useTextRoom().scale, MAX_TIME_SCALE) }}>
      <Txt variant="label" tone={tone} maxFontSizeMultiplier={MAX_TIME_SCALE}>
        {upper}
      </Txt>
      {lower && (
        <Txt variant="caption" maxFontSizeMultiplier={MAX_TIME_SCALE}>
          {lower}
        </Txt>
      )}
    </View>
  );
}

function Line({ placed, day }: { placed: PlacedSchedule; day: string }): ReactNode {
  const { t } = useTranslation();
  const { schedule } = placed;
  const { title, allDay, unsent } = schedule;
  // A birthday's rule is worth a line. A routine's would add one to nearly every row of a busy day.
  const rule = allDay && ruleText(schedule);
  const { times, look, names, reminder, spoken } = useRowFacts(placed, day, t);
  const { done, disabled, setDone } = useTick(schedule);
  const { cramped } = useTextRoom();

  return (
    <View style={styles.row}>
      <Tappable aria-label={spoken} onPress={() => router.navigate(occurrenceRoute(schedule))} style={styles.open}>
        {!cramped && <TimeCell upper={times.upper} lower={times.lower} />}
        <View style={[styles.bar, { backgroundColor: look.colour }]} />
        <View style={styles.words}>
          {cramped && <Txt variant="label">{times.range}</Txt>}
          <Txt tone={done ? 'quiet' : 'text'} numberOfLines={cramped ? 4 : 2} style={done && styles.struck}>
            {title}
          </Txt>
          <View style={styles.facts}>
            <ColourTag {...look} />
            <NameTags names={names} most={3} />
            {rule && <Txt variant="caption">{rule}</Txt>}
            {reminder !== null && (
              <View style={styles.fact}>
                <Glyph icon={Bell} size={SIZE.iconSm} tone="quiet" />
                <Txt variant="caption">{reminderLabel(reminder, allDay)}</Txt>
              </View>
            )}
            {unsent && <UnsentCaption unsent={unsent} />}
          </View>
        </View>
      </Tappable>
      <TickBox label={t('schedule.markDone', { title })} checked={done} disabled={disabled} onChange={setDone} />
    </View>
  );
}

export const ScheduleRow = memo(Line);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginRight: -GAP.sm },
  open: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: GAP.sm, paddingVertical: GAP.sm },
  bar: { width: SIZE.bar, alignSelf: 'stretch', borderRadius: CORNER.round },
  words: { flex: 1, gap: GAP.hair, paddingLeft: GAP.hair },
  struck: { textDecorationLine: 'line-through' },
  facts: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: GAP.sm, rowGap: GAP.hair },
  fact: { flexDirection: 'row', alignItems: 'center', gap: GAP.hair },
});
