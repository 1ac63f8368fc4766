// A person's own reminder for a schedule, which takes the place of the schedule's and which nobody else sees.
import BellRing from 'lucide-react-native/icons/bell-ring';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ReminderMinutes } from '@core/schedule';
import { Field, Row } from '@/components/ui';
import { GAP } from '@/constants';
import { useAccount } from '@/contexts/AccountContext';
import { useAction } from '@/hooks/useAction';
import { useOffline } from '@/hooks/useHousehold';
import type { LocalOccurrence } from '@/lib/cache/occurrences';
import { setOwnReminder } from '@/lib/schedule/reminder-writes';
import { reminderPhrase } from '@/lib/schedule/wording';
import { ReminderChips } from './ReminderChips';

export function OwnReminderRow({ schedule }: { schedule: LocalOccurrence }): ReactNode {
  const { t } = useTranslation();
  const [account, offline] = [useAccount(), useOffline()];
  const { id, allDay, repeat, ownReminderMin: own } = schedule;
  const [unfolded, setUnfolded] = useState(false);
  const { run, busy } = useAction((choice: ReminderMinutes | null | 'inherit') => setOwnReminder(account, id, choice));
  const [label, inherit] = [t('reminders.own.label'), t('reminders.own.inherit')];
  return (
    <>
      <Row
        icon={BellRing}
        label={label}
        value={own === undefined ? inherit : reminderPhrase(own, allDay)}
        onPress={() => setUnfolded(!unfolded)}
      />
      {unfolded && (
        <View style={styles.choices}>
          <Field hint={t(repeat ? 'reminders.own.seriesHint' : 'reminders.own.hint')}>
            <ReminderChips
              label={label}
              allDay={allDay}
              other={{ value: 'inherit', label: inherit }}
              value={own === undefined ? 'inherit' : own}
              onChange={run}
              disabled={offline || busy}
            />
          </Field>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({ choices: { paddingBottom: GAP.md } });
