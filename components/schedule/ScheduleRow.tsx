// One schedule on one day: its time, its space's colour and name, and a box to tick it in place.
import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ColourTag, Glyph, Tappable, TickBox, Txt, useTextRoom } from '@/components/ui';
import { CORNER, GAP, SIZE } from '@/constants';
import { useSpaceLook } from '@/hooks/useSpaceLook';
import { useTick } from '@/hooks/useTick';
import type { LocalSchedule } from '@/lib/cache/schedules';
import { clockText } from '@/lib/i18n/format';
import { dayAt } from '@/lib/schedule/draft-times';
import { reminderLabel, reminderPhrase } from '@/lib/schedule/wording';

const MAX_TIME_SCALE = 1.5;

/** The column of times, which the line for the present time shares. */
export function TimeCell({ children, tone }: { children: string; tone?: 'accent' }): ReactNode {
  const width = GAP.hero * Math.min(useTextRoom().scale, MAX_TIME_SCALE);
  return (
    <Txt variant="label" tone={tone} maxFontSizeMultiplier={MAX_TIME_SCALE} style={{ width }}>
      {children}
    </Txt>
  );
}

function Line({ schedule, day }: { schedule: LocalSchedule; day: string }): ReactNode {
  const { t } = useTranslation();
  const { id, title, reminderMin, unsent } = schedule;
  const look = useSpaceLook()(schedule.spaceId);
  const { done, disabled, setDone } = useTick(schedule);
  const { cramped } = useTextRoom();

  let time = t('common.allDay');
  if (!schedule.allDay && dayAt(schedule, 'start') === day) time = clockText(schedule.start);
  else if (!schedule.allDay && dayAt(schedule, 'end') === day)
    time = t('schedule.until', { time: clockText(schedule.end) });
  const status = unsent && t(unsent.refusal ? 'schedule.refused' : 'schedule.unsent');
  const spoken = [title, time, look.label, reminderMin !== null && reminderPhrase(reminderMin), status];

  return (
    <View style={styles.row}>
      <Tappable
        aria-label={spoken.filter(Boolean).join(', ')}
        onPress={() => router.push(`/schedule/${id}`)}
        style={styles.open}
      >
        {!cramped && <TimeCell>{time}</TimeCell>}
        <View style={[styles.bar, { backgroundColor: look.colour }]} />
        <View style={styles.words}>
          {cramped && <Txt variant="label">{time}</Txt>}
          <Txt tone={done ? 'quiet' : 'text'} numberOfLines={cramped ? 4 : 2} style={done && styles.struck}>
            {title}
          </Txt>
          <View style={styles.facts}>
            <ColourTag {...look} />
            {reminderMin !== null && (
              <View style={styles.fact}>
                <Glyph icon={Bell} size={SIZE.iconSm} tone="quiet" />
                <Txt variant="caption">{reminderLabel(reminderMin)}</Txt>
              </View>
            )}
            {status && (
              <Txt variant="caption" tone={unsent.refusal ? 'danger' : 'quiet'}>
                {status}
              </Txt>
            )}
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
